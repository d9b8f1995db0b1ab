import { eq } from 'drizzle-orm';
import type { Area } from '../area';
import { signInAttempts } from '../db/schema/signIn';
import { Refusal } from '../http/refusal';
import { findAttempt } from './attempts';
import { collect } from './collect';
import { cancelSignIn, sweepAttempts } from './ending';
import { profileRoutes } from './profile';
import { qrDataOf } from './qr';
import { signInResult } from './result';
import { startSignIn } from './start';

const KEY = 'x-sign-in-key';
const STARTS_PER_ADDRESS_MINUTE = 300;

export const authArea: Area = {
  routes(on, context) {
    on(
      'POST /auth/eid/start',
      ({ headers, body, ip }) => startSignIn(context, headers[KEY], { ...body, endUserIp: ip }),
      { config: { rateLimit: { max: STARTS_PER_ADDRESS_MINUTE } } },
    );
    on('GET /auth/eid/qr', async ({ headers }) => {
      const attempt = await findAttempt(context.db, headers[KEY]);
      if (!attempt?.order) throw new Refusal('not_found');
      return { qrData: qrDataOf(attempt.order, context.clock.now()) };
    });
    on('GET /auth/eid/result', ({ headers }) => signInResult(context, headers[KEY]));
    on('POST /auth/eid/cancel', ({ headers }) => cancelSignIn(context, headers[KEY]));
    profileRoutes(on, context);
  },
  jobs: { endSignIn: (context, id) => collect(context, eq(signInAttempts.id, id)) },
  sweep: sweepAttempts,
};
