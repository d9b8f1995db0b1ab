import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  first: {
    title: 'Välkommen, {{name}}',
    text: 'En sak innan du börjar: hur når vi dig?',
    save: 'Spara och fortsätt',
  },
  roles: { patient: 'Patient', specialist: 'Specialist', coordinator: 'Koordinator' },
  details: 'Dina uppgifter',
  personalNumber: 'Personnummer',
  fromEid: 'Från din e-legitimation. Det går inte att ändra.',
  email: 'E-post',
  emailHint: 'Hit skickar vi bekräftelser och påminnelser.',
  phone: 'Telefonnummer (valfritt)',
  agreementCode: 'Avtalskod (valfritt)',
  agreementHint: 'Från ett försäkringsbolag eller en arbetsgivare som betalar dina besök.',
  agreementRefused: 'Koden gäller inte. Kontrollera den eller lämna fältet tomt.',
  saved: 'Dina uppgifter är sparade.',
  language: 'Språk',
  languages: { sv: 'Svenska', en: 'English' },
  theme: 'Utseende',
  themes: { device: 'Automatiskt', light: 'Ljust', dark: 'Mörkt' },
  signOut: {
    label: 'Logga ut',
    question: 'Vill du logga ut?',
    unsent_one: 'Ett meddelande har inte skickats än. Det raderas om du loggar ut.',
    unsent_other: '{{count}} meddelanden har inte skickats än. De raderas om du loggar ut.',
    unsentNote: 'En anteckning har inte sparats i sitt besök än. Den raderas om du loggar ut.',
    onDuty:
      'Du tar emot drop-in. Om ingen annan gör det förlorar de som väntar sin plats och får pengarna tillbaka.',
    anyway: 'Logga ut ändå',
    stay: 'Fortsätt vara inloggad',
  },
};
