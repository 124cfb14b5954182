import type { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { answerStockFollowUp, changeOrderStatus } from './actions';
import { placeOrders } from './checkout';
import { findDashboard, findOrder, listOrders } from './queries';

export { changeOrderStatus, setPartner } from './actions';
export { announceChange, announceNewOrder } from './announcements';
export { placeOrders } from './checkout';
export { moveOrder, spoken } from './moves';
export { findOrder, mayFollowOrder } from './queries';
export { type LockedOrder, lockOrder } from './records';

export function mountOrders(api: Api): void {
  const { context } = api;

  api.once('POST /orders', async ({ caller, body }, work) => ({
    orders: await placeOrders(work, caller, body),
  }));
  api.route('GET /orders', ({ caller, query }) => listOrders(context.db, caller, query));
  api.route('GET /orders/:id', ({ caller, params }) => findOrder(context.db, caller, params.id));
  api.route('POST /orders/:id/status', ({ caller, params, body }) =>
    transact(context, async (work) => {
      await changeOrderStatus(work, caller, params.id, body);
      return findOrder(work.db, caller, params.id);
    }),
  );
  api.route('POST /orders/:id/stock-follow-up', ({ caller, params, body }) =>
    transact(context, async (work) => {
      await answerStockFollowUp(work, caller, params.id, body.productIds);
      return findOrder(work.db, caller, params.id);
    }),
  );
  api.route('GET /vendor/dashboard', ({ caller }) => findDashboard(context, caller));
}
