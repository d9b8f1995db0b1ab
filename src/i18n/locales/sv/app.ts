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
  crash: { title: 'Något gick fel', text: 'Dina besök och meddelanden finns kvar.' },
};
