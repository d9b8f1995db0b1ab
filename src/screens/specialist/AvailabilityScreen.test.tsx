import { screen } from '@testing-library/react-native';
import { press, typeInto } from '../../../test/app/controls';
import { inMinutes, refusal, renderScreen } from '../../../test/app/render';
import { AvailabilityScreen } from './AvailabilityScreen';

const open = (replies, more = {}) =>
  renderScreen(AvailabilityScreen, {
    role: 'specialist',
    replies: { 'GET /availability': [], ...replies },
    ...more,
  });

test('only a free slot that lies ahead can be removed, and a refusal is shown', async () => {
  const slot = (status, minutes) => ({ id: `${status}${minutes}`, status, start: inMinutes(minutes) });
  const { server } = await open({
    'GET /availability': [slot('free', -20), slot('booked', 20), slot('held', 40), slot('free', 60)],
    'DELETE /availability/:id': refusal('slot_in_use'),
  });

  await press(/^Remove/);

  await screen.findByText(/A patient has taken that time/);
  expect(server.calls('DELETE /availability/:id')).toMatchObject([{ params: { id: 'free60' } }]);
});

test('a range is checked, then added to the chosen day, and what was left out is told', async () => {
  const { server } = await open({ 'POST /availability': { added: 8, skipped: 1 } });
  await press('Next week');
  await typeInto('From', '9');
  await typeInto('Until', '8');
  await press('Add slots');
  await screen.findByText('End at least 20 minutes after the start.');

  await typeInto('Until', '12.00');
  await press('Add slots');

  await screen.findByText(/^8 slots added. 1 was left out/);
  expect(server.calls('POST /availability')).toMatchObject([
    { body: { day: '2027-02-08', from: '09:00', to: '12:00' } },
  ]);
});

test('duty ends with a refund only after the warning has been accepted', async () => {
  const duty = { active: true };
  const { server } = await open({
    'GET /drop-in/duty': duty,
    'PUT /drop-in/duty': ({ body }) =>
      body.refundWaiting ? Object.assign(duty, { active: false }) : refusal('patients_waiting'),
  });

  await press('Turn duty off');
  await press('Stay on duty');
  await press('Turn duty off');
  await press('Turn off and refund');

  await screen.findByText('Drop-in duty is off');
  expect(server.calls('PUT /drop-in/duty').map(({ body }) => body.refundWaiting)).toEqual([
    false,
    false,
    true,
  ]);
});

test('offline, adding is disabled and says why', async () => {
  await open({}, { offline: true });
  await screen.findAllByText("We couldn't load this");

  expect(screen.getByRole('button', { name: 'Add slots' })).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
