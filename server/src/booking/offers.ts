import {
  addClinicDays,
  clinicInstant,
  UNFINISHED_STATUSES,
  type ClinicDay,
  type FreeSlot,
  type Specialty,
} from '@hemstund/contract';
import { and, asc, desc, eq, gte, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { oncePer, type Queries } from '../db/database';
import { isOneOf } from '../db/schema/columns';
import { specialists, users } from '../db/schema/people';
import { slots, visits } from '../db/schema/visits';
import { Refusal } from '../http/refusal';

const DAYS_LISTED = 7;
const NEAREST_OFFERED = 3;

const now = sql.placeholder('now');

/** A patient who steps back from paying still sees the time that they hold. */
const isOwnHold = sql`${slots.id} in (select ${visits.slotId} from ${visits}
  where ${visits.patientId} = ${sql.placeholder('userId')} and ${visits.status} = 'pending_payment') is true`;

/** A slot can be booked until it starts, and a lapsed hold does not count. */
const isOnOffer = sql<boolean>`(${slots.status} <> 'booked' and ${slots.start} > ${now}
  and (${slots.heldUntil} is null or ${slots.heldUntil} <= ${now} or ${isOwnHold}))`;

/** Naming the role lets PostgreSQL pass over the patients. */
const isActiveUser = and(
  eq(users.id, specialists.userId),
  isOneOf(users.role, ['specialist']),
  isNull(users.deactivatedAt),
);

const specialistFields = {
  id: specialists.userId,
  name: users.name,
  specialty: specialists.specialty,
  yearsExperience: specialists.yearsExperience,
};

/** The free slots of the outer query's specialist: a short walk along an index, however large the clinic. */
const freeSlots = (db: Queries, when?: SQL, order = asc) =>
  db
    .select({ id: slots.id, start: slots.start })
    .from(slots)
    .where(and(eq(slots.specialistId, specialists.userId), isOnOffer, when))
    .orderBy(order(slots.start));

const firstOfEachSpecialty = oncePer((db: Queries) => {
  const first = freeSlots(db).limit(1).as('first');
  return db
    .selectDistinctOn([specialists.specialty], {
      specialist: specialistFields,
      slot: { id: first.id, start: first.start },
    })
    .from(specialists)
    .innerJoin(users, isActiveUser)
    .leftJoinLateral(first, sql`true`)
    .orderBy(specialists.specialty, first.start, users.name)
    .prepare('first_of_each_specialty');
});

export async function listSpecialties({ db, clock }: Context, userId: string) {
  const rows = await firstOfEachSpecialty(db).execute({ userId, now: clock.now() });
  return rows.map(({ specialist, slot }) => ({
    specialty: specialist.specialty,
    firstFree: slot && { ...slot, specialist },
  }));
}

const specialistsOfSpecialty = oncePer((db: Queries) => {
  const first = freeSlots(db).limit(1).as('first');
  return db
    .select({ ...specialistFields, firstFree: { id: first.id, start: first.start } })
    .from(specialists)
    .innerJoin(users, isActiveUser)
    .leftJoinLateral(first, sql`true`)
    .where(eq(specialists.specialty, sql.placeholder('specialty')))
    .orderBy(first.start, users.name)
    .prepare('specialists_of_specialty');
});

export function listSpecialists({ db, clock }: Context, userId: string, specialty: Specialty) {
  return specialistsOfSpecialty(db).execute({ userId, specialty, now: clock.now() });
}

const weekOfSlots = oncePer((db: Queries) => {
  const [from, until] = [sql.placeholder('from'), sql.placeholder('until')];
  const week = freeSlots(db, and(gte(slots.start, from), lt(slots.start, until)));
  const later = freeSlots(db, gte(slots.start, until)).limit(1);
  return db
    .select({
      // One JSON value is read several times as fast as a row a slot.
      slots: sql<FreeSlot[]>`(
        select coalesce(json_agg(slot), '[]') from (
          select id, to_char(start at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as start from ${week} as week
        ) as slot)`,
      later: sql`(select start from ${later} as later)`.mapWith(slots.start),
    })
    .from(specialists)
    .innerJoin(users, isActiveUser)
    .where(eq(specialists.userId, sql.placeholder('id')))
    .prepare('week_of_slots');
});

export async function listWeek({ db, clock }: Context, userId: string, id: string, firstDay: ClinicDay) {
  const [week] = await weekOfSlots(db).execute({
    id,
    userId,
    now: clock.now(),
    from: clinicInstant(firstDay),
    until: clinicInstant(addClinicDays(firstDay, DAYS_LISTED)),
  });
  if (!week) throw new Refusal('not_found');
  return week;
}

const slotById = oncePer((db: Queries) =>
  db
    .select({
      id: slots.id,
      start: slots.start,
      specialist: specialistFields,
      // The patient's own hold or visit is not "gone to someone else": booking it again leads back to it.
      bookable: sql<boolean>`${isOnOffer} and ${users.deactivatedAt} is null or exists (
        select from ${visits} where ${visits.slotId} = ${slots.id}
          and ${visits.patientId} = ${sql.placeholder('userId')} and ${inArray(visits.status, UNFINISHED_STATUSES)})`,
    })
    .from(slots)
    .innerJoin(specialists, eq(specialists.userId, slots.specialistId))
    .innerJoin(users, eq(users.id, specialists.userId))
    .where(eq(slots.id, sql.placeholder('id')))
    .prepare('slot_by_id'),
);

const nearestOffers = oncePer((db: Queries) => {
  const wanted = sql.placeholder('wanted');
  const near = freeSlots(db, gte(slots.start, wanted))
    .limit(NEAREST_OFFERED)
    .unionAll(freeSlots(db, lt(slots.start, wanted), desc).limit(NEAREST_OFFERED))
    .as('near');
  return db
    .select({ id: near.id, start: near.start, specialist: specialistFields })
    .from(specialists)
    .innerJoin(users, isActiveUser)
    .crossJoinLateral(near)
    .where(eq(specialists.specialty, sql.placeholder('specialty')))
    .orderBy(sql`abs(date_part('epoch', ${near.start} - ${wanted}))`, near.start, users.name)
    .limit(NEAREST_OFFERED)
    .prepare('nearest_offers');
});

export async function readOffer({ db, clock }: Context, userId: string, id: string) {
  const now = clock.now();
  const [offer] = await slotById(db).execute({ id, userId, now });
  if (!offer) throw new Refusal('not_found');
  if (offer.bookable) return { ...offer, nearest: [] };

  const { specialty } = offer.specialist;
  return {
    ...offer,
    nearest: await nearestOffers(db).execute({ userId, specialty, wanted: offer.start, now }),
  };
}
