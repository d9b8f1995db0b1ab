import type { Context } from '../context';
import { transaction, type Transaction } from '../db/database';
import type { UserRow } from '../db/schema/people';
import type { VisitRow } from '../db/schema/visits';
import { assertAccess } from '../healthData';
import { lockVisit } from './moveVisit';
import { readVisitSummary, type Summary } from './summary';

export type VisitAction = (tx: Transaction, visit: VisitRow, now: Date) => Promise<unknown>;

/** Does something to a locked visit that the user may touch, and answers with the visit as it then is. */
export function actOnVisit(
  { db, clock }: Context,
  user: UserRow,
  id: string,
  action: VisitAction,
): Promise<Summary> {
  return transaction(db, async (tx) => {
    const visit = await lockVisit(tx, id);
    assertAccess(user, visit);
    await action(tx, visit, clock.now());
    return readVisitSummary(tx, id);
  });
}
