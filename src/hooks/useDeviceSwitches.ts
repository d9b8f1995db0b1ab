import { useTranslation } from 'react-i18next';
import type { DeviceResult } from '../services/mediaRoom/types';
import { useMediaRoom, useRoomState } from './useMediaRoom';

export const hasFailed = (result: DeviceResult) => result !== 'ok' && result !== 'checking';

/** The microphone's and the camera's switch, as the preview and the call both show them. */
export function useDeviceSwitches() {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const microphoneOff = useRoomState(({ choices, microphone }) => choices.muted || hasFailed(microphone));
  const cameraOff = useRoomState(
    ({ choices, camera }) => choices.cameraOff || choices.soundOnly || hasFailed(camera),
  );
  const otherChoseSoundOnly = useRoomState(({ other, choices }) => other.soundOnly && !choices.soundOnly);

  return {
    microphone: {
      off: microphoneOff,
      icon: microphoneOff ? 'mic-off' : 'mic',
      label: t(microphoneOff ? 'call.controls.unmute' : 'call.controls.mute'),
      onPress: () => room.choose({ muted: !microphoneOff }),
    },
    camera: {
      off: cameraOff,
      disabled: otherChoseSoundOnly,
      icon: cameraOff ? 'video-off' : 'video',
      label: t(cameraOff ? 'call.controls.cameraOn' : 'call.controls.cameraOff'),
      onPress: () => room.choose({ cameraOff: !cameraOff, soundOnly: false }),
    },
  } as const;
}
