import { renderAsync } from '@testing-library/react-native';
import { App } from '../../App';
// Compiled up front, so that no test's time goes to it.
import '../../src/navigation/SignedIn';
import { preparePhone } from './render';
import { createScriptedRoom } from './scriptedRoom';

/** Starts the whole app with whatever the phone has saved. */
export function launchApp(services = {}) {
  const loadMediaRoom = async () => createScriptedRoom();
  return renderAsync(<App services={{ loadMediaRoom, reportCrash: jest.fn(), ...services }} />);
}

export async function renderApp({ services = {}, ...phone } = {}) {
  const server = await preparePhone(phone);
  await launchApp(services);
  return server;
}
