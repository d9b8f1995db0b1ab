import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@hemstund/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { findSession, type Session } from '../sessions/sessions';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

const REQUESTS_PER_PERSON_MINUTE = 1200;
/** Counts only those who are not signed in, since a whole clinic may share one address. */
const REQUESTS_PER_ADDRESS_MINUTE = 6000;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** What every request passes through: security headers, the origin allow-list, its session, and the rate limit. */
export async function protect(app: FastifyInstance, context: Context): Promise<void> {
  const { allowedOrigins, crashReportOrigin } = context.settings;

  await app.register(helmet, {
    // With this header the web app loses sight of its payment window.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...(crashReportOrigin ? [crashReportOrigin] : [])],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });

  await app.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });

  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now().getTime());
    const token = request.headers.authorization?.replace(/^bearer /i, '');
    if (token) request.session = await findSession(context, token);
  });

  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: ({ session, ip }) => session?.user.id ?? ip,
    max: ({ session }) => (session ? REQUESTS_PER_PERSON_MINUTE : REQUESTS_PER_ADDRESS_MINUTE),
    errorResponseBuilder: () => new Refusal('too_many_requests'),
  });
}
