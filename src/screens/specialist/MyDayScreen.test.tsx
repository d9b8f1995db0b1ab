import { screen, waitFor } from '@testing-library/react-native';
import { button, press } from '../../../test/app/controls';
import { inMinutes, refusal, renderScreen, sampleVisit, UNDER_WAY } from '../../../test/app/render';
import { createScriptedRoom } from '../../../test/app/scriptedRoom';
import { useCallIntents } from '../../store/callIntent';
import { MyDayScreen } from './MyDayScreen';

const dayVisit = (name, changes = {}) =>
  sampleVisit({
    id: name,
    patient: { id: name, name },
    scheduledAt: inMinutes(5),
    reason: 'An itchy rash.',
    ...changes,
  });

const QUEUE = {
  'GET /drop-in/duty': { active: true },
  'GET /drop-in/queue': [
    {
      visitId: 'next',
      patient: { id: 'sixten', name: 'Sixten Ek' },
      specialty: 'dermatology',
      position: 1,
      joinedAt: inMinutes(-4),
    },
  ],
};

const renderDay = (visits, replies = {}, devices = {}) =>
  renderScreen(MyDayScreen, {
    room: createScriptedRoom(devices),
    role: 'specialist',
    replies: { 'GET /my-day': visits, 'GET /drop-in/queue': [], ...replies },
  });

test.each([
  [{ scheduledAt: inMinutes(60) }, 'Booked'],
  [{}, 'Not here yet'],
  [{ status: 'ready', patientPresent: true }, 'Here now'],
  [{ status: 'ready' }, 'Ready, but away'],
  [{ status: 'ready', missedCallAt: inMinutes(-1) }, "Didn't answer"],
])('a visit with %j reads "%s"', async ({ patientPresent = false, ...changes }, badge) => {
  await renderDay([dayVisit('Alva', changes)], {
    'GET /visits/:id/presence': { patientPresent, specialistBusy: false },
  });
  await screen.findByText(badge);
  expect(screen.getByText('An itchy rash.')).toBeVisible();
  expect(screen.queryByText('Call patient') !== null).toBe(changes.status === 'ready');
});

test('Call patient goes to the meeting and asks it to ring', async () => {
  const { route } = await renderDay([dayVisit('Alva', { status: 'ready' })]);
  await press('Call patient, Alva');
  expect(route()).toMatchObject({ name: 'Meeting', params: { visitId: 'Alva' } });
  expect(useCallIntents.getState().Alva).toBe('call');
});

test('an open call comes first, and holds back every other', async () => {
  const visits = [
    dayVisit('Bo', { status: 'completed' }),
    dayVisit('Alva', { status: 'ready' }),
    dayVisit('Eva', UNDER_WAY),
  ];
  await renderDay(visits, QUEUE);
  expect(await button('Call patient, Alva')).toBeDisabled();
  expect(await button('Return to the call, Eva')).toBeEnabled();
  expect(await button('Close visit, Eva')).toBeEnabled();
  expect(screen.getAllByText(/^(Bo|Alva|Eva)$/).map((name) => name.props.children)).toEqual([
    'Eva',
    'Alva',
    'Bo',
  ]);

  await press('Drop-in queue 1', 'radio');
  expect(await button('Take next')).toBeDisabled();
});

test('shows other days, and says when one is empty', async () => {
  await renderDay(({ query }) => (query.day === '2027-02-03' ? [dayVisit('Alva')] : []));
  await screen.findByText('No visits this day');
  await press('Wednesday 3 February', 'radio');
  expect(await screen.findByText('Alva')).toBeVisible();
});

test('Take next says when a colleague was quicker, and otherwise leads into the call', async () => {
  const { server, route } = await renderDay([], {
    ...QUEUE,
    'POST /drop-in/take-next': refusal('queue_empty'),
  });
  await press('Drop-in queue 1', 'radio');
  await press('Take next');
  await screen.findByText(/Nobody is waiting right now/);

  server.replies['POST /drop-in/take-next'] = sampleVisit({ id: 'next', status: 'in_call' });
  await press('Take next');
  await waitFor(() => expect(route()).toMatchObject({ name: 'Meeting', params: { visitId: 'next' } }));
});

test('Take next takes nobody while the microphone is denied', async () => {
  const { server } = await renderDay([], QUEUE, { microphone: 'denied' });
  await press('Drop-in queue 1', 'radio');
  await press('Take next');

  await button('Check again');
  expect(server.calls('POST /drop-in/take-next')).toEqual([]);
});

test('the device check runs without a visit, and releases the camera', async () => {
  const { room } = await renderDay([]);
  await press('Test camera and sound');
  expect(screen.getByLabelText('Your camera')).toBeOnTheScreen();
  await press('Done');
  await waitFor(() => expect(room.getState().phase).toBe('closed'));
});

test('a day that fails to load can be tried again', async () => {
  const { server } = await renderDay(refusal('server_fault'));
  await button('Try again');
  server.replies['GET /my-day'] = [dayVisit('Alva')];
  await press('Try again');
  expect(await screen.findByText('Alva')).toBeVisible();
});
