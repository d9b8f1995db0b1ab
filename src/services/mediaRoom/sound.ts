import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { Speaker } from './types';

const VIBRATION_MS = [0, 600, 400, 600];
const UNTIL_STOPPED = -1;

/** Routes the call to a headset if there is one, and otherwise to the loudspeaker. */
export function openSpeaker(): Speaker {
  InCallManager.start({ media: 'video' });
  return { close: () => InCallManager.stop() };
}

export function startRinging(microphoneIsOpen: boolean): () => void {
  // On iOS the ringtone takes over the audio session and then shuts it, which would cut the microphone off.
  if (microphoneIsOpen) {
    Vibration.vibrate(VIBRATION_MS);
    return () => Vibration.cancel();
  }
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_MS, 'default', UNTIL_STOPPED);
  return () => InCallManager.stopRingtone();
}
