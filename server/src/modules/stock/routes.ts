import type { Api } from '../../platform/http/api';
import { adjustStock } from './adjust';
import { countStock } from './count';
import { findBatch, listMoves } from './history';
import { listReorder } from './reorder';
import { summariseStock } from './summary';
import { undoBatch } from './undo';

export function mountStock(api: Api): void {
  const { db } = api.context;

  api.once('POST /stock-moves', ({ caller, body }, work) => adjustStock(work, caller.id, body));
  api.once(
    'POST /stock-counts',
    ({ caller, body, request }, work) => countStock(work, caller.id, body, request.arrivedAt),
    { compared: ({ body }) => body.lines, isDryRun: ({ body }) => body.dryRun === true },
  );
  api.once('POST /stock-batches/:id/undo', ({ caller, params }, work) =>
    undoBatch(work, caller.id, params.id),
  );

  api.route('GET /stock-moves', ({ caller, query }) => listMoves(db, caller.id, query));
  api.route('GET /stock-batches/:id', ({ caller, params }) => findBatch(db, caller.id, params.id));
  api.route('GET /vendor/stock-summary', ({ caller }) => summariseStock(db, caller.id));
  api.route('GET /vendor/reorder', ({ caller, query }) => listReorder(db, caller.id, query));
}
