import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import { serializerFor } from './serializer';

declare module 'fastify' {
  interface FastifyRequest {
    /** `performance.now()` when the headers came, before a slow upload or a wait for the database. */
    arrivedAt: number;
  }
}

export const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Many clients label every request as JSON, including those with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parse(request, text, done)),
  );
}

export async function registerPlugins(app: FastifyInstance, settings: Settings): Promise<void> {
  app.decorateRequest('caller', null);
  app.decorateRequest('arrivedAt', 0);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerFor);
  acceptEmptyJson(app);
  app.addHook('onRequest', (request, reply, done) => {
    request.arrivedAt = performance.now();
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });

  // Expo's development server runs the web app on a port of its own.
  if (settings.demo) {
    const methods = ['GET', 'POST', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: LOOPBACK_ORIGIN, methods, maxAge: 600 });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    // Replies are mostly ids, which the default level takes twice as long to shrink by 3% more.
    zlibOptions: { level: 1, chunkSize: 64 * 1024 },
    globalDecompression: false,
  });
  const noHeaders = {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  };
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: 60_000,
    hook: 'preParsing',
    addHeadersOnExceeding: noHeaders,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('too_many_requests', 'Too many requests. Wait a moment and try again', {
        retryAfter: Math.ceil(ttl / 1000),
      }),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Marketplace API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}
