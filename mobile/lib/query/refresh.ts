import type { Topic } from '@marketplace/contract';
import type { Query } from '@tanstack/react-query';

import { type ActionKey, queryClient, queryKeyOf, type ReadKey } from './client';

export type Subject = Topic | 'addresses';

const READS: Record<Subject, RegExp> = {
  account: /^GET \/(me|config|vendor\/store|partner\/profile)$/,
  addresses: /^GET \/addresses/,
  orders: /^GET \/(orders|vendor\/dashboard)/,
  stock: /^GET \/(products|stock-|vendor\/(products|stock-summary|reorder|dashboard))/,
  deliveries: /^GET \/deliveries/,
  settlements: /^GET \/(settlements|earnings)/,
};

const WRITES: [RegExp, Subject[]][] = [
  [/ \/(me|me\/password|deletion-requests|vendor\/store|partner\/profile)$/, ['account']],
  [/ \/addresses/, ['addresses']],
  [/ \/orders/, ['orders', 'stock']],
  [/ \/(vendor\/products|stock-|imports\/:id\/apply)/, ['stock']],
  [/ \/deliveries\/:id\/status/, ['deliveries', 'settlements']],
];

/** Actions whose reply is the record that a read would fetch, so it can show at once. */
const REPLY_IS: Partial<Record<ActionKey, ReadKey>> = {
  'PATCH /me': 'GET /me',
  'POST /deletion-requests': 'GET /me',
  'PATCH /vendor/store': 'GET /vendor/store',
  'PATCH /partner/profile': 'GET /partner/profile',
  'PATCH /vendor/products/:id': 'GET /vendor/products/:id',
  'DELETE /vendor/products/:id': 'GET /vendor/products/:id',
  'POST /orders/:id/status': 'GET /orders/:id',
  'POST /orders/:id/pay': 'GET /orders/:id',
  'POST /orders/:id/stock-follow-up': 'GET /orders/:id',
  'POST /deliveries/:id/status': 'GET /deliveries/:id',
};

const running = new Set<Subject>();
const askedAgain = new Set<Subject>();

async function refetch(subject: Subject): Promise<void> {
  const predicate = (query: Query): boolean => READS[subject].test(String(query.queryKey[0]));
  running.add(subject);
  do {
    askedAgain.delete(subject);
    // A first load is not restarted by invalidation, and may have been read before the change.
    const firstLoads = queryClient.isFetching({
      type: 'active',
      predicate: (query) => predicate(query) && query.state.data === undefined,
    });
    await queryClient.invalidateQueries({ predicate });
    if (firstLoads > 0) {
      await queryClient.invalidateQueries({
        predicate: (query) => predicate(query) && query.state.status === 'success',
      });
    }
  } while (askedAgain.has(subject));
  running.delete(subject);
}

/** Fetches again what is on screen. A burst of calls costs one fetch now and one after it. */
export function refresh(...subjects: Subject[]): void {
  for (const subject of subjects) {
    if (running.has(subject)) askedAgain.add(subject);
    else void refetch(subject);
  }
}

export function refreshEverything(): void {
  refresh(...(Object.keys(READS) as Subject[]));
}

export function refreshAfter(action: ActionKey): void {
  refresh(...(WRITES.find(([pattern]) => pattern.test(action))?.[1] ?? []));
}

export function showReply(action: ActionKey, params: unknown, reply: unknown): void {
  const read = REPLY_IS[action];
  if (read) queryClient.setQueryData(queryKeyOf(read, { params }), reply);
}
