import * as z from 'zod';
import { categoryId, id, pageQuery, queryInt, text, timestamp } from '../fields';
import { limits } from '../limits';

export const category = z.object({ id: z.string(), name: z.string(), sort: z.number() });
export type Category = z.infer<typeof category>;

export const store = z.object({
  id: z.string(),
  storeName: z.string(),
  category: z.string(),
  city: z.string(),
  logoUrl: z.string().nullable(),
  isOpen: z.boolean(),
  rating: z.number().nullable().describe('Null for a new store'),
});
export type Store = z.infer<typeof store>;

export const storeQuery = pageQuery.extend({ q: text(limits.searchText).optional() });

export const productBase = z.object({
  id: z.string(),
  vendorId: z.string(),
  categoryId: z.string(),
  name: z.string(),
  description: z.string(),
  price: z.number(),
  compareAt: z.number().nullable(),
  stock: z.number().describe('For sale'),
  photos: z.array(z.string()),
  tags: z.array(z.string()),
  updatedAt: timestamp,
});

/** A product as customers get it. */
export const product = productBase.extend({ storeName: z.string(), storeOpen: z.boolean() });
export type Product = z.infer<typeof product>;

export const productQuery = pageQuery.extend({
  q: text(limits.searchText).optional(),
  categoryId: categoryId.optional(),
  storeId: id.optional(),
  minPrice: queryInt(0, Number.MAX_SAFE_INTEGER).optional(),
  maxPrice: queryInt(0, Number.MAX_SAFE_INTEGER).optional(),
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(id).max(limits.cartLines))
    .optional()
    .describe('Comma-separated product ids, for refreshing a cart'),
});
export type ProductQuery = z.output<typeof productQuery>;
