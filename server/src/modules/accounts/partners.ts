import type { PartnerProfile, RouteRequest } from '@marketplace/contract';
import type { Db } from '../../platform/database';

export async function readPartnerProfile(db: Db, id: string): Promise<PartnerProfile> {
  const partner = await db
    .selectFrom('deliveryPartners')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...partner, phone: partner.phone ?? '' };
}

export async function changePartnerProfile(
  db: Db,
  id: string,
  changes: RouteRequest<'PATCH /partner/profile'>['body'],
): Promise<PartnerProfile> {
  if (Object.keys(changes).length > 0) {
    await db.updateTable('deliveryPartners').set(changes).where('id', '=', id).execute();
  }
  return readPartnerProfile(db, id);
}
