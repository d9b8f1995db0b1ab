import type { availability as english } from '../en/availability';

export const availability: typeof english = {
  title: 'Mina tider',
  subtitle: 'Varje tid är {{minutes}} minuter.',
  duty: {
    on: { title: 'Du har drop-in-pass', text: 'Det avslutas om du loggas ut.', action: 'Avsluta passet' },
    off: {
      title: 'Du har inget drop-in-pass',
      text: 'Starta ett för att ta emot patienter.',
      action: 'Starta pass',
    },
    warning: {
      title: 'Patienter väntar fortfarande',
      text: 'Du är ensam kvar på drop-in i din specialitet. Om du avslutar passet får de som väntar besked om att drop-in har stängt, och pengarna tillbaka.',
      confirm: 'Avsluta och återbetala',
      stay: 'Fortsätt passet',
    },
  },
  empty: 'Inga tider den här dagen',
  emptyText: 'Patienter kan boka en tid så snart du har lagt till den.',
  status: { free: 'Ledig', held: 'Bokas just nu', booked: 'Bokad', passed: 'Passerad' },
  remove: 'Ta bort {{time}}',
  removed: 'Tiden {{time}} är borttagen.',
  add: {
    action: 'Lägg till tider',
    from: 'Från',
    to: 'Till',
    hint: 'Svensk tid, t.ex. 9 eller 13:20. Lämna ”Till” tomt för en enda tid.',
    added_one: '{{count}} tid lades till.',
    added_other: '{{count}} tider lades till.',
    skipped_one: '{{count}} hoppades över: den hade passerat eller krockade med en annan.',
    skipped_other: '{{count}} hoppades över: de hade passerat eller krockade med andra.',
  },
};
