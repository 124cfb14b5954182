import { randomBytes } from 'node:crypto';
import type { RouteRequest, SignedIn } from '@marketplace/contract';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database';
import { invalidField, Refusal } from '../../platform/errors';
import type { Caller } from '../../platform/sessions';
import { transact, type Work } from '../../platform/work';
import { forgive, PASSWORD_GUESSES, spend } from './sign-in-limits';
import { readUser, signIn } from './users';

interface Credentials {
  email: string;
  password: string;
}

interface Account {
  id: string;
  passwordHash: string | null;
  oneTimePassword: 'unused' | 'used' | null;
}

/** Argon2id at the library's defaults. Keyboards differ in how they compose accented letters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

function vendorWithEmail(db: Db, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'oneTimePassword'])
    .where('role', '=', sql.lit('vendor'))
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Runs the work only if the password is right, and still is once the account is locked. */
async function withPassword<Result>(
  context: Context,
  { email, password }: Credentials,
  refusal: Refusal,
  run: (work: Work, account: Account) => Promise<Result>,
): Promise<Result> {
  await spend(context.db, PASSWORD_GUESSES, email);
  const { passwordHash } = (await vendorWithEmail(context.db, email)) ?? {};
  if (!passwordHash || !(await verify(passwordHash, password.normalize('NFKC')))) throw refusal;

  return transact(context, async (work) => {
    const account = await vendorWithEmail(work.db, email);
    if (account?.passwordHash !== passwordHash) throw refusal;
    await forgive(work.db, email);
    return run(work, account);
  });
}

/** Ends every sign-in but the kept one. Through the database, so a command reaches servers too. */
async function replacePassword(
  db: Db,
  id: string,
  password: string,
  { keptSessionId = '', oneTime = false },
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const oneTimePassword = oneTime ? 'unused' : null;
  await db
    .updateTable('users')
    .set({ passwordHash, oneTimePassword })
    .where('id', '=', id)
    .execute();
  await sql`
    with ended as (
      delete from sessions where user_id = ${id} and token_hash <> decode(${keptSessionId}, 'hex')
      returning user_id, token_hash)
    select announce(jsonb_build_object(
      'type', 'disconnect', 'userId', user_id, 'sessionId', encode(token_hash, 'hex')))
    from ended`.execute(db);
}

export function signInWithPassword(context: Context, credentials: Credentials): Promise<SignedIn> {
  const refusal = new Refusal('wrong_password', 'The e-mail address or password is not right');
  return withPassword(context, credentials, refusal, async ({ db }, { id, oneTimePassword }) => {
    if (oneTimePassword === 'used') {
      throw new Refusal(
        'wrong_password',
        'This one-time password has been used. Ask for a new one',
      );
    }
    if (oneTimePassword) {
      await db.updateTable('users').set({ oneTimePassword: 'used' }).where('id', '=', id).execute();
    }
    return signIn(db, id);
  });
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, newPassword }: RouteRequest<'POST /me/password'>['body'],
): Promise<void> {
  const { email } = await readUser(context.db, caller.id);
  // Not a 401, which would sign the app out.
  const refusal = invalidField('currentPassword', 'This is not your current password');
  await withPassword(
    context,
    { email: email ?? '', password: currentPassword },
    refusal,
    ({ db }, { id, oneTimePassword }) => {
      if (oneTimePassword && newPassword.normalize('NFKC') === currentPassword.normalize('NFKC')) {
        throw invalidField('newPassword', 'Choose a password of your own');
      }
      return replacePassword(db, id, newPassword, { keptSessionId: caller.sessionId });
    },
  );
}

/** Gives the vendor a random password that signs in once, returns it, and ends their sign-ins. */
export function resetPassword(context: Context, typedEmail: string): Promise<string> {
  const email = typedEmail.trim().toLowerCase();
  return transact(context, async ({ db }) => {
    const account = await vendorWithEmail(db, email);
    if (!account) throw new Refusal('not_found', 'No vendor has this e-mail address');
    const password = randomBytes(10).toString('hex');
    await replacePassword(db, account.id, password, { oneTime: true });
    await forgive(db, email);
    return password;
  });
}
