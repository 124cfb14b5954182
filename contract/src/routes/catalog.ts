import { idParams, pageOf, pageQuery } from '../fields';
import { roles } from '../schemas/accounts';
import { category, product, productQuery, store, storeQuery } from '../schemas/catalog';
import {
  countSheetLine,
  countSheetQuery,
  newProduct,
  productChanges,
  vendorProduct,
  vendorProductQuery,
} from '../schemas/vendor-products';
import type { RouteTable } from './definition';

export const catalogRoutes = {
  'GET /categories': {
    summary: 'Categories, in display order',
    access: 'public',
    query: pageQuery,
    reply: pageOf(category),
  },
  'GET /stores': {
    summary: 'Approved stores, open ones first',
    access: roles,
    query: storeQuery,
    reply: pageOf(store),
  },
  'GET /stores/:id': { summary: 'One store', access: roles, params: idParams, reply: store },
  'GET /products': {
    summary: 'Browse or search products, newest first',
    access: roles,
    query: productQuery,
    reply: pageOf(product),
  },
  'GET /products/:id': { summary: 'One product', access: roles, params: idParams, reply: product },
  'POST /vendor/products': {
    summary: 'Add a product with its opening stock',
    access: ['vendor'],
    retryKey: true,
    body: newProduct,
    reply: vendorProduct,
  },
  'GET /vendor/products': {
    summary: "The store's products, by name",
    access: ['vendor'],
    query: vendorProductQuery,
    reply: pageOf(vendorProduct),
  },
  'GET /vendor/products/:id': {
    summary: "One of the store's products",
    access: ['vendor'],
    params: idParams,
    reply: vendorProduct,
  },
  'PATCH /vendor/products/:id': {
    summary: 'Change a product or bring it back; never changes stock',
    access: ['vendor'],
    params: idParams,
    body: productChanges,
    reply: vendorProduct,
  },
  'DELETE /vendor/products/:id': {
    summary: 'Archive a product',
    access: ['vendor'],
    params: idParams,
    reply: vendorProduct,
  },
  'GET /vendor/count-sheet': {
    summary: 'Names and codes in large pages, for counting offline',
    access: ['vendor'],
    query: countSheetQuery,
    reply: pageOf(countSheetLine),
  },
} as const satisfies RouteTable;
