import type { Clinic } from '../clinic';
import { DAY_MS, MINUTE_MS, Model, type ModelVisit } from './model';

/** Two at once, one that soon passes the cancellation deadline, and two far ahead. */
export const SLOTS_AHEAD_MS = [
  8 * MINUTE_MS,
  8 * MINUTE_MS,
  DAY_MS + 10 * MINUTE_MS,
  3 * DAY_MS,
  60 * DAY_MS,
];

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The real clinic that the model is compared with. */
export async function createWorld(clinic: Clinic) {
  const { code } = await clinic.agreement();
  const { gateway } = clinic.standIns;
  const query = async (text, ...values) => (await clinic.db.$client.query(text, values)).rows;

  const world = {
    clinic,
    gateway,
    query,
    code,
    patients: [await clinic.patient(), await clinic.patient(), await clinic.patient({ agreementCode: code })],
    specialists: [await clinic.specialist(), await clinic.specialist()],
    coordinator: await clinic.coordinator(),
    slots: [],

    /** The gateway's side of a visit. */
    async checkoutsOf(visit: ModelVisit) {
      const ids = (await query('select id from payments where visit_id = $1', visit.id)).map(({ id }) => id);
      return gateway.books().filter(({ id }) => ids.includes(id));
    },
    wasPaid: async (visit: ModelVisit) =>
      (await world.checkoutsOf(visit)).some(({ status }) => status === 'paid'),

    /** Empties the clinic of all but its people, and answers with the model of that. */
    async reset() {
      const tables = [
        'email_log',
        'pending_emails',
        'tasks',
        'queue_entries',
        'charges',
        'payments',
        'visits',
        'slots',
      ];
      for (const table of tables) await query(`delete from ${table}`);
      gateway.setFaults({ api: 'up', callbacks: 1, refunds: 'succeeded' });
      await world.specialists[0].call('PUT /drop-in/duty', { body: { active: true } });
      world.slots = await Promise.all(
        SLOTS_AHEAD_MS.map((ms, index) => clinic.slot(world.specialists[index % 2], clinic.clock.in(ms))),
      );
      return new Model(clinic.clock.now().getTime());
    },
  };
  return world;
}
