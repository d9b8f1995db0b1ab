import { screen } from '@testing-library/react-native';
import { button, press } from '../../../test/app/controls';
import { inMinutes, RECORD, renderScreen, sampleVisit } from '../../../test/app/render';
import { VisitAdminScreen } from './VisitAdminScreen';

function open(changes) {
  const visit = sampleVisit(changes);
  const replies = {
    'GET /visits/:id': visit,
    'GET /visits/:id/record': RECORD,
    'POST /visits/:id/cancel': visit,
  };
  return renderScreen(VisitAdminScreen, { role: 'coordinator', params: { visitId: visit.id }, replies });
}

test.each([
  ['Possible 15 minutes after the start.', { scheduledAt: inMinutes(-10) }],
  ['The patient has joined.', { scheduledAt: inMinutes(-20), status: 'ready' }],
])('a no-show that cannot be marked says why: %s', async (why, changes) => {
  await open(changes);
  expect(await button('Mark as no-show')).toBeDisabled();
  expect(screen.getByText(why)).toBeOnTheScreen();
});

test('a patient who left a call unanswered can be marked', async () => {
  await open({ scheduledAt: inMinutes(-15), status: 'ready', missedCallAt: inMinutes(-10) });
  expect(await button('Mark as no-show')).toBeEnabled();
});

test('cancelling late for the patient warns of the fee', async () => {
  const { server } = await open({ scheduledAt: inMinutes(60) });
  await press('Cancel for the patient');
  await press('Cancel and accept the fee');

  await screen.findByText('The visit is cancelled.');
  expect(server.calls('POST /visits/:id/cancel')).toMatchObject([
    { body: { acceptLateFee: true, forClinic: false } },
  ]);
});

test('only the clinic can cancel a visit that is under way, and it refunds', async () => {
  const { server } = await open({ scheduledAt: inMinutes(-60), status: 'in_call' });
  await button('Cancel for the clinic');
  expect(screen.queryByText(/Cancel for the patient|Mark as no-show/)).toBeNull();

  await press('Cancel for the clinic');
  await screen.findByText(/350 SEK goes back to the card/);
  await press('Yes, cancel it');

  await screen.findByText('The visit is cancelled.');
  expect(server.calls('POST /visits/:id/cancel')).toMatchObject([{ body: { forClinic: true } }]);
});
