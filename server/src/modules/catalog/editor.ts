import {
  barcodeKey,
  type NewProduct,
  type ProductChanges,
  skuKey,
  type VendorProduct,
} from '@marketplace/contract';
import type { Work } from '../../platform/work';
import { checkOwnPhotos } from '../photos';
import { writeBatch } from '../stock';
import { findOwnProduct } from './own-products';
import { codeTaken, insertProducts, updateProducts } from './product-writes';

/** The unique indexes decide. This looks first, to name the product that has the code. */
async function checkCodesAreFree(
  work: Work,
  vendorId: string,
  changes: ProductChanges,
  ownId?: string,
): Promise<void> {
  for (const field of ['sku', 'barcode'] as const) {
    const code = changes[field];
    if (!code) continue;
    const holder = await work.db
      .selectFrom('products')
      .select(['id', 'name', 'archived'])
      .where('vendorId', '=', vendorId)
      .where(`${field}Key`, '=', field === 'sku' ? skuKey(code) : barcodeKey(code))
      .executeTakeFirst();
    if (holder && holder.id !== ownId) {
      throw codeTaken(field, holder.name + (holder.archived ? ' (archived)' : ''), holder.id);
    }
  }
}

function afterSaving(work: Work, vendorId: string, id: string): Promise<VendorProduct> {
  work.emit({ type: 'changed', userId: vendorId, topics: ['stock'] });
  return findOwnProduct(work.db, vendorId, id);
}

export async function addProduct(
  work: Work,
  vendorId: string,
  { stock, ...details }: NewProduct,
): Promise<VendorProduct> {
  await checkOwnPhotos(work.db, vendorId, 'photos', details.photos ?? []);
  await checkCodesAreFree(work, vendorId, details);
  const [productId] = (await insertProducts(work, vendorId, [details])) as [string];
  if (stock > 0) {
    await writeBatch(work, vendorId, [
      { productId, kind: 'opening', onHandDelta: stock, setsFigure: true },
    ]);
  }
  return afterSaving(work, vendorId, productId);
}

export async function editProduct(
  work: Work,
  vendorId: string,
  id: string,
  changes: ProductChanges,
): Promise<VendorProduct> {
  await checkOwnPhotos(work.db, vendorId, 'photos', changes.photos ?? []);
  await checkCodesAreFree(work, vendorId, changes, id);
  await updateProducts(work, vendorId, [{ ...changes, id }]);
  return afterSaving(work, vendorId, id);
}
