import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hemstund/contract';
import { NOW, preparePhone, refusal, USERS } from '../../test/app/render';
import { pass } from '../../test/app/time';
import { distrustStopwatch } from '../store/serverClock';
import { useSession } from '../store/session';
import { attend, noteTouch, watchActivity } from './activity';

const endCause = () => useSession.getState().endCause;
let server;
let stop;

function sleep(ms) {
  distrustStopwatch();
  jest.setSystemTime(Date.now() + ms);
}

beforeEach(async () => {
  server = await preparePhone({ replies: { 'GET /me': refusal('session_expired') } });
  stop = watchActivity();
  await pass(0);
});
afterEach(() => stop());

test('touches are reported at most once a minute, and the last one is not forgotten', async () => {
  for (let touch = 0; touch < 4; touch++) {
    await pass(10 * SECOND_MS);
    await noteTouch();
  }
  await pass(10 * MINUTE_MS);
  expect(server.calls('POST /auth/activity').map(({ body }) => body)).toEqual([
    { idleMs: 0, attending: false },
    { idleMs: 20 * SECOND_MS, attending: false },
  ]);
});

test('a report that was lost is sent again', async () => {
  await pass(MINUTE_MS);
  server.reachable = false;
  await noteTouch();
  await pass(90 * SECOND_MS);
  server.reachable = true;
  await pass(MINUTE_MS);
  expect(server.calls('POST /auth/activity').at(-1).body.idleMs).toBe(2 * MINUTE_MS);
});

test.each([true, false])('the app locks 30 minutes after the last touch (online: %s)', async (online) => {
  server.reachable = online;
  await pass(20 * MINUTE_MS);
  await noteTouch();
  await pass(30 * MINUTE_MS - SECOND_MS);
  expect(endCause()).toBeNull();
  await pass(SECOND_MS);
  expect(endCause()).toBe('session_expired');
});

test('attending is activity for two hours after the last touch', async () => {
  const leave = attend();
  await pass(2 * HOUR_MS + 29 * MINUTE_MS);
  expect(endCause()).toBeNull();
  expect(server.calls('POST /auth/activity').at(-1).body.attending).toBe(true);
  await pass(MINUTE_MS);
  leave();
  expect(endCause()).toBe('session_expired');
});

test('a touch after a long sleep does not revive the session, even offline', async () => {
  server.reachable = false;
  sleep(HOUR_MS);
  await noteTouch();
  expect(endCause()).toBe('session_expired');
});

test('setting the device clock forward signs nobody out', async () => {
  server.replies['GET /me'] = USERS.patient;
  server.nowMs = () => NOW.getTime();
  sleep(5 * HOUR_MS);
  await noteTouch();
  expect(useSession.getState()).toMatchObject({ endCause: null, endsAtMs: NOW.getTime() + 30 * MINUTE_MS });
});
