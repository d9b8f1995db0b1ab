import type { Area } from '../area';
import { checkAgreement } from './agreements';
import { bookForPatient } from './bookForPatient';
import { expireHolds } from './holds';
import { listSpecialists, listSpecialties, listWeek, readOffer } from './offers';
import { requestVisit } from './requestVisit';

export const bookingArea: Area = {
  routes(on, context) {
    on('GET /specialties', ({ user }) => listSpecialties(context, user.id));
    on('GET /specialties/:specialty/specialists', ({ user, params }) =>
      listSpecialists(context, user.id, params.specialty),
    );
    on('GET /specialists/:id/slots', ({ user, params, query }) =>
      listWeek(context, user.id, params.id, query.from),
    );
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
