import type { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { Refusal } from '../../platform/errors';
import { changeDeliveryStatus } from './moves';
import { recordPosition } from './positions';
import { findDelivery, listDeliveries } from './queries';

export { changeDeliveryStatus, failOrder } from './moves';
export { recordPosition } from './positions';

export function mountDeliveries(api: Api): void {
  const { context } = api;

  api.route('GET /deliveries', ({ caller, query }) => listDeliveries(context.db, caller.id, query));
  api.route('GET /deliveries/:id', ({ caller, params }) =>
    findDelivery(context.db, caller.id, params.id),
  );
  api.route('POST /deliveries/:id/status', async ({ caller, params, body }) => {
    const outcome = await transact(context, async (work) => {
      const refusal = await changeDeliveryStatus(work, caller.id, params.id, body);
      return refusal ?? findDelivery(work.db, caller.id, params.id);
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  });
  api.route('POST /deliveries/:id/location', async ({ caller, params, body }) => {
    await recordPosition(context, caller.id, { ...body, orderId: params.id });
    return { ok: true };
  });
}
