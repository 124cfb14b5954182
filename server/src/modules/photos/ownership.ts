import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { invalidField } from '../../platform/errors';

/** Refuses, beside the named field, a photo that this vendor did not upload or that is gone. */
export async function checkOwnPhotos(
  db: Db,
  ownerId: string,
  field: string,
  urls: string[],
): Promise<void> {
  const ids = [...new Set(urls.map((url) => url.slice('/photos/'.length)))];
  if (ids.length === 0) return;
  const { rows } = await sql`
    select from photos where owner_id = ${ownerId} and id = any(${ids}::uuid[])
    for key share`.execute(db);
  if (rows.length < ids.length) throw invalidField(field, 'A photo is missing. Add it again');
}
