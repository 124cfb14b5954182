import type { Category } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';

import { useApiQuery } from '../use-api-query';

const FRESH_FOR_MS = 5 * 60 * 1000;

/** Empty until they have loaded. */
export function useCategories(): Category[] {
  const input = { query: { limit: limits.maxPageSize } };
  return useApiQuery('GET /categories', input, { staleTime: FRESH_FOR_MS }).data?.items ?? [];
}
