import path from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

// Not scripts as Expo names them (name-hash.js): a new build can have other text under that name.
const HASHED_FILE = /\.[0-9a-f]{32}[.@]|-[0-9a-f]{32}\.css/;

/** Serves the app's web export. A browser's unknown path is a screen, so it gets the page. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  app.setNotFoundHandler((request, reply) => {
    if (!root || request.method !== 'GET' || !request.headers.accept?.includes('text/html')) {
      throw notFound('address');
    }
    return reply.sendFile('index.html');
  });
  if (!root) return;

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const forever = HASHED_FILE.test(path.basename(file));
      response.setHeader('cache-control', forever ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
}
