import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Look } from '../../src/components/app/Look';
import { SnackbarHost } from '../../src/components/common/SnackbarHost';
import { MediaRoomContext } from '../../src/hooks/useMediaRoom';
import { UserContext } from '../../src/hooks/useUser';
import { i18n } from '../../src/i18n';
import { signedInLinking } from '../../src/navigation/linking';
import { createQueryClient } from '../../src/services/queries/client';
import { keepFresh } from '../../src/services/queries/keepFresh';
import { socket } from '../../src/services/socket';
import { reportReachable } from '../../src/store/connection';
import { usePreferences } from '../../src/store/preferences';
import { distrustStopwatch, learnServerTime } from '../../src/store/serverClock';
import { beginSession, useSession } from '../../src/store/session';
import { useSignIn } from '../../src/store/signIn';
import { hideSnackbar } from '../../src/store/snackbar';
import { stopAll } from '../../src/utils/stopAll';
import { disk, keychain } from './device';
import { USERS } from './samples';
import { createScriptedRoom } from './scriptedRoom';
import { startScriptedServer } from './scriptedServer';

export * from './samples';
export { refusal } from './scriptedServer';

// A reply can arrive between two steps of a test.
notifyManager.setNotifyFunction(act);

// React Query keeps unused replies for minutes, which should not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

/** A freshly installed app and a server for it. `role: null` leaves it signed out; `user` changes the person. */
export async function preparePhone({
  role = 'patient',
  user = {},
  replies = {},
  offline = false,
  language = 'en',
} = {}) {
  const server = Object.assign(startScriptedServer(replies), { reachable: !offline });
  useSession.setState(useSession.getInitialState());
  useSignIn.setState(useSignIn.getInitialState());
  disk.clear();
  keychain.clear();
  hideSnackbar();
  reportReachable(!offline);
  distrustStopwatch();
  learnServerTime(server.nowMs(), 0);
  usePreferences.setState({ language, theme: 'device' });
  await i18n.changeLanguage(language);
  if (role) beginSession(`${role}-token`, { ...USERS[role], language, ...user });
  return server;
}

/** Takes the server away, and has the app know it. */
export async function goOffline(server) {
  server.reachable = false;
  await act(async () => reportReachable(false));
}

const Stack = createNativeStackNavigator();

/** Draws one screen with `params`. Other routes show only the snackbar, and `route()` tells which is open. */
export async function renderScreen(
  Screen,
  { params = undefined, room = createScriptedRoom(), ...phone } = {},
) {
  const server = await preparePhone(phone);
  const client = createQueryClient();
  const navigation = createNavigationContainerRef();
  const { token, user } = useSession.getState();

  function Surroundings() {
    useEffect(() => (token ? stopAll(keepFresh(client), socket.open(token)) : undefined), []);
    return (
      <UserContext value={useSession((session) => session.user) ?? user}>
        <QueryClientProvider client={client}>
          <MediaRoomContext value={room}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tested" component={Screen} initialParams={params} />
                {Object.keys(signedInLinking.config.screens).map((name) => (
                  <Stack.Screen key={name} name={name} component={SnackbarHost} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </MediaRoomContext>
        </QueryClientProvider>
      </UserContext>
    );
  }

  await renderAsync(
    <Look>
      <Surroundings />
    </Look>,
  );
  return { server, room, route: () => navigation.getCurrentRoute() };
}
