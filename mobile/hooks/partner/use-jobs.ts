import type { Delivery } from '@marketplace/contract';

import { type ApiList, useApiList } from '../use-api-query';

export function useAssignedJobs(): ApiList<Delivery> {
  return useApiList('GET /deliveries', { query: { status: 'assigned' } });
}

/** A partner has one at most. */
export function useActiveJobs(): ApiList<Delivery> {
  return useApiList('GET /deliveries', { query: { status: 'active' } });
}
