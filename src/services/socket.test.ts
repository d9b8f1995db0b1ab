import { MINUTE_MS, SECOND_MS } from '@hemstund/contract';
import NetInfo from '@react-native-community/netinfo';
import { preparePhone } from '../../test/app/render';
import { pass } from '../../test/app/time';
import { useConnection } from '../store/connection';
import { useSession } from '../store/session';
import { stopAll } from '../utils/stopAll';
import { watchConnection } from './connection';
import { socket } from './socket';

const status = () => useConnection.getState().status;
const deviceSays = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
let server;
let heard;
let stop;

function cut() {
  server.reachable = false;
  server.sockets.at(-1).onclose();
}

beforeEach(async () => {
  server = await preparePhone();
  heard = [];
  stop = stopAll(
    socket.subscribe(({ type }) => type !== 'pong' && heard.push(type)),
    socket.open('token'),
    watchConnection(),
  );
  deviceSays(true);
  await pass(0);
});
afterEach(() => stop());

test('it says hello first, and a quiet socket that answers pings stays', async () => {
  await pass(5 * MINUTE_MS);
  expect(server.sockets).toHaveLength(1);
  expect(server.sockets[0].sent.slice(0, 2)).toEqual([{ type: 'hello', token: 'token' }, { type: 'ping' }]);
  expect(heard).toEqual(['welcome']);
});

test('the heartbeat finds a socket that only looks open, and everything comes back unaided', async () => {
  server.reachable = false;
  await pass(20 * SECOND_MS);
  expect([heard, status()]).toEqual([['welcome', 'closed'], 'server_unreachable']);

  await pass(5 * MINUTE_MS);
  server.reachable = true;
  await pass(4 * SECOND_MS);
  expect([heard, status()]).toEqual([['welcome', 'closed', 'welcome'], 'online']);
});

test('retries back off, yet the return of the network connects at once', async () => {
  cut();
  deviceSays(false);
  await pass(MINUTE_MS);
  expect(status()).toBe('no_internet');
  expect(server.sockets.length).toBeLessThan(15);

  socket.send({ type: 'room.leave' });
  server.reachable = true;
  deviceSays(true);
  await pass(0);
  expect(socket.isOpen()).toBe(true);
  expect(server.sockets.at(-1).sent).toEqual([{ type: 'hello', token: 'token' }]);
});

test('a hurried socket retries twice a second', async () => {
  const calmDown = socket.hurry();
  cut();
  await pass(10 * SECOND_MS);
  calmDown();
  expect(server.sockets.length).toBeGreaterThan(20);
});

test('the app is online while our server answers, whatever the device says', async () => {
  deviceSays(false);
  await pass(SECOND_MS);
  expect(status()).toBe('online');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('http://clinic.test/health');
});

test('the server can end the session over the socket', () => {
  server.sockets[0].receive({ type: 'session.ended', code: 'session_expired' });
  expect(useSession.getState()).toMatchObject({ token: null, endCause: 'session_expired' });
});

test('a stopped socket stays closed', async () => {
  stop();
  socket.check();
  await pass(MINUTE_MS);
  expect(server.sockets).toMatchObject([{ closed: true }]);
});
