import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { inMinutes, refusal, renderScreen, sampleVisit } from '../../../test/app/render';
import { ConfirmationScreen } from './ConfirmationScreen';
import { OpenPaymentScreen } from './OpenPaymentScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
beforeEach(() => openAuthSessionAsync.mockReset().mockResolvedValue({ type: 'success' }));

const held = sampleVisit({
  status: 'pending_payment',
  holdExpiresAt: inMinutes(10),
  charge: { ...sampleVisit().charge, status: 'pending' },
});

const renderPayment = (visit, { openPage = false, replies = {} } = {}) =>
  renderScreen(OpenPaymentScreen, {
    params: { visitId: visit.id, openPage },
    replies: {
      'GET /visits/:id': visit,
      'POST /visits/:id/payment-check': visit,
      'POST /visits/:id/checkout': { pageUrl: 'https://pay.test/1' },
      ...replies,
    },
  });

test("the page opens once, and only the server's word leads to the confirmation", async () => {
  const { server, route } = await renderPayment(held, { openPage: true });
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByText("We're holding your visit");

  server.replies['GET /visits/:id'] = sampleVisit();
  await server.emit({ type: 'visit.changed', visitId: held.id });
  await waitFor(() => expect(route().name).toBe('Confirmation'));
  expect(openAuthSessionAsync.mock.calls).toEqual([
    ['https://pay.test/1', 'hemstund://app/paid', expect.anything()],
  ]);
});

test('a page that would not open is opened by the next tap itself', async () => {
  openAuthSessionAsync.mockRejectedValueOnce(new Error('Blocked'));
  await renderPayment(held, { openPage: true });
  await screen.findByText(/The payment page didn't open/);
  fireEvent.press(screen.getByText('Open the payment page'));
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);
});

test('a gateway that is down leaves the hold and the button', async () => {
  await renderPayment(held, {
    openPage: true,
    replies: { 'POST /visits/:id/checkout': refusal('payment_unavailable') },
  });
  await screen.findByText(/Card payment isn't answering/);
  expect(screen.getByRole('button', { name: 'Open the payment page' })).toBeEnabled();
});

test('when time is up it waits for the server rather than guess', async () => {
  await renderPayment({ ...held, holdExpiresAt: inMinutes(0) });
  await screen.findByText(/checking whether your payment came through/);
  expect(screen.queryByText('Open the payment page')).toBeNull();
});

test('money that came too late is seen to go back', async () => {
  await renderPayment(
    sampleVisit({ status: 'cancelled', cancelCause: 'hold_expired', charge: null, refund: 'done' }),
  );
  expect(await screen.findByText('350 SEK refunded')).toBeOnTheScreen();
});

test('the confirmation stops calling a visit booked once it is cancelled', async () => {
  const { server } = await renderScreen(ConfirmationScreen, {
    params: { visitId: held.id },
    replies: { 'GET /visits/:id': sampleVisit() },
  });
  await screen.findByText('Your visit is booked');

  server.replies['GET /visits/:id'] = sampleVisit({ status: 'cancelled' });
  await server.emit({ type: 'visit.changed', visitId: held.id });
  await screen.findByText('Cancelled');
  expect(screen.queryByText('Your visit is booked')).toBeNull();
});
