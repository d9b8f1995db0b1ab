import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaRoom } from '../../hooks/useMediaRoom';
import { ConfirmDialog } from '../common';

/** Turns Android's back button, and the browser's, into a question for as long as it is mounted. */
export function HangUpGuard() {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const [asking, setAsking] = useState(false);
  usePreventRemove(true, () => setAsking(true));

  return (
    <ConfirmDialog
      danger
      visible={asking}
      title={t('call.leave.title')}
      text={t('call.wayBack.return.text')}
      confirmLabel={t('call.leave.confirm')}
      dismissLabel={t('call.leave.stay')}
      onConfirm={room.hangUp}
      onDismiss={() => setAsking(false)}
    />
  );
}
