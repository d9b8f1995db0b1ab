import { expect, test } from 'vitest';
import { UNFINISHED_STATUSES, VISIT_STATUSES } from '../vocabulary';
import { chargeReasonFor } from './money';
import { canMove, isFinished } from './status';

test('every unfinished visit can be cancelled, so none is ever stuck', () => {
  expect(VISIT_STATUSES.filter((status) => !isFinished(status))).toEqual(UNFINISHED_STATUSES);
  expect(VISIT_STATUSES.filter((status) => canMove(status, 'cancelled'))).toEqual(UNFINISHED_STATUSES);
});

test('a hold can never turn into a fee', () => {
  expect(VISIT_STATUSES.filter((status) => canMove('pending_payment', status))).toEqual([
    'scheduled',
    'cancelled',
  ]);
});

test('only a cancelled visit costs nothing', () => {
  expect(VISIT_STATUSES.filter((status) => !chargeReasonFor(status))).toEqual(['cancelled']);
});
