import { screen } from '@testing-library/react-native';
import { press } from '../../../test/app/controls';
import { inMinutes, onePage, refusal, renderScreen, sampleVisit } from '../../../test/app/render';
import { StaffDashboardScreen } from './StaffDashboardScreen';

const visit = sampleVisit({ scheduledAt: inMinutes(60) });
const waiting = {
  visitId: visit.id,
  patient: visit.patient,
  specialty: 'urology',
  position: 1,
  joinedAt: inMinutes(-5),
};
const task = (kind) => ({ id: kind, kind, createdAt: inMinutes(-5), visit });

const open = (replies = {}) =>
  renderScreen(StaffDashboardScreen, {
    role: 'coordinator',
    replies: { 'GET /schedule': onePage(), 'GET /drop-in/queue': [], 'GET /tasks': onePage(), ...replies },
  });

test("it opens on today's visits, and reaches other days and a visit", async () => {
  const { server, route } = await open({
    'GET /schedule': ({ query }) => (query.day === '2027-02-01' ? onePage(visit) : onePage()),
  });
  await screen.findByText(/Today at 10:00/);

  await press('Next week');
  await press('Tuesday 9 February', 'radio');
  await screen.findByText('No visits this day');
  expect(server.calls('GET /schedule').at(-1).query).toEqual({ day: '2027-02-09' });

  await press('Go to today');
  await press(/Alva Berg/);
  expect(route()).toMatchObject({ name: 'VisitAdmin', params: { visitId: visit.id } });
});

test('a list that failed to load can be tried again', async () => {
  const { server } = await open({ 'GET /schedule': refusal('server_fault') });
  await screen.findByText("We couldn't load this");

  server.replies['GET /schedule'] = onePage(visit);
  await press('Try again');

  expect(await screen.findByText('Alva Berg')).toBeOnTheScreen();
});

test('the inbox counts unread messages and opens a thread', async () => {
  const thread = {
    id: 'thread',
    patient: visit.patient,
    subject: 'My cream',
    lastMessageAt: inMinutes(-1),
    unread: 2,
  };
  const { route } = await open({ 'GET /threads/unread': { unread: 2 }, 'GET /threads': onePage(thread) });

  await press('Inbox 2', 'radio');
  await press(/My cream/);

  expect(route()).toMatchObject({ name: 'Thread', params: { threadId: 'thread' } });
});

test('a patient is removed from the queue at the clinic’s cost, after a question', async () => {
  const { server } = await open({ 'GET /drop-in/queue': [waiting], 'POST /visits/:id/cancel': visit });
  await press('Queue 1', 'radio');
  await press('Remove and refund: Alva Berg');
  expect(server.calls('POST /visits/:id/cancel')).toEqual([]);

  server.replies['GET /drop-in/queue'] = [];
  await press('Yes, remove');

  await screen.findByText('Nobody is waiting');
  expect(server.calls('POST /visits/:id/cancel')).toMatchObject([
    { params: { id: visit.id }, body: { forClinic: true } },
  ]);
});

test('the question goes away if a specialist takes the patient first', async () => {
  const { server } = await open({ 'GET /drop-in/queue': [waiting] });
  await press('Queue 1', 'radio');
  await press(/Remove and refund/);

  server.replies['GET /drop-in/queue'] = [];
  await server.emit({ type: 'dropIn.changed' });

  await screen.findByText('Nobody is waiting');
  expect(screen.queryByText('Yes, remove')).toBeNull();
});

test('a failed refund is closed as paid back, and a follow-up leads to booking', async () => {
  const { server, route } = await open({
    'GET /tasks': onePage(task('refund_failed')),
    'POST /tasks/:id/done': undefined,
  });
  await press('Tasks 1', 'radio');
  await press('Close the task');
  server.replies['GET /tasks'] = onePage(task('follow_up'));
  await press('Mark as paid back');

  await press('Book the follow-up');
  expect(server.calls('POST /tasks/:id/done')).toMatchObject([{ params: { id: 'refund_failed' } }]);
  expect(route()).toMatchObject({ name: 'BookFollowUp', params: { taskId: 'follow_up' } });
});
