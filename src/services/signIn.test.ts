import { SIGN_IN_POLL_MS, SIGN_IN_TIMEOUT_MS } from '@hemstund/contract';
import { Linking } from 'react-native';
import { keychain } from '../../test/app/device';
import { EID, preparePhone, refusal } from '../../test/app/render';
import { pass } from '../../test/app/time';
import { useSession } from '../store/session';
import { useSignIn } from '../store/signIn';
import { cancelSignIn, startSignIn, watchSignIn } from './signIn';

const START = 'POST /auth/eid/start';
const RESULT = 'GET /auth/eid/result';
const polls = (count) => pass(count * SIGN_IN_POLL_MS);
const keysUsed = () => new Set(server.requests.map(({ input }) => input.headers['x-sign-in-key']));
let server;
let stop;

beforeEach(async () => {
  server = await preparePhone({ role: null, replies: { [START]: EID.started, [RESULT]: EID.pending } });
  Linking.openURL.mockReset();
  stop = watchSignIn();
});
afterEach(() => stop());

test('a double tap makes one order, which is saved before the e-ID app opens', async () => {
  let savedAtLaunch;
  Linking.openURL.mockImplementation(() => (savedAtLaunch = keychain.get('signIn')));
  startSignIn('this_device');
  startSignIn('this_device');
  await polls(3);

  expect(server.calls(START).map(({ body }) => body)).toEqual([
    { method: 'this_device', device: 'mobile', language: 'en', returnUrl: 'hemstund://app/sign-in' },
  ]);
  expect(Linking.openURL.mock.calls).toEqual([[EID.started.launchUrl]]);
  expect(savedAtLaunch).toContain([...keysUsed()][0]);
  expect(server.calls(RESULT)).toHaveLength(3);
});

test('lost replies are asked for again with the same key, which is forgotten afterwards', async () => {
  server.replies[START] = server.replies[RESULT] = refusal('unreachable');
  startSignIn('other_device');
  await polls(2);
  server.replies[START] = EID.started;
  await polls(2);
  server.replies[RESULT] = EID.complete;
  await polls(1);

  expect(useSession.getState().token).toBe(EID.complete.token);
  expect(keysUsed().size).toBe(1);
  expect(keychain.get('signIn')).not.toContain([...keysUsed()][0]);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a result that arrives after Cancel signs nobody in, and a retry has a new key', async () => {
  server.replies[RESULT] = () => {
    cancelSignIn();
    return EID.complete;
  };
  startSignIn('other_device');
  await polls(2);
  expect(useSession.getState().token).toBeNull();
  expect(server.calls('POST /auth/eid/cancel')).toHaveLength(1);

  startSignIn('other_device');
  await polls(0);
  expect(keysUsed().size).toBe(2);
});

test.each([
  ['timed_out', refusal('unreachable')],
  ['failed', refusal('too_many_requests')],
  ['already_in_progress', { status: 'failed', failure: 'already_in_progress' }],
])('a start that does not succeed ends as %s', async (failure, reply) => {
  server.replies[START] = reply;
  startSignIn('this_device');
  await pass(SIGN_IN_TIMEOUT_MS);
  expect(useSignIn.getState()).toMatchObject({ attempt: null, failure });
});

test('a phone that cannot open the e-ID app says so, and gives the order up', async () => {
  Linking.openURL.mockRejectedValue(new Error('No app'));
  startSignIn('this_device');
  await polls(1);
  expect(useSignIn.getState()).toMatchObject({ attempt: null, failure: 'app_not_started' });
  expect(server.calls('POST /auth/eid/cancel')).toHaveLength(1);
});
