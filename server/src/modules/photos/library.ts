import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { invalidField, notFound, Refusal } from '../../platform/errors';
import type { Renditions } from './renditions';

const URL_PREFIX = '/photos/';
const PHOTOS_BEFORE_APPROVAL = 10;
const SWEEP_BATCH = 100;

/** Returns the photo's address. */
export async function savePhoto(db: Db, ownerId: string, renditions: Renditions): Promise<string> {
  const { id } = await db
    .insertInto('photos')
    .values({ ownerId, ...renditions })
    .returning('id')
    .executeTakeFirstOrThrow();
  return URL_PREFIX + id;
}

export async function readPhoto(db: Db, id: string, rendition: keyof Renditions): Promise<Buffer> {
  const photo = await db
    .selectFrom('photos')
    .select(rendition)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return photo[rendition];
}

/** Anyone can register, so an account that nobody has approved gets room for little but a logo. */
export async function requireRoomBeforeApproval(db: Db, ownerId: string): Promise<void> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  if (photos.length >= PHOTOS_BEFORE_APPROVAL) {
    throw new Refusal('conflict', 'You can upload more photos once your store is approved');
  }
}

/** Refuses photos that are gone or someone else's, and holds the rest back from the sweep. */
export async function checkOwnPhotos(
  db: Db,
  ownerId: string,
  field: string,
  urls: string[],
): Promise<void> {
  const ids = [...new Set(urls)].map((url) => url.slice(URL_PREFIX.length));
  if (ids.length === 0) return;
  const { numAffectedRows } = await sql`
    update photos set kept_until = default where id = any(${ids}::uuid[]) and owner_id = ${ownerId}`.execute(
    db,
  );
  if (Number(numAffectedRows) < ids.length) {
    throw invalidField(field, 'A photo is no longer available. Upload it again');
  }
}

/** Of the photos due for a look, deletes those that no logo, product or order shows. */
export async function sweepPhotos(db: Db): Promise<void> {
  await sql`
    with due as (
      select id, owner_id, ${URL_PREFIX}::text || id as url from photos where kept_until < now()
      order by kept_until limit ${SWEEP_BATCH} for update skip locked
    ), kept as (
      update photos set kept_until = default from due
      where photos.id = due.id and (
        exists (select from vendors where id = due.owner_id and logo_url = due.url)
        or exists (select from products p where vendor_id = due.owner_id and due.url = any(p.photos))
        or exists (select from orders where vendor_id = due.owner_id and reached_vendor
          and items @> jsonb_build_array(jsonb_build_object('photo', due.url))))
      returning photos.id
    )
    delete from photos where id in (select id from due except select id from kept)`.execute(db);
}
