import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../hooks/useOutbox';
import { useIsOnDuty } from '../../hooks/useQueue';
import { useUser } from '../../hooks/useUser';
import { signOut } from '../../services/signIn';
import { Button, ConfirmDialog } from '../common';

/** Asks first only when signing out would lose a message or end drop-in duty. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { id } = useUser();
  const [asking, setAsking] = useState(false);
  const unsent = useUnsentCount();
  const onDuty = useIsOnDuty();
  const warning =
    unsent > 0
      ? t('profile.signOut.unsent', { count: unsent })
      : onDuty
        ? t('profile.signOut.onDuty')
        : undefined;

  return (
    <>
      <Button
        kind="secondary"
        icon="log-out"
        label={t('profile.signOut.label')}
        onPress={() => (warning ? setAsking(true) : signOut(id))}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('profile.signOut.question')}
        text={warning}
        confirmLabel={t('profile.signOut.anyway')}
        dismissLabel={t('profile.signOut.stay')}
        onConfirm={() => signOut(id)}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
