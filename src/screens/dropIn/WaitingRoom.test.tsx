import { screen } from '@testing-library/react-native';
import { button, press } from '../../../test/app/controls';
import { renderMeeting } from '../../../test/app/meeting';
import { goOffline } from '../../../test/app/render';

const PLACE = 'GET /visits/:id/queue-place';

async function renderWaitingRoom(visit = {}) {
  const meeting = await renderMeeting(
    { kind: 'drop_in', specialist: null, scheduledAt: null, ...visit },
    { replies: { [PLACE]: { place: { position: 2, waitMinutes: 30 } } } },
  );
  await screen.findByText('You are number 2 in the queue');
  return meeting;
}

test('follows the queue, with the device check and the emergency numbers', async () => {
  const { server, visit, phase } = await renderWaitingRoom();
  expect(screen.getByText('About 30 minutes to wait')).toBeVisible();
  expect(screen.getByText(/112.*1177/)).toBeVisible();
  expect(screen.getByLabelText('Your camera')).toBeVisible();
  expect(phase()).toBe('waiting');

  const place = { position: 1, waitMinutes: 15 };
  server.replies[PLACE] = { place };
  await server.emit({ type: 'queue.position', visitId: visit.id, ...place });
  expect(await screen.findByText('About 15 minutes to wait')).toBeVisible();
});

test('leaving asks first, and refunds', async () => {
  const { server } = await renderWaitingRoom();
  await press('Leave the queue');
  expect(screen.getByText(/350 SEK goes back to the card/)).toBeOnTheScreen();
  expect(server.calls('POST /visits/:id/cancel')).toEqual([]);
  await press('Yes, leave');
  await screen.findByText('You have left the queue');
  expect(screen.getByText('350 SEK, refund on its way')).toBeVisible();
});

test('promises no refund where a partner was to pay', async () => {
  await renderWaitingRoom({
    charge: { amountSek: 350, reason: 'visit', status: 'pending', partner: 'Norrsken' },
  });
  await press('Leave the queue');
  expect(screen.getByText(/the visit costs nothing/)).toBeOnTheScreen();
});

test('says that the place is kept while offline', async () => {
  const { server } = await renderWaitingRoom();
  await goOffline(server);
  expect(screen.getByText('You keep your place while you are offline.')).toBeVisible();
  expect(await button('Leave the queue')).toBeDisabled();
});

test('tells the patient when drop-in closes', async () => {
  const { change } = await renderWaitingRoom();
  await change({ status: 'cancelled', cancelCause: 'drop_in_closed', refund: 'done' });
  await screen.findByText('Drop-in has closed');
  expect(screen.getByText('350 SEK refunded')).toBeVisible();
});
