import { useTranslation } from 'react-i18next';
import { useMediaRoom, useRoomState } from './useMediaRoom';
import type { DeviceResult } from '../services/mediaRoom/types';

export const hasFailed = (result: DeviceResult) => result !== 'ok' && result !== 'checking';

/** The microphone's and the camera's switch, as the preview and the call both show them. */
export function useDeviceSwitches() {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const silent = useRoomState(({ choices, microphone }) => choices.muted || hasFailed(microphone));
  const dark = useRoomState(
    ({ choices, camera }) => choices.cameraOff || choices.soundOnly || hasFailed(camera),
  );
  const heldOff = useRoomState(({ other, choices }) => other.soundOnly && !choices.soundOnly);

  return {
    microphone: {
      off: silent,
      icon: silent ? 'mic-off' : 'mic',
      label: t(silent ? 'call.controls.unmute' : 'call.controls.mute'),
      onPress: () => room.choose({ muted: !silent }),
    },
    camera: {
      off: dark,
      disabled: heldOff,
      icon: dark ? 'video-off' : 'video',
      label: t(dark ? 'call.controls.cameraOn' : 'call.controls.cameraOff'),
      onPress: () => room.choose({ cameraOff: !dark, soundOnly: false }),
    },
  } as const;
}
