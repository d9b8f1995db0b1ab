import { graceEndsAt, isCancelled, JOIN_OPENS_MINUTES, SLOT_MINUTES } from '@hemstund/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { and, eq, gt, lt, or } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../../server/src/db/database';
import { slots, visits } from '../../server/src/db/schema/visits';
import { isUnfinished } from '../../server/src/visits/conditions';
import { cancelVisit, createVisit } from '../../server/src/visits/moveVisit';
import { SAMPLE_AGREEMENT } from './people';

const SAMPLE_VISIT = {
  kind: 'booked_by_patient',
  specialty: 'dermatology',
  status: 'scheduled',
  reason: 'A dry, itchy patch on my elbow that has not healed in a month.',
  agreementCode: SAMPLE_AGREEMENT.code,
} as const;

interface Pair {
  patientId: string;
  specialistId: string;
}

/** Leaves the pair a visit that can be joined now. The last start's is kept if it is fresh, or else cancelled. */
export async function ensureJoinableVisit(tx: Transaction, pair: Pair, now: Date): Promise<void> {
  const [last] = await tx
    .select()
    .from(visits)
    .where(and(eq(visits.reason, SAMPLE_VISIT.reason), isUnfinished))
    .for('no key update');
  if (last?.scheduledAt && now < graceEndsAt(last.scheduledAt)) return;
  if (last) await cancelVisit(tx, last, 'clinic', now);

  const start = roundToNearestMinutes(addMinutes(now, JOIN_OPENS_MINUTES), {
    nearestTo: 5,
    roundingMethod: 'floor',
  });
  await createVisit(tx, { ...SAMPLE_VISIT, ...pair, ...(await clearTimeFor(tx, pair, start)) }, now);
}

async function clearTimeFor(tx: Transaction, { patientId, specialistId }: Pair, start: Date) {
  const end = addMinutes(start, SLOT_MINUTES);
  // Everyone's, or "First available" would offer the patient a time that clashes with this visit.
  await tx.delete(slots).where(and(eq(slots.status, 'free'), lt(slots.start, end), gt(slots.end, start)));

  const isTheirs = or(eq(visits.patientId, patientId), eq(visits.specialistId, specialistId));
  const others = await tx
    .select({ status: visits.status })
    .from(visits)
    .where(and(isTheirs, lt(visits.scheduledAt, end), gt(visits.endsAt, start)));
  // A visit of no length overlaps nothing, so one just closed or booked for that time can stay.
  if (others.some(({ status }) => !isCancelled(status))) return { scheduledAt: start, endsAt: start };

  const slot = onlyRow(await tx.insert(slots).values({ specialistId, start, end }).returning());
  return { slotId: slot.id, scheduledAt: start, endsAt: end };
}
