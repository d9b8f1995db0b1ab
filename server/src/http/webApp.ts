import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app, from files that the build has already compressed. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const screens of ['/app', '/app/*']) {
    app.get(screens, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
}
