import {
  errorReply,
  type RouteDefinition,
  type RouteKey,
  type RouteReply,
  type RouteRequest,
  type Routes,
  routes,
} from '@marketplace/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { runOnce } from '../retry-keys';
import { schedule } from '../scheduler';
import type { Caller } from '../sessions';
import { transact, type Work } from '../work';
import { guard } from './guard';

export type Call<Key extends RouteKey> = RouteRequest<Key> & {
  caller: Routes[Key]['access'] extends 'public' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

type KeyedRoute = {
  [Key in RouteKey]: Routes[Key] extends { retryKey: true } ? Key : never;
}[RouteKey];

type Extras = Pick<RouteOptions, 'bodyLimit' | 'config'>;

interface RetryRules<Key extends RouteKey> {
  /** The part of the body that a retry must repeat. All of it by default. */
  compared?: (call: Call<Key>) => unknown;
  /** A dry run does not use up its key. */
  isDryRun?: (call: Call<Key>) => boolean;
}

const KEY_HEADER = 'idempotency-key';
const KEY_MESSAGE = 'Send an Idempotency-Key header of 1 to 200 plain characters';
const keyHeader = z.looseObject({
  [KEY_HEADER]: z.string(KEY_MESSAGE).regex(/^[ -~]{1,200}$/, KEY_MESSAGE),
});

/** Mounts handlers on the contract's routes, which decide access, validation and reply fields. */
export class Api {
  constructor(
    readonly app: FastifyInstance,
    readonly context: Context,
  ) {}

  route<Key extends Exclude<RouteKey, KeyedRoute>>(
    key: Key,
    handle: (call: Call<Key>) => Promise<RouteReply<Key>>,
    extras: Extras = {},
  ): void {
    this.mount(key, handle, extras);
  }

  /** For a route with an Idempotency-Key. The handler gets the transaction that saves the key. */
  once<Key extends KeyedRoute>(
    key: Key,
    handle: (call: Call<Key>, work: Work) => Promise<RouteReply<Key>>,
    { compared, isDryRun }: RetryRules<Key> = {},
  ): void {
    this.mount(key, async (call) => {
      if (isDryRun?.(call)) return transact(this.context, (work) => handle(call, work));
      const { request, reply, caller } = call;
      const attempt = {
        userId: (caller as Caller).id,
        key: request.headers[KEY_HEADER] as string,
        request: [key, request.params, compared ? compared(call) : (request.body ?? {})],
      };
      const json = await runOnce(
        this.context,
        attempt,
        async (work) => reply.serialize(await handle(call, work)) as string,
      );
      reply.type('application/json; charset=utf-8');
      return json;
    });
  }

  every(seconds: number, name: string, job: () => Promise<unknown>): void {
    schedule(this.app, name, seconds, job);
  }

  private mount<Key extends RouteKey>(
    key: Key,
    handle: (call: Call<Key>) => Promise<unknown>,
    extras: Extras = {},
  ): void {
    const route: RouteDefinition = routes[key];
    const [method, url] = key.split(' ') as [string, string];
    this.app.route({
      ...extras,
      method,
      url,
      onRequest: guard(this.context.db, route),
      schema: {
        summary: route.summary,
        security: route.access === 'public' ? [] : [{ bearer: [] }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        ...(route.retryKey && { headers: keyHeader }),
        ...(route.consumes && { consumes: [route.consumes] }),
        ...(route.produces && { produces: [route.produces] }),
        response: { ...(route.reply && { 200: route.reply }), default: errorReply },
      },
      handler: (request, reply) => {
        const { params, query, body, caller } = request;
        return handle({ params, query, body, caller, request, reply } as unknown as Call<Key>);
      },
    });
  }
}
