import type { ProductChanges, ProductDetails, VendorProduct } from '@marketplace/contract';
import { toMajorText } from '@marketplace/contract/money';
import { productDetails } from '@marketplace/contract/schemas/vendor-products';
import * as z from 'zod';

import { t } from '../text';
import { typedFigure, typedMoney } from './typed-values';

type TextField = Exclude<keyof ProductDetails, 'photos' | 'active'> | 'stock';

/** The editor's fields, as they are typed. */
export type ProductForm = Record<TextField, string> & Pick<ProductDetails, 'photos' | 'active'>;
export type ParsedProduct = ProductDetails & { stock: number };

const { shape } = productDetails;

// A bad tag is reported on the one field that holds them all.
const typedTags = z.string().transform((typed, context) => {
  const words = typed.split(',').map((tag) => tag.trim());
  const { data, error } = shape.tags.safeParse([...new Set(words.filter(Boolean))]);
  if (error) context.addIssue(error.issues[0]?.message ?? '');
  return data ?? [];
});

export function productFormSchema(currency: string): z.ZodType<ParsedProduct, ProductForm> {
  const needed = z.number(t('products.editor.priceNeeded')).pipe(shape.price);
  return productDetails.extend({
    price: typedMoney(currency, needed),
    compareAt: typedMoney(currency, shape.compareAt),
    cost: typedMoney(currency, shape.cost),
    stock: typedFigure,
    lowStockThreshold: typedFigure,
    tags: typedTags,
  }) as z.ZodType<ParsedProduct, ProductForm>;
}

export const blankProductForm: ProductForm = {
  name: '',
  categoryId: '',
  description: '',
  price: '',
  compareAt: '',
  cost: '',
  stock: '0',
  lowStockThreshold: '5',
  tags: '',
  sku: '',
  barcode: '',
  photos: [],
  active: true,
};

export function productFormOf(product: VendorProduct, currency: string): ProductForm {
  const money = (minor: number | null): string =>
    minor === null ? '' : toMajorText(minor, currency);
  const { name, categoryId, description, photos, active } = product;
  return {
    ...blankProductForm,
    ...{ name, categoryId, description, photos, active },
    price: money(product.price),
    compareAt: money(product.compareAt),
    cost: money(product.cost),
    lowStockThreshold: String(product.lowStockThreshold),
    tags: product.tags.join(', '),
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
  };
}

export function differingFields(one: ProductForm, other: ProductForm): (keyof ProductForm)[] {
  const fields = Object.keys(blankProductForm) as (keyof ProductForm)[];
  return fields.filter((field) => String(one[field]) !== String(other[field]));
}

/** Only what was edited, so that a change made elsewhere meanwhile is not written over. */
export function editedFields(
  saved: ProductForm,
  typed: ProductForm,
  parsed: ParsedProduct,
): ProductChanges {
  const edited = differingFields(saved, typed).filter((field) => field !== 'stock');
  return Object.fromEntries(edited.map((field) => [field, parsed[field]]));
}
