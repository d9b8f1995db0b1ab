import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Meddelanden',
  conversation: 'Konversation',
  newMessage: 'Nytt meddelande',
  clinicHours: 'Du kan skriva dygnet runt. Personalen svarar under mottagningens öppettider.',
  clinicSender: '{{name}} på mottagningen',
  you: 'Du',
  unread_one: '{{count}} oläst',
  unread_other: '{{count}} olästa',
  empty: {
    patient: {
      title: 'Inga meddelanden än',
      text: 'Beskriv ditt ärende eller ställ en fråga, så svarar vi här.',
    },
    staff: { title: 'Inkorgen är tom', text: 'Meddelanden från patienter dyker upp här av sig själva.' },
  },
  subject: 'Ämne',
  subjectHint: 'Några ord om vad det gäller.',
  message: 'Meddelande',
  write: 'Skriv här',
  send: 'Skicka',
  pending: 'Väntar',
  pendingOffline: 'Väntar tills du är ansluten igen',
  notSent: 'Inte skickat',
  notSaved: 'Enheten kunde inte spara meddelandet. Frigör lite utrymme och försök igen.',
  sendWithoutPhotos: 'Skicka utan bilder',
  earlierNotLoaded: 'Vi kunde inte hämta de tidigare meddelandena.',
  discard: {
    action: 'Ta bort',
    title: 'Ta bort meddelandet?',
    text: 'Det skickades aldrig, och du kan inte få tillbaka det.',
    confirm: 'Ta bort meddelandet',
  },
  photos: {
    add: 'Lägg till bilder',
    full: 'Ett meddelande rymmer högst {{limit}} bilder. Skicka resten i nästa.',
    name: 'Bild {{number}}',
    open: 'Öppna bild {{number}}',
    reload: 'Hämta bild {{number}} igen',
    remove: 'Ta bort bild {{number}}',
  },
};
