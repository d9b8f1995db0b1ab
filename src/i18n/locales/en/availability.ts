export const availability = {
  title: 'Availability',
  subtitle: 'Each slot is {{minutes}} minutes.',
  duty: {
    on: { title: 'Drop-in duty is on', text: 'It ends if you are signed out.', action: 'Turn duty off' },
    off: { title: 'Drop-in duty is off', text: 'Turn it on to take the queue.', action: 'Turn duty on' },
    warning: {
      title: 'Patients are still waiting',
      text: 'You are the last one on duty in your specialty. If you turn duty off, those waiting are told that drop-in has closed, and are refunded.',
      confirm: 'Turn off and refund',
      stay: 'Stay on duty',
    },
  },
  empty: 'No slots this day',
  emptyText: 'Patients can book a slot as soon as you add it.',
  status: { free: 'Free', held: 'Being booked', booked: 'Booked', passed: 'Passed' },
  remove: 'Remove {{time}}',
  removed: 'The slot at {{time}} is removed.',
  add: {
    action: 'Add slots',
    from: 'From',
    to: 'Until',
    hint: 'Swedish time, like 9 or 13:20. Leave “Until” empty for one slot.',
    added_one: '{{count}} slot added.',
    added_other: '{{count}} slots added.',
    skipped_one: '{{count}} was left out: it had passed or overlapped another.',
    skipped_other: '{{count}} were left out: they had passed or overlapped others.',
  },
};
