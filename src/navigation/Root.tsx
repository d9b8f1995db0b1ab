import type { User } from '@hemstund/contract';
import { useQuery } from '@tanstack/react-query';
import { QueryView } from '../components/common';
import { useServices } from '../hooks/useServices';
import { openAccount } from '../services/account';
import { useSession } from '../store/session';
import { SignedOut } from './SignedOut';

export function Root() {
  const token = useSession((session) => session.token);
  const user = useSession((session) => session.user);
  return token && user ? <LoadSignedIn key={token} token={token} user={user} /> : <SignedOut />;
}

/** Nothing behind Sign-in is loaded until it is needed, which keeps the first screen quick. */
function LoadSignedIn({ token, user }: { token: string; user: User }) {
  const services = useServices();
  const parts = useQuery({
    queryKey: ['signedIn', token],
    queryFn: () => Promise.all([import('./SignedIn'), openAccount(token, user), services.loadMediaRoom()]),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <QueryView query={parts}>
      {([{ SignedIn }, account, room]) => <SignedIn user={user} account={account} room={room} />}
    </QueryView>
  );
}
