import * as z from 'zod';
import {
  amount,
  categoryId,
  name,
  pageQuery,
  photoUrl,
  price,
  quantity,
  queryInt,
  requiredText,
  text,
} from '../fields';
import { limits } from '../limits';
import { stockLevels } from '../stock-rules';
import { productBase } from './catalog';

/** Blank text clears it. */
const productCode = text(limits.productCode)
  .nullable()
  .transform((code) => code || null);

export const productDetails = z.object({
  name,
  categoryId,
  price,
  description: text(limits.description),
  compareAt: price.nullable(),
  lowStockThreshold: quantity,
  photos: z.array(photoUrl).max(limits.photos, `Use at most ${limits.photos} photos`),
  tags: z.array(requiredText(limits.tag)).max(limits.tags, `Use at most ${limits.tags} tags`),
  active: z.boolean(),
  sku: productCode,
  barcode: productCode,
  cost: amount.nullable(),
});
export type ProductDetails = z.output<typeof productDetails>;

export const newProduct = productDetails
  .partial()
  .extend({ name, categoryId, price, stock: quantity });
export type NewProduct = z.output<typeof newProduct>;

export const productChanges = productDetails.extend({ archived: z.boolean() }).partial();
export type ProductChanges = z.output<typeof productChanges>;

export const vendorProduct = productBase.extend({
  onHand: z.number(),
  committed: z.number().describe('In orders'),
  lowStockThreshold: z.number(),
  active: z.boolean(),
  archived: z.boolean(),
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  cost: z.number().nullable(),
});
export type VendorProduct = z.infer<typeof vendorProduct>;

export const vendorProductQuery = pageQuery.extend({
  q: text(limits.searchText).optional().describe('Part of a name, SKU or barcode'),
  code: requiredText(limits.productCode)
    .optional()
    .describe('A whole SKU or barcode; finds archived products too'),
  categoryId: categoryId.optional(),
  active: z.stringbool().optional(),
  archived: z.stringbool().optional(),
  level: z.enum(stockLevels).optional(),
});
export type VendorProductQuery = z.output<typeof vendorProductQuery>;

/** Just enough of a product to count it with no signal. */
export const countSheetLine = vendorProduct.pick({
  id: true,
  name: true,
  sku: true,
  barcode: true,
});
export type CountSheetLine = z.infer<typeof countSheetLine>;

export const countSheetQuery = pageQuery.extend({
  limit: queryInt(1, limits.batchLines).default(limits.batchLines),
  categoryId: categoryId.optional(),
});
