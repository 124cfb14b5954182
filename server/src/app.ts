import { limits } from '@marketplace/contract';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { modules } from './modules';
import type { Context } from './platform/context';
import { Api } from './platform/http/api';
import { replyWithError } from './platform/http/error-replies';
import { registerPlugins } from './platform/http/plugins';
import { mountSystem } from './platform/http/system-routes';
import { serveWebApp } from './platform/http/web-app';

export interface AppOptions {
  /** The folder of the app's web export. */
  webRoot?: string;
  fastify?: FastifyServerOptions;
}

/** Builds the server without listening. The caller opens and closes the database. */
export async function buildApp(
  context: Context,
  { webRoot, fastify }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({ bodyLimit: limits.bodyBytes, frameworkErrors: replyWithError, ...fastify });
  app.setErrorHandler(replyWithError);
  // Two scopes, so that the page's files skip the API's limits and the API skips the page's headers.
  await app.register(async (scope) => {
    await registerPlugins(scope, context.settings);
    const api = new Api(scope, context);
    mountSystem(api);
    for (const mount of modules) await mount(api);
  });
  await app.register((scope) => serveWebApp(scope, webRoot));
  return app;
}
