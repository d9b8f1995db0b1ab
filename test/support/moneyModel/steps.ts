import { expect } from 'vitest';
import { REASON } from '../clinic';
import { checkoutRequest, checkPayment, closeWithNote } from '../visits';
import { followHolds } from './checks';
import { isHold, isQueued, isUnfinished, owesByCard, type Model, type ModelVisit } from './model';
import type { World } from './world';

/** The reply's body: a refusal has a `code`. */
const ask = async (person, key, input?) => (await person.send(key, input)).json();

/** Each step does one thing to the real clinic, and expects of it what the model does. */
export function stepsOf(model: Model, world: World) {
  const { clinic, gateway, coordinator, patients, specialists, slots } = world;

  /** Makes a step act on one of the visits that suit it, counted from the newest. */
  const onVisit = (suits: (visit: ModelVisit) => boolean, act) => (choices) => {
    const suitable = model.visits.filter(suits).toReversed();
    return suitable.length > 0 && act(suitable[choices.visit % suitable.length], choices);
  };
  const followLapsedHolds = () =>
    followHolds(
      model,
      world,
      model.visits.filter((visit) => model.hasLapsed(visit)),
    );

  async function complete(visit: ModelVisit, specialist) {
    await closeWithNote(specialist, visit);
    visit.status = 'completed';
  }

  return {
    async request({ patient: who, slot: which, billed }) {
      const [patient, slot] = [patients[who], slots[which]];
      const body = {
        slotId: slot?.id,
        specialty: 'dermatology',
        reason: REASON,
        agreementCode: billed ? world.code : null,
      };
      const reply = await ask(patient, slot ? 'POST /visits' : 'POST /drop-in/visits', { body });
      await followLapsedHolds();

      const own = model.visits.filter((visit) => visit.patient === patient && isUnfinished(visit));
      const [same, held] = [own.find((visit) => visit.slot === slot), own.find(isHold)];
      if (same) {
        expect(reply.id).toBe(same.id);
        if (same === held && billed)
          Object.assign(same, { billed, status: slot || model.onDuty ? 'scheduled' : 'cancelled' });
        return;
      }
      expect(reply.code).toBe(model.obstacleTo(patient, slot, held));
      if (reply.code) return;
      if (held) held.status = 'cancelled';
      model.add({ id: reply.id, patient, slot, billed, status: billed ? 'scheduled' : 'pending_payment' });
    },

    async staffBook({ patient: who, slot: which }) {
      const [patient, slot] = [patients[who], slots[which]];
      const body = { slotId: slot.id, kind: 'booked_by_staff' };
      const reply = await ask(coordinator, 'POST /patients/:id/visits', { params: patient, body });
      await followLapsedHolds();

      const same = model.visits.find(({ id }) => id === reply.id);
      if (same) return expect([same.patient, same.slot, isUnfinished(same)]).toEqual([patient, slot, true]);
      expect(reply.code).toBe(model.obstacleTo(patient, slot));
      if (!reply.code)
        model.add({ id: reply.id, patient, slot, billed: !!patient.agreementCode, status: 'scheduled' });
    },

    useCard: onVisit(owesByCard, async (visit, { outcome, returns }) => {
      const { pageUrl, code } = await ask(visit.patient, 'POST /visits/:id/checkout', checkoutRequest(visit));
      const reasons = {
        hold_expired: model.hasLapsed(visit),
        nothing_to_pay: await world.wasPaid(visit),
        payment_unavailable: !model.gatewayUp,
      };
      if (code) return expect(reasons[code], `a reason for ${code}`).toBe(true);
      if (outcome !== 'wait') await gateway[outcome](pageUrl);
      if (!returns) return;
      const { status } = await checkPayment(visit.patient, visit);
      if (outcome === 'pay') expect(status).not.toBe('pending_payment');
    }),

    payLate: onVisit(Boolean, async (visit) => {
      for (const { id } of await world.checkoutsOf(visit)) await gateway.payLate(id);
    }),

    repeatCallback: onVisit(Boolean, async (visit) => {
      for (const { id } of await world.checkoutsOf(visit)) {
        await clinic.nobody.call('POST /payments/callback', { body: { id } });
      }
    }),

    cancel: onVisit(isUnfinished, async (visit, { by, acceptLateFee }) => {
      const forClinic = by === 'clinic';
      const input = { params: visit, body: { forClinic, acceptLateFee } };
      const { code } = await ask(
        by === 'patient' ? visit.patient : coordinator,
        'POST /visits/:id/cancel',
        input,
      );
      const costs = !forClinic && model.costsToCancel(visit);
      expect(code).toBe(costs && !acceptLateFee ? 'late_fee_applies' : undefined);
      if (!code) visit.status = costs ? 'late_cancelled' : 'cancelled';
    }),

    markNoShow: onVisit(isUnfinished, async (visit) => {
      const { code } = await ask(coordinator, 'POST /visits/:id/no-show', { params: visit });
      expect(code).toBe(
        visit.status === 'scheduled' && model.isPastGrace(visit) ? undefined : 'not_a_no_show',
      );
      if (!code) visit.status = 'no_show';
    }),

    attend: onVisit(isUnfinished, async (visit, { called }) => {
      const { code } = await ask(visit.patient, 'POST /visits/:id/ready', { params: visit });
      expect(!code).toBe(!isHold(visit) && model.isOpenToJoin(visit));
      if (code) return;
      visit.status = 'ready';
      if (!called) return;
      const specialist = specialists.find(({ id }) => id === visit.slot.specialistId);
      await specialist.call('POST /visits/:id/call', { params: visit });
      await complete(visit, specialist);
    }),

    async takeNext() {
      const reply = await ask(specialists[0], 'POST /drop-in/take-next');
      const queued = model.visits.filter(isQueued);
      expect(!reply.code).toBe(queued.length > 0);
      if (!reply.code)
        await complete(
          queued.find(({ id }) => id === reply.id),
          specialists[0],
        );
    },

    async toggleDuty() {
      model.onDuty = !model.onDuty;
      await specialists[0].call('PUT /drop-in/duty', { body: { active: model.onDuty, refundWaiting: true } });
      for (const visit of model.visits.filter(isQueued)) visit.status = 'cancelled';
    },

    setFaults(faults) {
      model.gatewayUp = gateway.setFaults(faults).api === 'up';
    },

    settleRefunds: ({ status }) => gateway.settleRefunds(status),

    async pass({ ms, swept }) {
      model.nowMs += ms;
      clinic.clock.advance(ms);
      if (swept) await clinic.settle();
    },
  };
}
