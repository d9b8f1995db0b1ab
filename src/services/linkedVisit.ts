import { Linking } from 'react-native';
import { isSessionOver } from '../store/session';
import { useSignIn } from '../store/signIn';

const VISIT_LINK = /\/app\/visit\/([\da-f-]{36})/;

function remember(url: string | null): void {
  const linkedVisitId = url?.match(VISIT_LINK)?.[1];
  if (linkedVisitId) useSignIn.setState({ linkedVisitId });
}

/** Remembers the visit that the app was started for, if any. */
export const rememberOpeningLink = () => Linking.getInitialURL().then(remember);

/** Remembers a mail's link to a visit when the person has to sign in before it can open. */
export function watchVisitLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => isSessionOver() && remember(url));
  return () => subscription.remove();
}
