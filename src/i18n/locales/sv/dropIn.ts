import type { dropIn as english } from '../en/dropIn';

export const dropIn: typeof english = {
  title: 'Väntrum',
  position: 'Du har plats {{position}} i kön',
  wait_one: 'Cirka {{count}} minuts väntetid',
  wait_other: 'Cirka {{count}} minuters väntetid',
  keepsPlace: 'Du behåller din plats medan du är offline.',
  closed: 'Drop-in har stängt',
  leave: {
    action: 'Lämna kön',
    title: 'Lämna kön?',
    refunded: 'Du förlorar din plats, och {{price}} betalas tillbaka till kortet.',
    free: 'Du förlorar din plats, och besöket kostar ingenting.',
    confirm: 'Ja, lämna kön',
    stay: 'Behåll min plats',
    done: 'Du har lämnat kön',
  },
};
