import { createStore } from 'zustand/vanilla';
import { CLOSED_ROOM } from '../../src/services/mediaRoom/closedRoom';
import type { EndCause, MediaRoom, RoomState, VideoStream } from '../../src/services/mediaRoom/types';

const streamAt = (url: string) => ({ toURL: () => url }) as VideoStream;
const OWN_STREAM = streamAt('own');
const OTHER_STREAM = streamAt('other');

type Devices = Partial<Pick<RoomState, 'camera' | 'microphone'>>;

/** A media room with no devices and no network. The test plays the other side, inside `act`. */
export function createScriptedRoom(found: Devices = {}) {
  const { getState, setState, subscribe } = createStore(() => CLOSED_ROOM);
  const devices: Required<Devices> = { camera: 'ok', microphone: 'ok', ...found };
  let ringing = false;

  function checkDevices() {
    const { cameraOff, soundOnly } = getState().choices;
    const filming = devices.camera === 'ok' && !cameraOff && !soundOnly;
    setState({ ...devices, localStream: filming ? OWN_STREAM : null });
  }

  function end(endCause: EndCause) {
    setState({ phase: 'ended', endCause, localStream: null, remoteStream: null });
  }

  const room: MediaRoom = {
    getState,
    subscribe,
    checkDevices,
    open(visitId) {
      if (getState().visitId === visitId && getState().phase !== 'ended') return;
      setState({ ...CLOSED_ROOM, visitId, phase: 'preview' });
      checkDevices();
    },
    join() {
      if (getState().phase === 'preview' && devices.microphone === 'ok') setState({ phase: 'waiting' });
    },
    reconnect: () => setState({ phase: 'reconnecting' }),
    hangUp: () => end('hung_up'),
    close: () => setState(CLOSED_ROOM),
    choose(choices) {
      setState({ choices: { ...getState().choices, ...choices } });
      checkDevices();
    },
    ring() {
      ringing = true;
      return () => (ringing = false);
    },
  };

  return {
    ...room,
    /** What the next check finds. */
    devices,
    isRinging: () => ringing,
    play: (change: Partial<RoomState>) => setState(change),
    goLive: () => setState({ phase: 'live', remoteStream: OTHER_STREAM, encrypted: true, quality: 'good' }),
    end,
  };
}
