import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { expectRefusal } from '../../../test/support/refusals';
import {
  bookFor,
  checkoutRequest,
  checkPayment,
  hold,
  keptOre,
  listVisits,
  mailSubjects,
  openPage,
  PRICE_ORE,
  reread,
  scene,
} from '../../../test/support/visits';

async function atThePage(clinic) {
  const stage = await scene(clinic);
  const visit = await hold(stage.patient, stage.slot);
  return { ...stage, visit, page: await openPage(stage.patient, visit) };
}

test('a payment books the slot, tells the app and mails once, however often it is reported', async ({
  clinic,
}) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  const socket = await patient.socket();
  gateway.setFaults({ callbacks: 2 });
  await gateway.pay(page);
  await Promise.all([clinic.settle(), checkPayment(patient, visit), checkPayment(patient, visit)]);
  await clinic.settle();

  const [checkout] = gateway.books();
  expect(await socket.next('visit.changed')).toMatchObject({ visitId: visit.id });
  expect(await rowsOf(clinic, 'visits')).toMatchObject([{ status: 'scheduled', payment_id: checkout.id }]);
  expect(await rowsOf(clinic, 'slots')).toMatchObject([{ status: 'booked' }]);
  expect(await rowsOf(clinic, 'charges')).toMatchObject([
    { amount_sek: 350, reason: 'visit', status: 'paid', provider_ref: checkout.reference },
  ]);
  expect(mailSubjects(clinic)).toEqual(['Your video visit is booked']);
  await expectRefusal(clinic, 'nothing_to_pay', patient, 'POST /visits/:id/checkout', checkoutRequest(visit));
});

test('a callback or a return to the app proves nothing', async ({ clinic }) => {
  const { patient, visit, gateway } = await atThePage(clinic);
  for (const id of [gateway.books()[0].id, randomUUID()]) {
    await clinic.nobody.call('POST /payments/callback', { body: { id, status: 'paid' } });
  }
  await clinic.settle();

  expect(await checkPayment(patient, visit)).toEqual(visit);
  expect(clinic.server.logs).toEqual([]);
});

test('a payment is found within seconds with no callback and no return', async ({ clinic }) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  gateway.setFaults({ callbacks: 0 });
  await gateway.pay(page);
  await clinic.pass(5 * SECOND_MS);

  expect(await reread(patient, visit)).toMatchObject({ status: 'scheduled' });
});

test('a declined card keeps the hold and the page for another card', async ({ clinic }) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  await gateway.decline(page);

  expect(await checkPayment(patient, visit)).toMatchObject({
    status: 'pending_payment',
    charge: { status: 'failed' },
  });
  expect(await clinic.pay(patient, visit)).toMatchObject({ status: 'scheduled', charge: { status: 'paid' } });
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('outages, lost replies and double taps open one checkout between them', async ({ clinic }) => {
  const { patient, slot, gateway } = await scene(clinic);
  const visit = await hold(patient, slot);
  for (const api of ['down', 'losesReplies'] as const) {
    gateway.setFaults({ api });
    expect(await patient.refusal('POST /visits/:id/checkout', checkoutRequest(visit))).toBe(
      'payment_unavailable',
    );
    expect(await patient.refusal('POST /visits/:id/payment-check', { params: visit })).toBe(
      'payment_unavailable',
    );
  }

  gateway.setFaults({ api: 'up' });
  const pages = await Promise.all([openPage(patient, visit), openPage(patient, visit)]);
  expect(gateway.books()).toMatchObject([{ pageUrl: pages[0], amountOre: PRICE_ORE, currency: 'SEK' }]);
  expect(pages[1]).toBe(pages[0]);
});

test('reopening a page that was paid meanwhile books the visit and opens no other', async ({ clinic }) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  await gateway.pay(page);

  expect(await patient.refusal('POST /visits/:id/checkout', checkoutRequest(visit))).toBe('nothing_to_pay');
  expect(await reread(patient, visit)).toMatchObject({ status: 'scheduled' });
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('of money that comes twice, one payment is kept and the other goes back', async ({ clinic }) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  await gateway.cancel(page);
  await clinic.pay(patient, visit);
  await gateway.payLate(page);
  await clinic.settle();

  expect(await reread(patient, visit)).toMatchObject({
    status: 'scheduled',
    charge: { status: 'paid' },
    refund: 'done',
  });
  expect(keptOre(clinic)).toEqual([0, PRICE_ORE]);
});

test('money from an abandoned page pays a hold that still stands, and closes the newer page', async ({
  clinic,
}) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  await gateway.cancel(page);
  const newer = await openPage(patient, visit);
  await gateway.payLate(page);
  await clinic.settle();

  expect(await reread(patient, visit)).toMatchObject({ status: 'scheduled', refund: null });
  expect(await gateway.pay(newer)).toBe(false);
});

test('money that comes weeks after expiry, with no callback, goes back and is shown', async ({ clinic }) => {
  const { patient, visit, page, gateway } = await atThePage(clinic);
  gateway.setFaults({ callbacks: 0 });
  await clinic.pass(10 * MINUTE_MS);
  await clinic.pass(20 * DAY_MS);
  await gateway.payLate(page);
  await clinic.pass(DAY_MS);

  expect(keptOre(clinic)).toEqual([0]);
  expect(await listVisits(patient, 'past')).toMatchObject([
    { id: visit.id, cancelCause: 'hold_expired', charge: null, refund: 'done' },
  ]);

  await clinic.pass(30 * DAY_MS);
  expect(await rowsOf(clinic, 'payments')).toMatchObject([{ sync_at: null }]);
});

test.for([{ amountOre: 350 }, { currency: 'NOK' }])(
  'a payment with %o pays nothing and goes back',
  async (wrong, { clinic }) => {
    const { patient, visit, page, gateway } = await atThePage(clinic);
    Object.assign(gateway.find(page), wrong);
    await gateway.pay(page);

    expect(await checkPayment(patient, visit)).toMatchObject({
      status: 'pending_payment',
      charge: { status: 'pending' },
      refund: 'done',
    });
    expect(await clinic.pay(patient, visit)).toMatchObject({ status: 'scheduled' });
    expect(keptOre(clinic)).toEqual([0, PRICE_ORE]);
  },
);

test('a page left open for a day is closed, and the visit can still be paid', async ({ clinic }) => {
  const { patient, coordinator, slot, gateway } = await scene(clinic);
  const visit = await bookFor(coordinator, patient, slot);
  const page = await openPage(patient, visit);
  await clinic.pass(DAY_MS);
  await clinic.pass(MINUTE_MS);

  expect(await gateway.pay(page)).toBe(false);
  expect(await clinic.pay(patient, visit)).toMatchObject({ charge: { status: 'paid' } });
});

test('the payment page returns only to the app', async ({ clinic }) => {
  const { patient, slot } = await scene(clinic);
  const input = { params: await hold(patient, slot), body: { returnUrl: 'https://elsewhere.example/paid' } };
  await expectRefusal(clinic, 'invalid_input', patient, 'POST /visits/:id/checkout', input);
});
