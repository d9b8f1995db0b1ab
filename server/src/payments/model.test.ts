import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { checkAlways, checkOnceHealed } from '../../../test/support/moneyModel/checks';
import { DAY_MS, MINUTE_MS, Model } from '../../../test/support/moneyModel/model';
import { stepsOf } from '../../../test/support/moneyModel/steps';
import { createWorld, SLOTS_AHEAD_MS } from '../../../test/support/moneyModel/world';
import { keptOre, PRICE_ORE } from '../../../test/support/visits';

const SEED = Number(process.env.MODEL_SEED ?? 350);
const RUNS = Number(process.env.MODEL_RUNS ?? 25);
/** Long enough to shrink a failure. */
const TIMEOUT_MS = RUNS * 20_000;

const oneOf = fc.constantFrom;
const [patient, slot, visit] = [fc.nat(2), fc.nat(SLOTS_AHEAD_MS.length - 1), oneOf(0, 0, 0, 1, 1, 2, 3)];
const mostly = (value: boolean) => oneOf(value, value, value, !value);
const step = (weight: number, name: string, choices = {}) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.record(choices, { noNullPrototype: true })),
});

const anyStep = fc.oneof(
  step(8, 'request', { patient, slot: fc.option(slot, { freq: 3, nil: 'drop-in' }), billed: mostly(false) }),
  step(3, 'staffBook', { patient, slot }),
  step(10, 'useCard', {
    visit,
    outcome: oneOf('pay', 'pay', 'decline', 'cancel', 'wait'),
    returns: fc.boolean(),
  }),
  step(3, 'payLate', { visit }),
  step(1, 'repeatCallback', { visit }),
  step(3, 'cancel', { visit, by: oneOf('patient', 'coordinator', 'clinic'), acceptLateFee: mostly(true) }),
  step(3, 'markNoShow', { visit }),
  step(2, 'attend', { visit, called: fc.boolean() }),
  step(1, 'takeNext'),
  step(1, 'toggleDuty'),
  step(3, 'setFaults', {
    api: oneOf('up', 'up', 'up', 'down', 'losesReplies'),
    callbacks: fc.nat(2),
    refunds: oneOf('succeeded', 'pending', 'failed'),
  }),
  step(1, 'settleRefunds', { status: oneOf('succeeded', 'failed') }),
  step(7, 'pass', {
    ms: oneOf(0, MINUTE_MS, 10 * MINUTE_MS - 1, 10 * MINUTE_MS, 23 * MINUTE_MS, DAY_MS),
    swept: mostly(true),
  }),
);

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

test(
  'in any order of events a slot has one visit, and a visit costs nothing or its price, once',
  { timeout: TIMEOUT_MS },
  async ({ clinic }) => {
    const endings = new Set<string>();

    const property = fc.asyncProperty(fc.array(anyStep, { maxLength: 70, size: 'max' }), async (story) => {
      const keptBefore = sum(keptOre(clinic));
      const world = await createWorld(clinic);
      const model = new Model(clinic.clock.now().getTime());
      const steps = stepsOf(model, world);
      for (const [name, choices] of story) {
        await steps[name](choices);
        await checkAlways(model, world);
      }

      const visits = await checkOnceHealed(model, world);
      const paid = visits.filter(({ charge }) => charge?.status === 'paid');
      expect(sum(keptOre(clinic)) - keptBefore).toBe(paid.length * PRICE_ORE);
      for (const { cancelCause, status, refund } of visits) {
        endings.add(refund ? `${cancelCause ?? 'paid twice'} refunded` : status);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: RUNS, unbiased: true });

    // The stories prove little unless they reach the hard cases.
    const refunded = ['hold_expired', 'hold_released', 'patient', 'clinic', 'drop_in_closed', 'paid twice'];
    expect([...endings]).toEqual(
      expect.arrayContaining([
        'completed',
        'no_show',
        'late_cancelled',
        ...refunded.map((why) => `${why} refunded`),
      ]),
    );
  },
);
