import { DAY_MS, HOUR_MS, MINUTE_MS, PAGE_SIZE } from '@hemstund/contract';
import { expect } from 'vitest';
import { REASON } from '../../../test/support/clinic';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { bothPages, idsOf } from '../../../test/support/lists';
import { expectRefusal } from '../../../test/support/refusals';
import {
  bookFor,
  cancel,
  hold,
  keptOre,
  listVisits,
  openPage,
  PRICE_ORE,
  reread,
  scene,
} from '../../../test/support/visits';

const READY = 'POST /visits/:id/ready';
const NO_SHOW = 'POST /visits/:id/no-show';
const CLOSE = 'POST /visits/:id/close';

async function visitInAnHour(clinic) {
  const stage = await scene(clinic, clinic.clock.in(HOUR_MS));
  return {
    ...stage,
    params: await bookFor(stage.coordinator, stage.patient, stage.slot, { reason: REASON }),
  };
}

test('"I\'m ready" opens ten minutes before the start, and never for an unpaid hold', async ({ clinic }) => {
  const { patient, specialist, params } = await visitInAnHour(clinic);
  const unpaid = await hold(patient, await clinic.slot(specialist, clinic.clock.in(MINUTE_MS)));
  await expectRefusal(clinic, 'visit_changed', patient, READY, { params: unpaid });

  await clinic.pass(50 * MINUTE_MS - 1);
  await expectRefusal(clinic, 'too_early_to_join', patient, READY, { params });
  await clinic.pass(1);
  const replies = await Promise.all([patient.call(READY, { params }), patient.call(READY, { params })]);
  expect(replies).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
});

test('a no-show, from 15 minutes after the start, turns the payment into the one fee', async ({ clinic }) => {
  const { patient, coordinator, params } = await visitInAnHour(clinic);
  await clinic.pay(patient, params);

  await clinic.pass(75 * MINUTE_MS - 1);
  await expectRefusal(clinic, 'not_a_no_show', coordinator, NO_SHOW, { params });
  await clinic.pass(1);
  await Promise.all([coordinator.call(NO_SHOW, { params }), coordinator.call(NO_SHOW, { params })]);
  await clinic.settle();

  expect(await rowsOf(clinic, 'charges', 'reason')).toMatchObject([
    { reason: 'visit', voided_at: clinic.clock.now() },
    { reason: 'no_show', voided_at: null, amount_sek: 350, status: 'paid' },
  ]);
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
  await expectRefusal(clinic, 'visit_changed', patient, READY, { params });
});

test("a no-show fee inherits the visit's open page, or its partner", async ({ clinic }) => {
  const { patient, specialist, coordinator, params, gateway } = await visitInAnHour(clinic);
  const page = await openPage(patient, params);
  const { code, partner } = await clinic.agreement();
  const billed = await hold(patient, await clinic.slot(specialist, clinic.clock.in(MINUTE_MS)), {
    agreementCode: code,
  });
  await clinic.pass(2 * HOUR_MS);

  expect((await coordinator.call(NO_SHOW, { params: billed })).charge).toMatchObject({
    reason: 'no_show',
    partner,
  });
  expect((await coordinator.call(NO_SHOW, { params })).charge).toMatchObject({ status: 'pending' });
  await gateway.pay(page);
  await clinic.settle();
  expect((await reread(patient, params)).charge).toMatchObject({ reason: 'no_show', status: 'paid' });
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('a late patient can still join, and is a no-show only while a call stays missed', async ({ clinic }) => {
  const { patient, specialist, coordinator, params } = await visitInAnHour(clinic);
  async function missCall() {
    await specialist.call('POST /visits/:id/call', { params });
    await clinic.pass(5 * MINUTE_MS);
  }
  await clinic.pass(2 * HOUR_MS);
  expect(await listVisits(patient, 'upcoming')).toEqual([params]);

  await patient.call(READY, { params });
  await expectRefusal(clinic, 'not_a_no_show', coordinator, NO_SHOW, { params });
  await missCall();
  await patient.call(READY, { params });
  await expectRefusal(clinic, 'not_a_no_show', coordinator, NO_SHOW, { params });
  await missCall();
  expect(await coordinator.call(NO_SHOW, { params })).toMatchObject({ status: 'no_show' });
});

test('closing a called visit stores its note and makes one follow-up task', async ({ clinic }) => {
  const { patient, specialist, params } = await visitInAnHour(clinic);
  const body = { note: 'Eczema. Cortisone cream for a week.', followUpRequested: true };
  await clinic.pass(HOUR_MS);
  await patient.call(READY, { params });
  await expectRefusal(clinic, 'visit_changed', specialist, CLOSE, { params, body });

  await specialist.call('POST /visits/:id/call', { params });
  const replies = await Promise.all([1, 2].map(() => specialist.call(CLOSE, { params, body })));
  expect(replies).toMatchObject([{ status: 'completed' }, { status: 'completed' }]);
  expect(await rowsOf(clinic, 'tasks')).toMatchObject([{ kind: 'follow_up', visit_id: params.id }]);
  expect(await patient.call('GET /visits/:id/record', { params })).toMatchObject(body);
  await expectRefusal(clinic, 'visit_changed', specialist, CLOSE, {
    params,
    body: { ...body, note: 'Other.' },
  });
});

test("only the record holds the visit's health text, and staff reads of it are logged", async ({
  clinic,
}) => {
  const { patient, specialist, params } = await visitInAnHour(clinic);
  expect(JSON.stringify(await reread(specialist, params))).not.toContain(REASON);

  for (const reader of [patient, specialist]) {
    expect(await reader.call('GET /visits/:id/record', { params })).toMatchObject({ reason: REASON });
  }
  expect(await (await clinic.specialist()).refusal('GET /visits/:id/record', { params })).toBe('not_found');
  expect(await rowsOf(clinic, 'health_data_reads')).toMatchObject([
    { reader_id: specialist.id, patient_id: patient.id, subject_id: params.id },
  ]);
});

test('my visits are paged: upcoming soonest first, past latest first', async ({ clinic }) => {
  const { patient, specialist, coordinator, slot } = await scene(clinic, clinic.clock.in(HOUR_MS));
  await hold(await clinic.patient(), slot);
  const ids = [];
  for (let day = 2; day < PAGE_SIZE + 4; day++) {
    const next = await clinic.slot(specialist, clinic.clock.in(day * DAY_MS));
    ids.push((await bookFor(coordinator, patient, next)).id);
  }
  const listed = async (when) => idsOf(await bothPages(patient, 'GET /visits', { query: { when } }));

  expect(await listed('upcoming')).toEqual(ids);
  await Promise.all(ids.map((id) => cancel(patient, { id })));
  expect(await listed('past')).toEqual(ids.toReversed());
});
