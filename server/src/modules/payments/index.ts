import type { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { findOrder } from '../orders';
import { expireUnpaidOrders } from './expiry';
import { payOrder } from './paying';

export { payOrder } from './paying';

export function mountPayments(api: Api): void {
  api.route('POST /orders/:id/pay', ({ caller, params, body }) =>
    transact(api.context, async (work) => {
      await payOrder(work, caller.id, params.id, body);
      return findOrder(work.db, caller, params.id);
    }),
  );
  api.every(1, 'expire unpaid orders', () => expireUnpaidOrders(api.context));
}
