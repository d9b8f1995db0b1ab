import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnDuty } from '../../hooks/useDropIn';
import { hasUnsentNote } from '../../hooks/useNoteDraft';
import { useUnsentCount } from '../../hooks/useOutbox';
import { useUser } from '../../hooks/useUser';
import { signOut } from '../../services/signIn';
import { Button, ConfirmDialog } from '../common';

/** Asks first only when signing out would lose a message or a note, or end drop-in duty. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { id } = useUser();
  const [warning, setWarning] = useState('');
  const unsent = useUnsentCount();
  const onDuty = useIsOnDuty();

  async function signOutOrAsk() {
    const losses = [
      unsent > 0 && t('profile.signOut.unsent', { count: unsent }),
      (await hasUnsentNote(id).catch(() => false)) && t('profile.signOut.unsentNote'),
      onDuty && t('profile.signOut.onDuty'),
    ].filter(Boolean);
    if (losses.length > 0) setWarning(losses.join('\n\n'));
    else await signOut(id);
  }

  return (
    <>
      <Button kind="secondary" icon="log-out" label={t('profile.signOut.label')} onPress={signOutOrAsk} />
      <ConfirmDialog
        danger
        visible={warning !== ''}
        title={t('profile.signOut.question')}
        text={warning}
        confirmLabel={t('profile.signOut.anyway')}
        dismissLabel={t('profile.signOut.stay')}
        onConfirm={() => signOut(id)}
        onDismiss={() => setWarning('')}
      />
    </>
  );
}
