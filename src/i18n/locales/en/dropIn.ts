export const dropIn = {
  title: 'Waiting room',
  position: 'You are number {{position}} in the queue',
  wait_one: 'About {{count}} minute to wait',
  wait_other: 'About {{count}} minutes to wait',
  keepsPlace: 'You keep your place while you are offline.',
  closed: 'Drop-in has closed',
  leave: {
    action: 'Leave the queue',
    title: 'Leave the queue?',
    refunded: 'You lose your place, and {{price}} goes back to the card.',
    free: 'You lose your place, and the visit costs nothing.',
    confirm: 'Yes, leave',
    stay: 'Keep my place',
    done: 'You have left the queue',
  },
};
