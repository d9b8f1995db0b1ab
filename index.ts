import './src/config/intlPolyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { App } from './App';
import { config } from './src/config';
import type { Services } from './src/hooks/useServices';
import { reportCrash, startCrashReports } from './src/services/crashReports';
import { CLOSED_ROOM } from './src/services/mediaRoom/closedRoom';

const services: Services = {
  loadMediaRoom: async () => ({ getState: () => CLOSED_ROOM, subscribe: () => () => undefined }) as never,
  reportCrash,
};

// In a browser, e-ID and the payment page return to a pop-up, which only has to tell the window that opened it.
const isReturningPopUp = maybeCompleteAuthSession().type === 'success';

if (!isReturningPopUp) {
  void preventAutoHideAsync();
  startCrashReports(config.sentryDsn);
  registerRootComponent(() => createElement(App, { services }));
}
