import {
  type Address,
  fields,
  limits,
  type Page,
  type PageQuery,
  type RouteRequest,
} from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { notFound, Refusal } from '../../platform/errors';
import { readCursor, toPage } from '../../platform/paging';

type NewAddress = RouteRequest<'POST /addresses'>['body'];

function readBook(db: Db, userId: string): Promise<Address[]> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

/** Changes to one book take turns, which keeps its size and its single default right. */
async function lockBook(db: Db, userId: string): Promise<Address[]> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('erasedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
  return readBook(db, userId);
}

async function clearDefault(db: Db, userId: string): Promise<void> {
  await sql`update addresses set is_default = false where user_id = ${userId} and is_default`.execute(
    db,
  );
}

/** The newest of the others takes over as the default. False when there is no other. */
async function passDefaultOn(db: Db, book: Address[], from: Address): Promise<boolean> {
  const heir = book.find(({ id }) => id !== from.id);
  if (!heir) return false;
  await clearDefault(db, from.userId);
  await db.updateTable('addresses').set({ isDefault: true }).where('id', '=', heir.id).execute();
  return true;
}

function entryOf(book: Address[], id: string): Address {
  const address = book.find((entry) => entry.id === id);
  if (!address) throw notFound('address');
  return address;
}

/** A book is short, so it is read whole and paged here. */
export async function listAddresses(
  db: Db,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Address>> {
  const lastSent = readCursor(cursor, fields.id);
  const book = await readBook(db, userId);
  return toPage(book.slice(book.findIndex(({ id }) => id === lastSent) + 1), limit, ({ id }) => id);
}

export async function addAddress(db: Db, userId: string, address: NewAddress): Promise<Address> {
  const book = await lockBook(db, userId);
  if (book.length >= limits.addresses) {
    throw new Refusal('conflict', `You can save ${limits.addresses} addresses. Delete one first`);
  }
  if (address.isDefault) await clearDefault(db, userId);
  return db
    .insertInto('addresses')
    .values({ ...address, userId, isDefault: book.length === 0 || address.isDefault })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeAddress(
  db: Db,
  userId: string,
  id: string,
  { isDefault: wanted, ...changes }: Partial<NewAddress>,
): Promise<Address> {
  const book = await lockBook(db, userId);
  const address = entryOf(book, id);
  let isDefault = wanted ?? address.isDefault;
  if (isDefault && !address.isDefault) await clearDefault(db, userId);
  if (!isDefault && address.isDefault) isDefault = !(await passDefaultOn(db, book, address));

  const { lat = address.lat, lng = address.lng } = changes;
  const pinMoved = lat !== address.lat || lng !== address.lng;
  const approximate = changes.approximate ?? (address.approximate && !pinMoved);
  return db
    .updateTable('addresses')
    .set({ ...changes, isDefault, approximate })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteAddress(db: Db, userId: string, id: string): Promise<void> {
  const book = await lockBook(db, userId);
  const address = entryOf(book, id);
  if (address.isDefault) await passDefaultOn(db, book, address);
  await db.deleteFrom('addresses').where('id', '=', id).execute();
}
