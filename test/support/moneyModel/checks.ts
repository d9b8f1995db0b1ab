import { expect } from 'vitest';
import { PRICE_ORE, reread } from '../visits';
import { DAY_MS, isHold, owesByCard, type Model } from './model';
import type { World } from './world';

const FEES = { no_show: 'no_show', late_cancelled: 'late_cancel' };

/** When the server hears from the gateway is its own affair. So the model follows holds, if they end for a reason. */
export async function followHolds(model: Model, world: World, holds = model.visits.filter(isHold)) {
  for (const visit of holds) {
    const { status, cancelCause } = await reread(visit.patient, visit);
    if (status === 'pending_payment') continue;
    const [paid, closed] = [await world.wasPaid(visit), !visit.slot && !model.onDuty];
    const reasons = {
      scheduled: paid && !closed,
      drop_in_closed: paid && closed,
      hold_expired: model.hasLapsed(visit),
    };
    expect(reasons[cancelCause ?? status], `a reason for ${cancelCause ?? status}`).toBe(true);
    visit.status = status;
  }
}

/** What must hold after every step, in the middle of any outage. */
export async function checkAlways(model: Model, world: World) {
  await followHolds(model, world);

  const stored = await world.query(`
    select id, status, array(
      select reason || ' ' || amount_sek from charges where visit_id = visits.id and voided_at is null) as charges
    from visits order by id::text collate "C"`);
  const expected = model.visits.map(({ id, status }) => ({
    id,
    status,
    charges: status === 'cancelled' ? [] : [`${FEES[status] ?? 'visit'} 350`],
  }));
  expect(stored).toEqual(expected.toSorted((a, b) => (a.id < b.id ? -1 : 1)));

  for (const slot of await world.query('select id, status from slots')) {
    const live = model.visits.filter(
      (visit) => visit.slot?.id === slot.id && !visit.status.endsWith('cancelled'),
    );
    expect(live.length, 'live visits in one slot').toBeLessThanOrEqual(1);
    expect(slot.status).toBe(live.map((visit) => (isHold(visit) ? 'held' : 'booked'))[0] ?? 'free');
  }

  for (const charge of await world.query(
    "select provider_ref from charges where status = 'paid' and voided_at is null",
  )) {
    expect(world.gateway.find(charge.provider_ref), 'the money behind a paid charge').toMatchObject({
      status: 'paid',
      refunds: [],
    });
  }
}

/** With the gateway well again and nobody lifting a finger, both books come to say nothing or the price, once. */
export async function checkOnceHealed(model: Model, world: World) {
  world.gateway.setFaults({ api: 'up', callbacks: 0, refunds: 'succeeded' });
  await world.gateway.settleRefunds('succeeded');
  for (let day = 0; day < 3; day++) {
    model.nowMs += DAY_MS;
    await world.clinic.pass(DAY_MS);
  }
  await checkAlways(model, world);
  expect(model.visits.filter(isHold)).toEqual([]);

  const summaries = [];
  for (const visit of model.visits) {
    const checkouts = await world.checkoutsOf(visit);
    const paid = checkouts.filter(({ status }) => status === 'paid');
    const kept = owesByCard(visit) && paid.length > 0 ? [PRICE_ORE] : [];
    expect(
      paid.map(({ keptOre }) => keptOre).filter(Boolean),
      `money kept for a ${visit.status} visit`,
    ).toEqual(kept);
    expect(checkouts.filter(({ status }) => status === 'open')).toEqual([]);

    const summary = await reread(visit.patient, visit);
    expect(summary.charge?.status === 'paid').toBe(kept.length > 0);
    expect(Boolean(summary.charge?.partner)).toBe(visit.billed && visit.status !== 'cancelled');
    expect(summary.refund).toBe(paid.length > kept.length ? 'done' : null);
    summaries.push(summary);
  }
  return summaries;
}
