import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { sendCode, signInWithCode } from './codes';
import { forgetDevice, registerDevice } from './devices';
import { changePartnerProfile, readPartnerProfile } from './partners';
import { changePassword, hashPassword, signInWithPassword } from './passwords';
import { toE164 } from './phone';
import { signInsFromANetwork, spend, sweepSignIns } from './sign-in-limits';
import { changeStore, createVendor, readOwnStore } from './stores';
import { changeUser, readUser, requestDeletion, signIn, signOut } from './users';

const SWEEP_SECONDS = 300;
const DONE = { ok: true };

function mountSignIn(api: Api): void {
  const { context } = api;
  const countAttempt = (request: FastifyRequest): Promise<void> =>
    spend(context.db, signInsFromANetwork(context.settings), normalizeIP(request.ip));

  api.route('POST /auth/otp/request', async ({ body, request }) => {
    await countAttempt(request);
    await sendCode(context, toE164(body.phone), request.log);
    return { retryAfter: context.settings.codeResendSeconds };
  });
  api.route('POST /auth/otp/verify', async ({ body, request }) => {
    await countAttempt(request);
    return signInWithCode(context, { ...body, phone: toE164(body.phone) });
  });
  api.route('POST /auth/vendor/register', async ({ body, request }) => {
    await countAttempt(request);
    const passwordHash = await hashPassword(body.password);
    return transact(context, async ({ db }) =>
      signIn(db, await createVendor(db, body, passwordHash)),
    );
  });
  api.route('POST /auth/vendor/login', async ({ body, request }) => {
    await countAttempt(request);
    return signInWithPassword(context, body);
  });
  api.route('POST /auth/logout', async ({ caller }) => {
    await transact(context, (work) => signOut(work, caller));
    return DONE;
  });
  api.route('POST /me/password', async ({ caller, body }) => {
    await changePassword(context, caller, body);
    return DONE;
  });
  api.every(SWEEP_SECONDS, 'sweep sign-in codes and limits', () => sweepSignIns(context.db));
}

function mountProfiles(api: Api): void {
  const { context } = api;
  const { db } = context;

  api.route('GET /me', ({ caller }) => readUser(db, caller.id));
  api.route('PATCH /me', ({ caller, body }) =>
    transact(context, (work) => changeUser(work.db, caller, body)),
  );
  api.route('POST /deletion-requests', ({ caller }) => requestDeletion(db, caller.id));
  api.route('POST /devices', async ({ caller, body }) => {
    await registerDevice(db, caller.id, body);
    return DONE;
  });
  api.route('DELETE /devices', async ({ caller, query }) => {
    await forgetDevice(db, caller.id, query.token);
    return DONE;
  });
  api.route('GET /vendor/store', ({ caller }) => readOwnStore(db, caller.id));
  api.route('PATCH /vendor/store', ({ caller, body }) =>
    transact(context, (work) => changeStore(work.db, caller.id, body)),
  );
  api.route('GET /partner/profile', ({ caller }) => readPartnerProfile(db, caller.id));
  api.route('PATCH /partner/profile', ({ caller, body }) =>
    changePartnerProfile(db, caller.id, body),
  );
}

export function mountAccounts(api: Api): void {
  mountSignIn(api);
  mountProfiles(api);
}
