import type { Area } from '../area';
import { requestVisit } from '../booking/requestVisit';
import { onlyRow } from '../db/database';
import { endUnattendedDuty, refundStranded, selectDuty, setDuty } from './duty';
import { listOpenSpecialties, listQueue, readQueuePlace } from './reading';
import { takeNext } from './takeNext';

export const dropInArea: Area = {
  routes(on, context) {
    on('GET /drop-in', () => listOpenSpecialties(context));
    on('POST /drop-in/visits', ({ user, body }) => requestVisit(context, user, body));
    on('GET /visits/:id/queue-place', ({ user, params }) => readQueuePlace(context, user, params.id));
    on('GET /drop-in/queue', ({ user }) => listQueue(context, user));
    on('GET /drop-in/duty', async ({ user }) => onlyRow(await selectDuty(context.db, user.id)));
    on('PUT /drop-in/duty', ({ user, body }) => setDuty(context, user.id, body));
    on('POST /drop-in/take-next', ({ user }) => takeNext(context, user.id));
  },
  async sweep(context) {
    await endUnattendedDuty(context);
    // Finishes the refunds of a server that died halfway through them.
    await refundStranded(context);
  },
};
