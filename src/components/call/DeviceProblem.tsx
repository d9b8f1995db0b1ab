import { useTranslation } from 'react-i18next';
import { useMediaRoom, useRoomState } from '../../hooks/useMediaRoom';
import type { RoomState } from '../../services/mediaRoom/types';
import { Button } from '../common';
import { Advice } from './Advice';
import { SettingsLink } from './SettingsLink';
import { hasFailed } from '../../hooks/useDeviceSwitches';

/** One problem at a time, and the microphone first, since the call cannot do without it. */
function firstProblem({ camera, microphone }: RoomState) {
  if (camera === 'denied' && microphone === 'denied') return 'both.denied';
  if (hasFailed(microphone)) return `microphone.${microphone}` as const;
  return hasFailed(camera) ? (`camera.${camera}` as const) : null;
}

/** Says why a device does not work, and how to mend it. Draws nothing while all is well. */
export function DeviceProblem() {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const problem = useRoomState(firstProblem);
  if (!problem) return null;

  const cameraOnly = problem.startsWith('camera');
  return (
    <Advice
      icon={cameraOnly ? 'video-off' : 'mic-off'}
      tone={cameraOnly ? 'warning' : 'error'}
      title={t(`call.problem.${problem}.title`)}
      text={t(`call.problem.${problem}.text`)}
    >
      {problem.endsWith('denied') && <SettingsLink />}
      <Button compact kind="secondary" label={t('call.check.again')} onPress={room.checkDevices} />
    </Advice>
  );
}
