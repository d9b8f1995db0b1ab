import { onePage, preparePhone, refusal, USERS } from '../../../test/app/render';
import { pass } from '../../../test/app/time';
import { reportReachable } from '../../store/connection';
import { beginSession, endSession } from '../../store/session';
import { createQueryClient } from '../queries/client';
import { userStorage } from '../storage/userStorage';
import { queueMessage, useOutbox } from './outbox';
import { startOutbox } from './sender';

const SEND = 'POST /threads/:id/messages';
const THREAD = { id: 'thread', subject: 'Rash', isNew: false };
const ACCEPTED = { threadId: THREAD.id, attachmentUrls: [] };

let server;
let stop;

const write = (body, thread = THREAD, photos = []) =>
  queueMessage(USERS.patient.id, thread, { body, photos });
const sent = () => server.calls(SEND).map(({ body }) => body.body);
const pending = () => useOutbox.getState().pending;

function signIn(user) {
  stop?.();
  beginSession(`token of ${user.id}`, user);
  stop = startOutbox(createQueryClient(), user.id);
  return pass();
}

beforeEach(async () => {
  server = await preparePhone({ replies: { [SEND]: ACCEPTED, 'GET /threads/:id/messages': onePage() } });
  await signIn(USERS.patient);
});

test('messages written offline leave on reconnect, one at a time and in order', async () => {
  const answers = [];
  server.replies[SEND] = () => new Promise((answer) => answers.push(answer));
  reportReachable(false);
  await Promise.all([write('one'), write('two')]);
  expect(sent()).toEqual([]);

  reportReachable(true);
  await pass();
  expect(sent()).toEqual(['one']);

  answers[0](ACCEPTED);
  await pass();
  expect(sent()).toEqual(['one', 'two']);
  expect(pending()).toMatchObject([{ body: 'two', pendingLocal: true }]);
});

test.each(['unreachable', 'server_fault', 'too_many_requests'])(
  'after %s, the same message is sent again before the next',
  async (code) => {
    server.replies[SEND] = jest.fn(() => ACCEPTED).mockReturnValueOnce(refusal(code));
    await Promise.all([write('one'), write('two')]);
    await pass();
    reportReachable(true);
    await pass(5000);

    const [first, again] = server.calls(SEND);
    expect(sent()).toEqual(['one', 'one', 'two']);
    expect(again.body.id).toBe(first.body.id);
    expect(pending()).toEqual([]);
  },
);

test('a refused message keeps its text, and the next one starts the thread in its place', async () => {
  const newThread = { ...THREAD, isNew: true };
  server.replies['POST /threads'] = ({ body }) =>
    body.message.photos.length > 0 ? refusal('photo_unreadable') : ACCEPTED;
  await Promise.all([write('one', newThread, ['photo']), write('two', newThread), write('three', newThread)]);
  await pass(60_000);

  expect(server.calls('POST /threads').map(({ body }) => body.message.body)).toEqual(['one', 'two']);
  expect(sent()).toEqual(['three']);
  expect(pending()).toMatchObject([
    { body: 'one', photos: ['photo'], refusal: 'photo_unreadable', thread: THREAD },
  ]);
});

test('a message outlasts an expired session, and nobody else sees or sends it', async () => {
  server.replies[SEND] = jest.fn(() => ACCEPTED).mockReturnValueOnce(refusal('session_expired'));
  await write('private');
  await pass();

  await signIn(USERS.coordinator);
  await pass(60_000);
  expect([pending(), sent()]).toEqual([[], ['private']]);

  await signIn(USERS.patient);
  expect([pending(), sent()]).toEqual([[], ['private', 'private']]);
});

test('a reply that comes after signing out puts nothing back on the device', async () => {
  let answer;
  server.replies[SEND] = () => new Promise((resolve) => (answer = resolve));
  await Promise.all([write('one'), write('two')]);

  endSession('signed_out');
  await userStorage(USERS.patient.id).wipe();
  answer(refusal('photo_unreadable'));
  await pass(60_000);

  expect(await userStorage(USERS.patient.id).getItem('outbox')).toBeNull();
  expect(sent()).toEqual(['one']);
});
