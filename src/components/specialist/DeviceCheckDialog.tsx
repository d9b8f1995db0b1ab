import { useTranslation } from 'react-i18next';
import { useOpenRoom } from '../../hooks/useMediaRoom';
import { DeviceCheck } from '../call/DeviceCheck';
import { DeviceProblem } from '../call/DeviceProblem';
import { Button, PlainDialog } from '../common';

/** A preview is never joined, so it needs no real visit. */
const NO_VISIT = 'device-check';

/** The device check by itself, for before drop-in duty. Mount it to open the camera. */
export function DeviceCheckDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  useOpenRoom(NO_VISIT);
  return (
    <PlainDialog visible title={t('call.check.title')} onDismiss={onClose}>
      <DeviceProblem />
      <DeviceCheck />
      <Button label={t('common.done')} onPress={onClose} />
    </PlainDialog>
  );
}
