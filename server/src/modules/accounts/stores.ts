import { fold, type OwnStore, type RouteRequest } from '@marketplace/contract';
import type { Db } from '../../platform/database';
import { invalidField, Refusal, violates } from '../../platform/errors';
import { checkOwnPhotos } from '../photos';
import { toE164 } from './phone';

export type Registration = Omit<RouteRequest<'POST /auth/vendor/register'>['body'], 'password'>;

async function listedCategory(db: Db, typed: string): Promise<string> {
  const categories = await db
    .selectFrom('categories')
    .select(['id', 'name'])
    .orderBy('sort')
    .execute();
  const found = categories.find(({ id, name }) => fold(name) === fold(typed) || id === typed);
  if (found) return found.name;
  const names = categories.map(({ name }) => name).join(', ');
  throw invalidField('category', `Choose one of these categories: ${names}`);
}

function explainTakenEmail(error: unknown): never {
  if (!violates(error, 'users_vendor_email')) throw error;
  const message = 'A store is already registered with this e-mail address';
  throw new Refusal('taken', message, { fields: { email: message } });
}

/** Makes a vendor who is awaiting approval, and returns their id. */
export async function createVendor(
  db: Db,
  { email, storeName, ownerName, pickupAddress, ...typed }: Registration,
  passwordHash: string,
): Promise<string> {
  const phone = toE164(typed.phone);
  const category = await listedCategory(db, typed.category);
  const { id } = await db
    .insertInto('users')
    .values({ role: 'vendor', name: ownerName, phone, email, passwordHash })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(explainTakenEmail);
  await db
    .insertInto('vendors')
    .values({
      id,
      storeName,
      ownerName,
      phone,
      category,
      pickupAddress: JSON.stringify(pickupAddress),
    })
    .execute();
  return id;
}

export async function readOwnStore(db: Db, id: string): Promise<OwnStore> {
  const store = await db
    .selectFrom('vendors')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...store, phone: store.phone ?? '' };
}

export async function changeStore(
  db: Db,
  id: string,
  changes: RouteRequest<'PATCH /vendor/store'>['body'],
): Promise<OwnStore> {
  const { ownerName, logoUrl, pickupAddress } = changes;
  const phone = changes.phone && toE164(changes.phone);
  const category = changes.category && (await listedCategory(db, changes.category));
  if (logoUrl) await checkOwnPhotos(db, id, 'logoUrl', [logoUrl]);

  if (Object.keys(changes).length > 0) {
    await db
      .updateTable('vendors')
      .set({
        ...changes,
        phone,
        category,
        pickupAddress: pickupAddress && JSON.stringify(pickupAddress),
      })
      .where('id', '=', id)
      .execute();
  }
  if (ownerName || phone) {
    await db.updateTable('users').set({ name: ownerName, phone }).where('id', '=', id).execute();
  }
  return readOwnStore(db, id);
}
