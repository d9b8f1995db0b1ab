import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { areas } from './areas';
import type { Context, Dependencies } from './context';
import { replyWithError } from './http/errors';
import { protect } from './http/protection';
import { Refusal } from './http/refusal';
import { createRouter } from './http/router';
import { serveWebApp } from './http/webApp';
import { logSerializers } from './logging';
import { serveRealtime } from './realtime';

const MAX_BODY_BYTES = 128 * 1024;

/** Builds the server from what it is handed. Production, development and the tests all call this. */
export async function buildServer(dependencies: Dependencies) {
  const { db, settings } = dependencies;
  const app = Fastify({
    logger: { ...settings.log, serializers: logSerializers },
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: replyWithError,
  });
  const context: Context = { ...dependencies, log: app.log };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(new Refusal('not_found'), request, reply));
  await protect(app, context);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hemstund', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const realtime = await serveRealtime(app, context);
  if (settings.webRoot) await serveWebApp(app, settings.webRoot);

  const on = createRouter(app);
  for (const area of areas) area.routes?.(on, context);

  on('GET /clinic', () => settings.clinic);
  on('GET /openapi.json', () => app.swagger());
  on('GET /health', () => ({ ok: true }) as const, { logLevel: 'warn' });
  on('GET /ready', checkReadiness, { logLevel: 'warn' });

  async function checkReadiness() {
    const answer = await db.$client.query('select').catch(() => null);
    if (!answer || !realtime.isListening()) throw new Refusal('not_ready');
    return { ok: true } as const;
  }

  return { app, context };
}
