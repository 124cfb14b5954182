import type { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { addProduct, editProduct } from './editor';
import { findOwnProduct, listCountSheet, listOwnProducts } from './own-products';
import { findProduct, searchProducts } from './product-search';
import { findStore, listCategories, listStores } from './stores';

export function mountCatalog(api: Api): void {
  const { context } = api;
  const { db } = context;

  api.route('GET /categories', ({ query }) => listCategories(db, query));
  api.route('GET /stores', ({ query }) => listStores(db, query));
  api.route('GET /stores/:id', ({ params }) => findStore(db, params.id));
  api.route('GET /products', ({ query }) => searchProducts(db, query));
  api.route('GET /products/:id', ({ params }) => findProduct(db, params.id));

  api.route('GET /vendor/products', ({ caller, query }) => listOwnProducts(db, caller.id, query));
  api.route('GET /vendor/count-sheet', ({ caller, query }) => listCountSheet(db, caller.id, query));
  api.route('GET /vendor/products/:id', ({ caller, params }) =>
    findOwnProduct(db, caller.id, params.id),
  );
  api.once('POST /vendor/products', ({ caller, body }, work) => addProduct(work, caller.id, body));
  api.route('PATCH /vendor/products/:id', ({ caller, params, body }) =>
    transact(context, (work) => editProduct(work, caller.id, params.id, body)),
  );
  api.route('DELETE /vendor/products/:id', ({ caller, params }) =>
    transact(context, (work) => editProduct(work, caller.id, params.id, { archived: true })),
  );
}
