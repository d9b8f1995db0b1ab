import type { Clinic } from '../clinic';
import { specialistOnDuty } from '../dropIn';
import { DAY_MS, MINUTE_MS, type ModelVisit } from './model';

/** Two at once, one that soon passes the cancellation deadline, and two far ahead. */
export const SLOTS_AHEAD_MS = [
  8 * MINUTE_MS,
  8 * MINUTE_MS,
  DAY_MS + 10 * MINUTE_MS,
  3 * DAY_MS,
  60 * DAY_MS,
];

const TABLES = [
  'email_log',
  'pending_emails',
  'tasks',
  'queue_entries',
  'charges',
  'payments',
  'visits',
  'slots',
  'agreements',
  'specialists',
];

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The real clinic that the model is compared with: emptied of earlier stories, and with new people. */
export async function createWorld(clinic: Clinic) {
  const { gateway } = clinic.standIns;
  const query = async (text, ...values) => (await clinic.db.$client.query(text, values)).rows;
  for (const table of TABLES) await query(`delete from ${table}`);
  gateway.setFaults({ api: 'up', callbacks: 1, refunds: 'succeeded' });

  /** The gateway's side of a visit. */
  async function checkoutsOf(visit: ModelVisit) {
    const ids = (await query('select id from payments where visit_id = $1', visit.id)).map(({ id }) => id);
    return gateway.books().filter(({ id }) => ids.includes(id));
  }

  const { code } = await clinic.agreement();
  const specialists = [await specialistOnDuty(clinic), await clinic.specialist()];
  return {
    clinic,
    gateway,
    query,
    code,
    specialists,
    patients: [await clinic.patient(), await clinic.patient(), await clinic.patient({ agreementCode: code })],
    coordinator: await clinic.coordinator(),
    slots: await Promise.all(
      SLOTS_AHEAD_MS.map((ms, index) => clinic.slot(specialists[index % 2], clinic.clock.in(ms))),
    ),
    checkoutsOf,
    wasPaid: async (visit: ModelVisit) => (await checkoutsOf(visit)).some(({ status }) => status === 'paid'),
  };
}
