import type { Area } from '../area';
import { Refusal } from '../http/refusal';
import { cancelForClinic, cancelForPatient, closeWith, recordNoShow, reportReady } from './actions';
import { actOnVisit } from './actOnVisit';
import { listVisits, readRecord, readVisit } from './reading';

export const visitsArea: Area = {
  routes(on, context) {
    on('GET /visits', ({ user, query }) => listVisits(context, user, query));
    on('GET /visits/:id', ({ user, params }) => readVisit(context, user, params.id));
    on('GET /visits/:id/record', ({ user, params }) => readRecord(context, user, params.id));

    on('POST /visits/:id/cancel', ({ user, params, body }) => {
      if (body.forClinic && user.role !== 'coordinator') throw new Refusal('forbidden');
      const cancel = body.forClinic ? cancelForClinic : cancelForPatient(body.acceptLateFee);
      return actOnVisit(context, user, params.id, cancel);
    });
    on('POST /visits/:id/ready', ({ user, params }) => actOnVisit(context, user, params.id, reportReady));
    on('POST /visits/:id/no-show', ({ user, params }) => actOnVisit(context, user, params.id, recordNoShow));
    on('POST /visits/:id/close', ({ user, params, body }) =>
      actOnVisit(context, user, params.id, closeWith(body)),
    );
  },
};
