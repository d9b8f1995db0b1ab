import type { User } from '@hemstund/contract';
import { useEffect } from 'react';
import { QueryView } from '../components/common';
import { useLoaded } from '../hooks/useLoaded';
import { useServices, type Services } from '../hooks/useServices';
import { useSession } from '../store/session';
import { useSignIn } from '../store/signIn';
import { SignedOut } from './SignedOut';

// Whatever is behind Sign-in loads apart from it, which keeps the first screen quick.
const loadSignedIn = (services: Services) => Promise.all([import('./SignedIn'), services.loadMediaRoom()]);

export function Root() {
  const services = useServices();
  const token = useSession((session) => session.token);
  const user = useSession((session) => session.user);
  const waitingForEid = useSignIn(({ attempt }) => Boolean(attempt?.order));

  useEffect(() => {
    // A head start only: if it fails, it is tried again after signing in.
    if (waitingForEid) loadSignedIn(services).catch(() => undefined);
  }, [waitingForEid, services]);

  return token && user ? <SessionRoot key={token} token={token} user={user} /> : <SignedOut />;
}

function SessionRoot({ token, user }: { token: string; user: User }) {
  const services = useServices();
  const loaded = useLoaded(token, async () => {
    const [{ prepare }, room] = await loadSignedIn(services);
    return { ...(await prepare(token, user)), room };
  });
  return (
    <QueryView query={loaded}>{({ SignedIn, ...parts }) => <SignedIn user={user} {...parts} />}</QueryView>
  );
}
