import type { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { addAddress, changeAddress, deleteAddress, listAddresses } from './address-book';

export { addAddress };

export function mountAddresses(api: Api): void {
  const { context } = api;
  api.route('GET /addresses', ({ caller, query }) => listAddresses(context.db, caller.id, query));
  api.route('POST /addresses', ({ caller, body }) =>
    transact(context, ({ db }) => addAddress(db, caller.id, body)),
  );
  api.route('PATCH /addresses/:id', ({ caller, params, body }) =>
    transact(context, ({ db }) => changeAddress(db, caller.id, params.id, body)),
  );
  api.route('DELETE /addresses/:id', async ({ caller, params }) => {
    await transact(context, ({ db }) => deleteAddress(db, caller.id, params.id));
    return { ok: true };
  });
}
