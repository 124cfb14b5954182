import { sql } from 'kysely';
import { paymentGateway } from '../payment-gateway';
import { sweepRetryKeys } from '../retry-keys';
import { sweepSessions } from '../sessions';
import type { Api } from './api';

export function mountSystem(api: Api): void {
  const { db, settings } = api.context;

  api.route(
    'GET /health',
    async () => {
      await sql`select 1`.execute(db);
      return { ok: true };
    },
    { config: { rateLimit: false } },
  );
  const onlinePayment = paymentGateway(settings) !== undefined;
  api.route('GET /config', async () => ({ ...settings, onlinePayment }));
  api.app.get('/openapi.json', { schema: { hide: true } }, async () => api.app.swagger());

  api.every(600, 'sweep retry keys', () => sweepRetryKeys(db));
  api.every(3600, 'sweep sessions', () => sweepSessions(db));
}
