import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hej {{name}}',
  nextVisit: 'Ditt nästa besök',
  whenYourTurnComes: 'Så snart det är din tur',
  countdown: {
    days_one: 'dag',
    days_other: 'dagar',
    hours_one: 'timme',
    hours_other: 'timmar',
    minutes_one: 'min',
    minutes_other: 'min',
    now: 'Nu',
    startsIn: 'Börjar om {{amount}} {{unit}}',
  },
  book: 'Boka',
  bookHint: 'Välj specialist och tid',
  dropIn: {
    title: 'Drop-in',
    open: 'Öppet',
    closed: 'Stängt',
    wait: 'Cirka {{minutes}} min väntetid',
    nobody: 'Ingen är i tjänst nu',
    unknown: 'Besök utan bokning',
  },
  messages: 'Meddelanden',
  needsConnection: 'Kräver anslutning',
};
