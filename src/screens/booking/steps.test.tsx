import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, renderScreen, sampleVisit, SPECIALIST, USERS } from '../../../test/app/render';
import { chooseOffer, typedRequest } from '../../store/bookingDraft';
import { endSession, useSession } from '../../store/session';
import { BookReasonScreen } from './BookReasonScreen';
import { BookSpecialistScreen } from './BookSpecialistScreen';
import { BookSpecialtyScreen } from './BookSpecialtyScreen';
import { BookTimeScreen } from './BookTimeScreen';

const offer = { id: 'slot', start: '2027-03-28T08:00:00Z', specialist: SPECIALIST };

function renderWithChoices(Screen, { replies = {}, ...options } = {}) {
  useSession.setState({ token: null, user: USERS.patient });
  chooseOffer(offer);
  return renderScreen(Screen, {
    ...options,
    replies: { 'GET /slots/:id': { ...offer, bookable: true, nearest: [] }, ...replies },
  });
}

const typeReason = (text) => fireEvent.changeText(screen.getByLabelText('Reason for the visit'), text);

test('only a specialty with a free time offers First available', async () => {
  const specialties = [
    { specialty: 'cardiology', firstFree: null },
    { specialty: 'dermatology', firstFree: offer },
  ];
  const { route } = await renderScreen(BookSpecialtyScreen, { replies: { 'GET /specialties': specialties } });
  await screen.findByText('No free times right now');
  fireEvent.press(screen.getByText('First available'));
  expect(route().name).toBe('BookReason');
});

test('a specialist is shown with specialty and experience', async () => {
  await renderWithChoices(BookSpecialistScreen, {
    language: 'sv',
    replies: { 'GET /specialties/:specialty/specialists': [{ ...SPECIALIST, firstFree: offer }] },
  });
  expect(await screen.findByText(/Dermatologi.*14 års erfarenhet/)).toBeOnTheScreen();
});

test('the times skip empty weeks and fetch later days on request', async () => {
  const weeks = {
    '2027-02-01': { slots: [], later: offer.start },
    '2027-03-28': { slots: [offer], later: '2027-05-03T12:00:00Z' },
    '2027-05-03': { slots: [{ id: 'may', start: '2027-05-03T12:00:00Z' }], later: null },
  };
  await renderWithChoices(BookTimeScreen, {
    replies: { 'GET /specialists/:id/slots': ({ query }) => weeks[query.from] },
  });
  await screen.findByText('10:00');
  fireEvent.press(screen.getByText('Later days'));
  fireEvent.press(await screen.findByLabelText('Monday 3 May'));
  expect(screen.getByText('14:00')).toBeOnTheScreen();
});

test("another person's choices are not shown", async () => {
  const { route } = await renderWithChoices(BookReasonScreen, { user: { id: 'someone-else' } });
  await waitFor(() => expect(route().name).toBe('BookSpecialty'));
});

test('the deadline is 24 elapsed hours ahead, and a short reason is not sent', async () => {
  const { server } = await renderWithChoices(BookReasonScreen);
  expect(screen.getByText(/Free cancellation until Sat 27 Mar at 09:00/)).toBeOnTheScreen();
  typeReason('A rash');
  fireEvent.press(screen.getByText('Confirm and pay 350 SEK'));
  await screen.findByText(/at least 10 characters/);
  expect(server.calls('POST /visits')).toEqual([]);
});

test('a saved code that has been revoked leads to the card', async () => {
  const { server, route } = await renderWithChoices(BookReasonScreen, {
    user: { agreementCode: 'OLD' },
    replies: {
      'POST /agreements/check': refusal('agreement_invalid'),
      'POST /visits': sampleVisit({ status: 'pending_payment' }),
    },
  });
  typeReason('A rash on my arm.');
  fireEvent.press(await screen.findByText('Pay by card instead'));
  fireEvent.press(screen.getByText('Confirm and pay 350 SEK'));
  await waitFor(() => expect(route().name).toBe('Payment'));
  expect(server.calls('POST /visits')[0].body).toEqual({
    slotId: 'slot',
    reason: 'A rash on my arm.',
    agreementCode: null,
  });
});

test('the typed reason is forgotten when the session ends', async () => {
  await renderWithChoices(BookReasonScreen);
  typeReason('A rash on my arm.');
  await waitFor(() => expect(typedRequest.getState().reason).toBe('A rash on my arm.'));
  await act(async () => endSession('signed_out'));
  expect(typedRequest.getState()).toEqual({});
});
