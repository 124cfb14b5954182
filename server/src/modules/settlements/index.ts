import type { Api } from '../../platform/http/api';
import { findEarnings, findSettlement, listSettlements } from './queries';

export { settleOrder } from './accrual';
export { earnedSince } from './queries';

export function mountSettlements(api: Api): void {
  const { db } = api.context;
  api.route('GET /settlements', ({ caller, query }) => listSettlements(db, caller.id, query));
  api.route('GET /settlements/:id', ({ caller, params }) =>
    findSettlement(db, caller.id, params.id),
  );
  api.route('GET /earnings', ({ caller }) => findEarnings(api.context, caller.id));
}
