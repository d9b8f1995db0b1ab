import type { Area } from '../area';
import { checkAgreement } from './agreements';
import { bookForPatient } from './bookForPatient';
import { expireHolds } from './holds';
import { listSpecialists, listSpecialties, listWeek, readOffer } from './offers';
import { requestVisit } from './requestVisit';

export const bookingArea: Area = {
  routes(on, context) {
    on('GET /specialties', () => listSpecialties(context));
    on('GET /specialties/:specialty/specialists', ({ params }) => listSpecialists(context, params.specialty));
    on('GET /specialists/:id/slots', ({ params, query }) => listWeek(context, params.id, query.from));
    on('GET /slots/:id', ({ user, params }) => readOffer(context, user.id, params.id));

    on('POST /agreements/check', async ({ user, body }) => {
      const { partner } = await checkAgreement(context, user.id, body.code);
      return { partner };
    });
    on('POST /visits', ({ user, body }) => requestVisit(context, user, body));
    on('POST /patients/:id/visits', ({ params, body }) => bookForPatient(context, params.id, body));
  },
  sweep: expireHolds,
};
