import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/session';
import { useSignIn } from '../../store/signIn';
import { Notice } from '../common';

/** Why the last sign-in failed, or else why the last session ended. */
export function SignInOutcome() {
  const { t } = useTranslation();
  const failure = useSignIn((signIn) => signIn.failure);
  const endCause = useSession((session) => session.endCause);

  if (failure) {
    const text = t([`signIn.failures.${failure}`, 'signIn.failures.failed']);
    return <Notice kind={failure === 'cancelled' ? 'info' : 'error'} text={text} />;
  }
  return endCause && <Notice icon="lock" text={t(`signIn.ended.${endCause}`)} />;
}
