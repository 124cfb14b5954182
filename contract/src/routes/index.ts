import type * as z from 'zod';
import { accountRoutes, addressRoutes } from './accounts';
import { catalogRoutes } from './catalog';
import { importRoutes } from './imports';
import { deliveryRoutes, orderRoutes, settlementRoutes } from './orders';
import { stockRoutes } from './stock';
import { systemRoutes } from './system';

export type { RouteDefinition } from './definition';

/** The whole API. The server mounts handlers on it, and the app takes its types from it. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...catalogRoutes,
  ...stockRoutes,
  ...importRoutes,
  ...orderRoutes,
  ...deliveryRoutes,
  ...settlementRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type Part = 'params' | 'query' | 'body';

/** What a caller sends: those of params, query and body that the route has. */
export type RouteInput<Key extends RouteKey> = {
  [Name in Extract<keyof Routes[Key], Part>]: z.input<Routes[Key][Name]>;
};

/** The same after validation, as a handler gets it. */
export type RouteRequest<Key extends RouteKey> = {
  [Name in Extract<keyof Routes[Key], Part>]: z.output<Routes[Key][Name]>;
};

export type RouteReply<Key extends RouteKey> = Routes[Key] extends { reply: infer Reply }
  ? z.output<Reply>
  : unknown;
