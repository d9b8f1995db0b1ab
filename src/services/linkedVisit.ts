import { Linking } from 'react-native';
import { isSessionOver } from '../store/session';
import { useSignIn } from '../store/signIn';

const VISIT_LINK = /\/app\/visit\/([\da-f-]{36})/;

function remember(url: string | null): void {
  const linkedVisitId = url?.match(VISIT_LINK)?.[1];
  if (linkedVisitId && isSessionOver()) useSignIn.setState({ linkedVisitId });
}

/** Remembers a mail's link to a visit when the person has to sign in before it can open. */
export function watchVisitLinks(): () => void {
  void Linking.getInitialURL().then(remember);
  const subscription = Linking.addEventListener('url', ({ url }) => remember(url));
  return () => subscription.remove();
}
