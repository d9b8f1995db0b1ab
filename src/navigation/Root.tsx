import type { User } from '@hemstund/contract';
import { useEffect } from 'react';
import { QueryView } from '../components/common';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../hooks/useServices';
import { useSession } from '../store/session';
import { useSignIn } from '../store/signIn';
import { SignedOut } from './SignedOut';

// Whatever is behind Sign-in loads apart from it, which keeps the first screen quick.
const loadSignedIn = () => import('./SignedIn');

export function Root() {
  const services = useServices();
  const token = useSession((session) => session.token);
  const user = useSession((session) => session.user);
  const waitingForEid = useSignIn(({ attempt }) => Boolean(attempt?.order));

  useEffect(() => {
    if (waitingForEid) void Promise.allSettled([loadSignedIn(), services.loadMediaRoom()]);
  }, [waitingForEid, services]);

  return token && user ? <SessionRoot key={token} token={token} user={user} /> : <SignedOut />;
}

function SessionRoot({ token, user }: { token: string; user: User }) {
  const services = useServices();
  const loaded = useLoaded(token, async () => (await loadSignedIn()).prepare(token, user, services));
  return (
    <QueryView query={loaded}>{({ SignedIn, ...parts }) => <SignedIn user={user} {...parts} />}</QueryView>
  );
}
