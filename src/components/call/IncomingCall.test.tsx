import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { button, press } from '../../../test/app/controls';
import { renderMeeting } from '../../../test/app/meeting';
import { inMinutes, onePage, renderScreen, sampleVisit } from '../../../test/app/render';
import { setCallIntent } from '../../store/callIntent';
import { IncomingCall } from './IncomingCall';

jest.mock('expo-haptics');

const visit = sampleVisit({ status: 'in_call' });
const visitId = visit.id;

beforeEach(() => setCallIntent(visitId, undefined));

async function renderRinging() {
  const drawn = await renderScreen(IncomingCall, { replies: { 'GET /visits/:id': visit } });
  await drawn.server.emit({ type: 'call.incoming', visitId });
  await screen.findByText('Ingrid Holm is calling');
  return drawn;
}

test('rings and buzzes with the camera closed, until it is answered', async () => {
  const { room, route } = await renderRinging();
  expect(room.isRinging()).toBe(true);
  expect(notificationAsync).toHaveBeenCalled();
  expect(room.getState().phase).toBe('closed');

  await press('Answer');
  expect(route()).toMatchObject({ name: 'Meeting', params: { visitId } });
  expect(room.isRinging()).toBe(false);
});

test('can be put off', async () => {
  const { room, route } = await renderRinging();
  await press('Not now');
  expect(room.isRinging()).toBe(false);
  expect(route().name).toBe('Tested');
});

test('says that a call was missed, with the way to the meeting', async () => {
  const { room, server } = await renderRinging();
  await server.emit({ type: 'call.ended', visitId, cause: 'unanswered' });
  expect(screen.getByText('You missed a call from Ingrid Holm')).toBeOnTheScreen();
  expect(await button('Go to meeting')).toBeEnabled();
  expect(room.isRinging()).toBe(false);
});

test('goes away when the caller hangs up', async () => {
  const { room, server } = await renderRinging();
  await server.emit({ type: 'call.ended', visitId, cause: 'hung_up' });
  expect(screen.queryByText('Not now')).toBeNull();
  expect(room.isRinging()).toBe(false);
});

test('falls silent when another device answers', async () => {
  const { room, server } = await renderRinging();
  server.replies['GET /visits/:id'] = { ...visit, answeredAt: inMinutes(1) };
  await server.emit({ type: 'visit.changed', visitId });
  await waitFor(() => expect(room.isRinging()).toBe(false));
});

test('rings for a call that began while the app was closed', async () => {
  await renderScreen(IncomingCall, { replies: { 'GET /visits': onePage(visit), 'GET /visits/:id': visit } });
  expect(await screen.findByText('Ingrid Holm is calling')).toBeOnTheScreen();
});

test('asks on the pre-call check too, where nothing has been agreed to', async () => {
  const { server, change, phase } = await renderMeeting({ status: 'ready', missedCallAt: inMinutes(-1) });
  await button("I'm ready");
  await change({ status: 'in_call' });
  await server.emit({ type: 'call.incoming', visitId });
  expect(phase()).toBe('preview');
  await press('Answer');
  expect(phase()).toBe('waiting');
});
