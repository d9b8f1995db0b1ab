import { useQueryClient } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { press, typeInto } from '../../../test/app/controls';
import { sqlite } from '../../../test/app/device';
import { inMinutes, onePage, refusal, renderScreen, USERS } from '../../../test/app/render';
import { useUser } from '../../hooks/useUser';
import { startOutbox } from '../../services/outbox/sender';
import { userStorage } from '../../services/storage/userStorage';
import { MessagesScreen } from './MessagesScreen';
import { NewThreadScreen } from './NewThreadScreen';
import { ThreadScreen } from './ThreadScreen';

const SEND = 'POST /threads/:id/messages';
const THREAD = {
  id: 'thread',
  subject: 'Rash on my arm',
  patient: { id: USERS.patient.id, name: 'Alva Berg' },
  lastMessageAt: inMinutes(-5),
  unread: 1,
};
const REPLY = {
  id: 'reply',
  threadId: THREAD.id,
  sender: { id: USERS.coordinator.id, name: 'Nils Dahl' },
  body: 'How long have you had it?',
  attachmentUrls: [],
  sentAt: inMinutes(-5),
};

beforeAll(() => {
  AppState.currentState = 'active';
});

const withOutbox = (Screen) =>
  function WithOutbox(props) {
    const client = useQueryClient();
    const { id } = useUser();
    useEffect(() => startOutbox(client, id), [client, id]);
    return <Screen {...props} />;
  };

const openThread = (replies = {}) =>
  renderScreen(withOutbox(ThreadScreen), {
    params: { threadId: THREAD.id },
    replies: { 'GET /threads/:id': THREAD, 'GET /threads/:id/messages': onePage(REPLY), ...replies },
  });

test('the list counts unread messages and opens their thread', async () => {
  const { route } = await renderScreen(MessagesScreen, { replies: { 'GET /threads': onePage(THREAD) } });
  await fireEventAsync.press(await screen.findByText('1 unread'));
  expect(route()).toMatchObject({ name: 'Thread', params: { threadId: THREAD.id } });
});

test('a new thread needs a subject, and can be written offline', async () => {
  const { route } = await renderScreen(withOutbox(NewThreadScreen), { offline: true });
  await typeInto('Message', 'It itches.');
  await press('Send');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();

  await typeInto('Subject', ' Rash ');
  await press('Send');
  await waitFor(() => expect(route().name).toBe('Thread'));
  expect(JSON.parse(await userStorage(USERS.patient.id).getItem('outbox'))).toMatchObject([
    { body: 'It itches.', thread: { id: route().params.threadId, subject: 'Rash' } },
  ]);
});

test('a thread names who replied, and marks the reply read', async () => {
  const { server } = await openThread();
  expect(await screen.findByText(/Nils Dahl at the clinic · 08:55/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.calls('POST /threads/:id/read')).toMatchObject([{ body: { lastSeenId: REPLY.id } }]),
  );
});

test('a refused message says why, and is deleted only after a question', async () => {
  const { server } = await openThread({ [SEND]: refusal('too_large') });
  await typeInto('Message', 'Two weeks.');
  await press('Send');
  expect(await screen.findByText(/too much to send at once/)).toBeOnTheScreen();

  await press('Try again');
  await press('Delete');
  expect(server.calls(SEND)).toHaveLength(2);
  expect(screen.getByText('Two weeks.')).toBeOnTheScreen();
  await press('Delete message');
  expect(screen.queryByText('Two weeks.')).toBeNull();
});

test('a message that is too long, or that the device cannot store, stays in the field', async () => {
  const { server } = await openThread();
  await typeInto('Message', 'a'.repeat(2001));
  await press('Send');
  expect(screen.getByText('2001/2000')).toBeOnTheScreen();

  await typeInto('Message', 'Two weeks.');
  jest.spyOn(sqlite, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));
  await press('Send');
  expect(await screen.findByText(/couldn't store the message/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Two weeks.');
  expect(server.calls(SEND)).toEqual([]);
});
