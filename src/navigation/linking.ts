import { APP_SCHEME } from '@hemstund/contract';
import type { LinkingOptions } from '@react-navigation/native';
import type { SignedOutRoutes, StackRoutes } from './routes';

const onPhones = {
  prefixes: [`${APP_SCHEME}://`],
  // The link that started the app is followed once, by services/linkedVisit, and not after every sign-in.
  getInitialURL: () => null,
};
const notices = { Terms: 'terms', Privacy: 'privacy', Contact: 'contact' };

export const signedOutLinking: LinkingOptions<SignedOutRoutes> = {
  ...onPhones,
  config: {
    path: 'app',
    initialRouteName: 'Welcome',
    screens: { Welcome: 'welcome', SignIn: 'sign-in', ...notices },
  },
};

export const signedInLinking: LinkingOptions<StackRoutes> = {
  ...onPhones,
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          Visits: 'visits',
          Messages: 'messages',
          MyDay: 'my-day',
          Availability: 'availability',
          Dashboard: 'dashboard',
          Book: 'book-for-patient',
          Profile: 'profile',
        },
      },
      FirstProfile: 'first-profile',
      BookSpecialty: 'book',
      BookSpecialist: 'book/specialist',
      BookTime: 'book/time',
      BookReason: 'book/confirm',
      Payment: 'payment/:visitId',
      Confirmation: 'booked/:visitId',
      Visit: 'visit/:visitId',
      DropIn: 'drop-in',
      Meeting: 'meeting/:visitId',
      VisitClose: 'close/:visitId',
      NewThread: 'new-message',
      Thread: 'thread/:threadId',
      VisitAdmin: 'manage/:visitId',
      BookFollowUp: 'follow-up/:taskId',
      ...notices,
    },
  },
};
