import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    Home: 'Hem',
    Visits: 'Mina besök',
    Messages: 'Meddelanden',
    MyDay: 'Min dag',
    Availability: 'Mina tider',
    Dashboard: 'Översikt',
    Book: 'Boka',
    Profile: 'Profil',
  },
  notSecure: {
    title: 'Adressen är inte säker',
    text: 'Öppna Hemstund på en adress som börjar med https:// eller använd appen i mobilen.',
  },
  crash: { title: 'Något gick fel', text: 'Dina besök och meddelanden finns kvar.' },
};
