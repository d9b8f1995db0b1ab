import { HOUR_MS, SECOND_MS } from '@hemstund/contract';
import { NOW, onePage, preparePhone, refusal, USERS } from '../../test/app/render';
import { pass } from '../../test/app/time';
import { useConnection } from '../store/connection';
import { distrustStopwatch, learnServerTime, serverNow } from '../store/serverClock';
import { beginSession, useSession } from '../store/session';
import { request } from './request';

test('a request carries the token, and its params stay inside their part of the address', async () => {
  const server = await preparePhone({ replies: { 'GET /threads/:id/messages': onePage() } });
  await request('GET /threads/:id/messages', { params: { id: 'a/b?c' }, query: { cursor: '1+2&3' } });
  expect(server.calls('GET /threads/:id/messages')).toEqual([
    {
      params: { id: 'a%2Fb%3Fc' },
      query: { cursor: '1+2&3' },
      headers: { authorization: 'Bearer patient-token' },
    },
  ]);
});

test('a refusal keeps its code and fields, and counts as being online', async () => {
  await preparePhone({ replies: { 'PUT /me/profile': refusal('invalid_input', { email: 'required' }) } });
  await expect(request('PUT /me/profile', { body: {} })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { email: 'required' },
  });
  expect(useConnection.getState().status).toBe('online');
});

test('a server that never answers is unreachable once the timeout has passed', async () => {
  await preparePhone({ replies: { 'GET /me': new Promise(() => undefined) } });
  const outcome = request('GET /me').catch((error) => error.code);
  await pass(20 * SECOND_MS);
  expect(await outcome).toBe('unreachable');
  expect(useConnection.getState().status).toBe('server_unreachable');
});

test.each([
  [200, 'unreachable'],
  [401, 'unreachable'],
  [502, 'unreachable'],
  [413, 'too_large'],
])('a %i from something other than our server is %s, and signs nobody out', async (status, code) => {
  await preparePhone();
  globalThis.fetch = async () => new Response('<html>', { status });
  await expect(request('GET /me')).rejects.toMatchObject({ code });
  expect(useSession.getState().token).toBe('patient-token');
});

test('a 401 ends the session that sent the request, and no later one', async () => {
  await preparePhone({ replies: { 'GET /me': refusal('session_expired') } });
  const late = request('GET /me');
  beginSession('next-token', USERS.coordinator);
  await expect(late).rejects.toThrow();
  expect(useSession.getState().token).toBe('next-token');

  await expect(request('GET /me')).rejects.toThrow();
  expect(useSession.getState()).toMatchObject({ token: null, user: null, endCause: 'session_expired' });
});

describe("the server's time", () => {
  test('is learnt from a reply, and ignores a device clock that is wrong or changed', async () => {
    await preparePhone();
    learnServerTime(1, 0);
    await request('GET /health');
    jest.setSystemTime(Date.now() - 5 * HOUR_MS);
    jest.advanceTimersByTime(SECOND_MS);
    expect(serverNow() - NOW).toBe(SECOND_MS);
  });

  test('is not set back by a slow reply', async () => {
    await preparePhone();
    jest.advanceTimersByTime(10 * SECOND_MS);
    learnServerTime(NOW.getTime(), 10 * SECOND_MS);
    expect(serverNow() - NOW).toBe(10 * SECOND_MS);
  });

  test('counts the time that the device slept', async () => {
    await preparePhone();
    distrustStopwatch();
    jest.setSystemTime(Date.now() + HOUR_MS);
    expect(serverNow() - NOW).toBe(HOUR_MS);
  });
});
