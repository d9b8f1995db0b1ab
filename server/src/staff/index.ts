import { eq } from 'drizzle-orm';
import type { Area } from '../area';
import { users } from '../db/schema/people';
import { addSlots, listOwnSlots, removeSlot } from './availability';
import { findPatient } from './patients';
import { listMyDay, listSchedule } from './schedule';
import { closeTask, listOpenTasks, readTask } from './tasks';

export const staffArea: Area = {
  routes(on, context) {
    on('GET /my-day', ({ user, query }) => listMyDay(context, user, query.day));
    on('GET /availability', ({ user, query }) => listOwnSlots(context, user.id, query.day));
    on('POST /availability', ({ user, body }) => addSlots(context, user.id, body));
    on('DELETE /availability/:id', ({ user, params }) => removeSlot(context, user.id, params.id));

    on('GET /schedule', ({ query }) => listSchedule(context, query));
    on('POST /patients/search', async ({ body }) => ({
      patient: await findPatient(context, eq(users.personalNumber, body.personalNumber)),
    }));
    on('GET /tasks', ({ query }) => listOpenTasks(context, query.cursor));
    on('GET /tasks/:id', ({ params }) => readTask(context, params.id));
    on('POST /tasks/:id/done', ({ params }) => closeTask(context, params.id));
  },
};
