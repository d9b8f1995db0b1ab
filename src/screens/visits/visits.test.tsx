import { fireEvent, screen } from '@testing-library/react-native';
import { inMinutes, onePage, refusal, renderScreen, sampleVisit } from '../../../test/app/render';
import { VisitScreen } from './VisitScreen';
import { VisitsScreen } from './VisitsScreen';

const renderVisit = (visit, replies = {}) =>
  renderScreen(VisitScreen, {
    params: { visitId: visit.id },
    replies: {
      'GET /visits/:id': visit,
      'GET /visits/:id/record': { reason: 'A rash.', note: null },
      ...replies,
    },
  });

test('My visits has an upcoming and a past list, which lead to the visit', async () => {
  const missed = sampleVisit({ status: 'no_show' });
  const { route } = await renderScreen(VisitsScreen, {
    replies: { 'GET /visits': ({ query }) => (query.when === 'past' ? onePage(missed) : onePage()) },
  });
  await screen.findByText('No upcoming visits');
  fireEvent.press(screen.getByText('Past'));
  fireEvent.press(await screen.findByText('Missed'));
  expect(route()).toMatchObject({ name: 'Visit', params: { visitId: missed.id } });
});

test('a completed visit shows the note and cannot be cancelled', async () => {
  await renderVisit(sampleVisit({ status: 'completed' }), {
    'GET /visits/:id/record': { reason: 'A rash.', note: 'Use the cream twice a day.' },
  });
  expect(await screen.findByText('Use the cream twice a day.')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel visit')).toBeNull();
});

test('a refund that is not through yet reads as on its way', async () => {
  await renderVisit(
    sampleVisit({ status: 'cancelled', cancelCause: 'clinic', charge: null, refund: 'on_its_way' }),
  );
  await screen.findByText('A rash.');
  expect(screen.getByText('350 SEK, refund on its way')).toBeOnTheScreen();
});

test('if the deadline passes while the dialog is open, it asks again before accepting the fee', async () => {
  const { server } = await renderVisit(sampleVisit(), {
    'POST /visits/:id/cancel': ({ body }) =>
      body.acceptLateFee ? sampleVisit({ status: 'late_cancelled' }) : refusal('late_fee_applies'),
  });
  const accepted = () => server.calls('POST /visits/:id/cancel').map(({ body }) => body.acceptLateFee);

  fireEvent.press(await screen.findByText('Cancel visit'));
  fireEvent.press(screen.getByText('Yes, cancel it'));
  await screen.findByText(/Free cancellation has just ended/);
  expect(accepted()).toEqual([false]);

  fireEvent.press(screen.getByText('Cancel and accept the fee'));
  await screen.findByText('The visit is cancelled.');
  expect(accepted()).toEqual([false, true]);
});

test('a patient who was kept waiting is offered a free cancellation', async () => {
  await renderVisit(sampleVisit({ status: 'ready', scheduledAt: inMinutes(-15), readyAt: inMinutes(-15) }));
  await screen.findByText('A rash.');
  fireEvent.press(screen.getByText('Cancel visit'));
  expect(screen.getByText(/350 SEK goes back to the card/)).toBeOnTheScreen();
});
