import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFailed } from '../../hooks/useDeviceSwitches';
import { useOpenRoom, useRoomState } from '../../hooks/useMediaRoom';
import { DeviceCheck } from '../call/DeviceCheck';
import { DeviceProblem } from '../call/DeviceProblem';
import { Button, PlainDialog } from '../common';

/** A preview is never joined, so it needs no real visit. */
const NO_VISIT = 'device-check';

interface Props {
  onClose: () => void;
  /** Goes on by itself once the microphone works. The dialog then shows only if it does not. */
  onHeard?: () => void;
}

/** The device check by itself, for before drop-in duty. Mount it to open the camera. */
export function DeviceCheckDialog({ onClose, onHeard }: Props) {
  const { t } = useTranslation();
  useOpenRoom(NO_VISIT);
  const microphone = useRoomState((room) => room.microphone);
  const goOn = useEffectEvent(() => onHeard?.());
  useEffect(() => {
    if (microphone === 'ok') goOn();
  }, [microphone]);

  if (onHeard && !hasFailed(microphone)) return null;
  return (
    <PlainDialog visible title={t('call.check.title')} onDismiss={onClose}>
      <DeviceProblem />
      <DeviceCheck />
      <Button label={t('common.done')} onPress={onClose} />
    </PlainDialog>
  );
}
