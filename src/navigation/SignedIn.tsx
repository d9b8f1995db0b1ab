import type { User } from '@hemstund/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { IncomingCall } from '../components/call/IncomingCall';
import { MediaRoomContext } from '../hooks/useMediaRoom';
import { UserContext } from '../hooks/useUser';
import type { Account } from '../services/account';
import type { MediaRoom } from '../services/mediaRoom/types';
import { signedInLinking } from './linking';
import { Navigation } from './Navigation';
import { RoleStack } from './RoleStack';

export function SignedIn({ user, account, room }: { user: User; account: Account; room: MediaRoom }) {
  useEffect(() => account.run(), [account]);

  return (
    <UserContext value={user}>
      <QueryClientProvider client={account.client}>
        <MediaRoomContext value={room}>
          <Navigation linking={signedInLinking}>
            <RoleStack />
            <IncomingCall />
          </Navigation>
        </MediaRoomContext>
      </QueryClientProvider>
    </UserContext>
  );
}
