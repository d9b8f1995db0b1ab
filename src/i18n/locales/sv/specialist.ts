import type { specialist as english } from '../en/specialist';

export const specialist: typeof english = {
  day: {
    title: 'Min dag',
    visits: 'Besök',
    emptyTitle: 'Inga besök den här dagen',
    emptyText: 'Patienter bokar de tider som du lägger till under Mina tider.',
  },
  presence: {
    present: 'Här nu',
    away: 'Redo, men inte här',
    missed: 'Svarade inte',
    notReady: 'Inte här än',
  },
  prepare: 'Förbered',
  callPatient: 'Ring patienten',
  awaitsReady: 'Du kan ringa när patienten har tryckt på ”Jag är redo”.',
  reason: 'Anledning',
  noReason: 'Ingen anledning har angetts.',
  personalNumber: 'Personnummer',
  readNote: 'Läs anteckningen',
  queue: {
    title: 'Drop-in-kö',
    takeNext: 'Ta nästa',
  },
  close: {
    action: 'Avsluta besöket',
    note: 'Anteckning',
    noteHint: 'Patienten kan läsa anteckningen. Utkastet ligger kvar på enheten om du inte loggar ut.',
    followUp: 'Återbesök behövs',
    followUpHint: 'En koordinator får i uppgift att boka det.',
    confirm: 'Spara och avsluta',
    done: 'Besöket är avslutat.',
    alreadyOver: 'Besöket har avbokats och kan därför inte avslutas.',
    notUnderWay: 'Bara ett besök där samtalet har besvarats kan avslutas.',
  },
};
