import { fireEvent, screen } from '@testing-library/react-native';
import { inMinutes, onePage, refusal, renderScreen, sampleVisit } from '../../../test/app/render';
import { HomeScreen } from './HomeScreen';

const renderHome = (...visits) =>
  renderScreen(HomeScreen, { replies: { 'GET /visits': onePage(...visits) } });

test('with nothing booked it says so, and shows the shortest drop-in wait', async () => {
  const open = [
    { specialty: 'cardiology', waitMinutes: 45 },
    { specialty: 'dermatology', waitMinutes: 8 },
  ];
  await renderScreen(HomeScreen, { replies: { 'GET /drop-in': open } });
  expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
  expect(await screen.findByText('About 8 min wait')).toBeOnTheScreen();
});

test('the meeting is closed more than 10 minutes ahead, and the button says why', async () => {
  await renderHome(sampleVisit({ scheduledAt: inMinutes(12) }));
  expect(await screen.findByRole('button', { name: 'Go to meeting' })).toBeDisabled();
  expect(screen.getByText('Opens 10 minutes before the start.')).toBeOnTheScreen();
});

test('a late patient can still go to the meeting', async () => {
  const visit = sampleVisit({ scheduledAt: inMinutes(-40) });
  const { route } = await renderHome(visit);
  fireEvent.press(await screen.findByText('Go to meeting'));
  expect(route()).toMatchObject({ name: 'Meeting', params: { visitId: visit.id } });
});

test('an overdue visit hides neither one that is about to start nor an open payment', async () => {
  await renderHome(
    sampleVisit({ id: 'overdue', scheduledAt: inMinutes(-600) }),
    sampleVisit({ id: 'soon', scheduledAt: inMinutes(5) }),
    sampleVisit({ id: 'later' }),
    sampleVisit({ id: 'held', status: 'pending_payment', holdExpiresAt: inMinutes(9) }),
  );
  expect(await screen.findAllByText('Go to meeting')).toHaveLength(2);
  expect(screen.getByText('Finish payment')).toBeOnTheScreen();
});

test('a failure does not look like an empty list, and can be retried', async () => {
  const { server } = await renderScreen(HomeScreen, { replies: { 'GET /visits': refusal('server_fault') } });
  await screen.findByText('Try again');
  expect(screen.queryByText('No upcoming visits')).toBeNull();

  server.replies['GET /visits'] = onePage(sampleVisit());
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Ingrid Holm')).toBeOnTheScreen();
});

test('offline, booking and drop-in are disabled but messages are not', async () => {
  await renderScreen(HomeScreen, { offline: true });
  await screen.findByText('Try again');
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Drop-in' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Messages' })).toBeEnabled();
});
