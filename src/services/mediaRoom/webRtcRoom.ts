import { createStore } from 'zustand/vanilla';
import { holdsDevices } from './callMachine';
import { CLOSED_ROOM } from './closedRoom';
import { startRinging } from './sound';
import { Stay } from './stay';
import type { MediaRoom } from './types';

export function createWebRtcRoom(): MediaRoom {
  const { getState, setState, subscribe } = createStore(() => CLOSED_ROOM);
  let stay: Stay | null = null;

  let stopRinging: (() => void) | null = null;

  function silence(): void {
    stopRinging?.();
    stopRinging = null;
  }

  function close(): void {
    stay?.seat.dispatch({ type: 'close' });
    stay = null;
    setState(CLOSED_ROOM);
  }

  return {
    getState,
    subscribe,
    close,
    open(visitId) {
      if (getState().visitId === visitId && holdsDevices(getState().phase)) return;
      silence();
      close();
      setState({ visitId, phase: 'preview' });
      stay = new Stay(visitId, setState);
    },
    checkDevices: () => stay?.devices.check('ask'),
    join: () => stay?.join(),
    choose: (change) => stay?.choose(change),
    reconnect: () => stay?.seat.dispatch({ type: 'reconnect' }),
    hangUp: () => stay?.seat.dispatch({ type: 'end', cause: 'hung_up' }),
    ring() {
      stopRinging ??= startRinging(holdsDevices(getState().phase));
      return silence;
    },
  };
}
