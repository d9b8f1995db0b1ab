import type { User } from '@hemstund/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { IncomingCall } from '../components/call/IncomingCall';
import { MediaRoomContext } from '../hooks/useMediaRoom';
import { UserContext } from '../hooks/useUser';
import { openAccount, type Account } from '../services/account';
import type { MediaRoom } from '../services/mediaRoom/types';
import { useSignIn } from '../store/signIn';
import { signedInLinking } from './linking';
import { Navigation } from './Navigation';
import { RoleStack } from './RoleStack';

export async function prepare(token: string, user: User) {
  return { SignedIn, account: await openAccount(token, user) };
}

const showingVisit = (visitId: string) => ({
  routes: [{ name: 'Tabs' }, { name: 'Visit', params: { visitId } }],
});

function SignedIn({ user, account, room }: { user: User; account: Account; room: MediaRoom }) {
  useEffect(() => account.run(), [account]);
  const [{ linkedVisitId }] = useState(useSignIn.getState);

  return (
    <UserContext value={user}>
      <QueryClientProvider client={account.client}>
        <MediaRoomContext value={room}>
          <Navigation
            linking={signedInLinking}
            initialState={linkedVisitId ? showingVisit(linkedVisitId) : undefined}
            onReady={() => useSignIn.setState({ linkedVisitId: null })}
          >
            <RoleStack />
            <IncomingCall />
          </Navigation>
        </MediaRoomContext>
      </QueryClientProvider>
    </UserContext>
  );
}
