import './src/config/intlPolyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { App } from './App';
import { config } from './src/config';
import type { Services } from './src/hooks/useServices';
import { reportCrash, startCrashReports } from './src/services/crashReports';

const services: Services = {
  loadMediaRoom: async () => (await import('./src/services/mediaRoom/webRtcRoom')).createWebRtcRoom(),
  reportCrash,
};

// In a browser, e-ID and the payment page return to a pop-up, which only has to tell the window that opened it.
const isReturningPopUp = maybeCompleteAuthSession().type === 'success';

if (isReturningPopUp) {
  window.close();
} else {
  void preventAutoHideAsync();
  startCrashReports(config.sentryDsn);
  registerRootComponent(() => createElement(App, { services }));
}
