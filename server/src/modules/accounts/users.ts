import type { Approval, RouteRequest, SignedIn, User } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { invalidField } from '../../platform/errors';
import { type Caller, startSession } from '../../platform/sessions';
import type { Work } from '../../platform/work';

export function readUser(db: Db, id: string): Promise<User> {
  return db
    .selectFrom('users as u')
    .leftJoin('vendors as v', 'v.id', 'u.id')
    .leftJoin('deliveryPartners as p', 'p.id', 'u.id')
    .select([
      'u.id as uid',
      'u.role',
      'u.name',
      'u.phone',
      'u.email',
      'u.notificationsEnabled',
      'u.createdAt',
      sql<Approval>`coalesce(v.status, p.status, 'approved')`.as('status'),
      sql<boolean>`u.deletion_requested_at is not null`.as('deletionRequested'),
      sql<boolean>`u.one_time_password is not null`.as('mustChangePassword'),
    ])
    .where('u.id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function signIn(db: Db, id: string): Promise<SignedIn> {
  return { token: await startSession(db, id), user: await readUser(db, id) };
}

export async function signOut({ db, emit }: Work, { id, role, sessionId }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', Buffer.from(sessionId, 'hex')).execute();
  if (role === 'partner') {
    // Otherwise the operator would go on assigning jobs that nobody sees.
    await sql`update delivery_partners set online = false
      where id = ${id} and not exists (select from sessions where user_id = ${id})`.execute(db);
  }
  emit({ type: 'disconnect', userId: id, sessionId });
}

export async function changeUser(
  db: Db,
  { id, role }: Caller,
  changes: RouteRequest<'PATCH /me'>['body'],
): Promise<User> {
  const { name, email } = changes;
  if (role === 'vendor' && email !== undefined && email !== (await readUser(db, id)).email) {
    throw invalidField('email', 'You sign in with this e-mail address, so it cannot be changed');
  }
  if (name && role === 'vendor') {
    await db.updateTable('vendors').set({ ownerName: name }).where('id', '=', id).execute();
  }
  if (name && role === 'partner') {
    await db.updateTable('deliveryPartners').set({ name }).where('id', '=', id).execute();
  }
  if (Object.keys(changes).length > 0) {
    await db
      .updateTable('users')
      .set(changes)
      .where('id', '=', id)
      .where('erasedAt', 'is', null)
      .execute();
  }
  return readUser(db, id);
}

/** Asking again keeps the first date, from which the operator's 30 days run. */
export async function requestDeletion(db: Db, id: string): Promise<User> {
  await db
    .updateTable('users')
    .set({ deletionRequestedAt: sql`coalesce(deletion_requested_at, now())` })
    .where('id', '=', id)
    .execute();
  return readUser(db, id);
}
