import type { about as english } from '../en/about';

export const about: typeof english = {
  links: { Terms: 'Villkor', Privacy: 'Integritet', Contact: 'Kontakt' },
  titles: { Terms: 'Villkoren i korthet', Privacy: 'Dina personuppgifter', Contact: 'Kontakta mottagningen' },
  contact: { call: 'Ring oss', write: 'Mejla oss', cannotOpen: 'Ingen app på den här enheten kan göra det.' },
  facts: {
    noReferral: { title: 'Ingen remiss behövs', text: 'Du bokar direkt hos en erfaren specialist.' },
    privateCare: {
      title: 'Privat vård, {{price}} kr per besök',
      text: 'Vården är inte offentligt finansierad och frikort gäller inte.',
    },
    price: {
      title: 'Betalning',
      text: 'Du betalar med kort. Med en avtalskod faktureras ditt försäkringsbolag eller din arbetsgivare i stället.',
    },
    cancelling: {
      title: 'Avbokning',
      text: 'Avbokar du mer än {{hours}} timmar före besöket kostar det inget. Därefter betalar du hela avgiften.',
    },
    missed: {
      title: 'Uteblivet besök',
      text: 'Har du inte anslutit {{minutes}} minuter efter starttiden kan besöket debiteras som uteblivet.',
    },
    refunds: {
      title: 'Pengarna tillbaka',
      text: 'Du får hela avgiften tillbaka om mottagningen avbokar, om du lämnar drop-in-kön eller om du är redo och avbokar för att specialisten inte har ringt {{minutes}} minuter efter starttiden.',
    },
    doctors: {
      title: 'Vem du träffar',
      text: 'Hemstund är en bokningstjänst som hjälper dig till rätt specialist. Alla läkare har svenskt specialistbevis.',
    },
    stored: {
      title: 'Det här sparar vi',
      text: 'Ditt namn, ditt personnummer och dina kontaktuppgifter, dina inloggningar, besök och avgifter samt besöksorsaker, meddelanden, bilder och anteckningar. Vi använder dem för att ge dig vård och ta betalt för den.',
    },
    readers: {
      title: 'Vem som kan läsa',
      text: 'Du, mottagningens koordinatorer och specialisten du träffar kan läsa besöksorsaken och anteckningen. Bara du och koordinatorerna kan läsa dina meddelanden. Varje gång personalen läser något av detta loggas det.',
    },
    video: {
      title: 'Videobesök',
      text: 'Bild och ljud är krypterade mellan dig och specialisten. Hemstund spelar inte in dem.',
    },
    shared: {
      title: 'Det här får andra veta',
      text: 'Betaltjänsten hanterar ditt kort och vi ser aldrig kortnumret. Ett försäkringsbolag eller en arbetsgivare som betalar får veta vem du är och när du hade ett besök, men inte varför eller hos vem. Mejl och kraschrapporter säger inget om din hälsa.',
    },
    device: {
      title: 'På den här enheten',
      text: 'Appen sparar din besökslista och meddelanden som inte har skickats, så att den fungerar utan uppkoppling. De tas bort när du loggar ut. Det finns ingen reklam eller spårning.',
    },
    rights: {
      title: 'Dina rättigheter',
      text: 'Mottagningen ansvarar för dina uppgifter. Kontakta den för att få en kopia, se vem som har läst dem eller få dem rättade eller, när lagen tillåter, raderade. Du kan klaga hos Integritetsskyddsmyndigheten (IMY).',
    },
  },
};
