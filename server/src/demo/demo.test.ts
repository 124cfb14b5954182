import { commissionOn, newProduct } from '@marketplace/contract';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { apiClient } from '../../../test-support/api-client';
import { STAND_IN_CODE } from '../../../test-support/fixtures';
import { sharedMarket } from '../../test/market';
import { demoBanner, seedDemo } from '.';
import { SAMPLE_STORES } from './stores';

const market = sharedMarket({ DELIVERY_RANGE_KM: '1' });
const banner = demoBanner('http://127.0.0.1:3000');
const samples = SAMPLE_STORES.flatMap((store) => store.products);
let leftByInterruption: unknown[];

const printed = (pattern: RegExp) => pattern.exec(banner)![1]!;

async function byPhone(phone: string, role: 'customer' | 'partner') {
  const body = { phone, role, code: STAND_IN_CODE };
  return apiClient(market.url, (await market.guest.call('POST /auth/otp/verify', { body })).token);
}

async function byEmail(email: string) {
  const body = { email, password: printed(/password (\S+)/) };
  return apiClient(
    market.url,
    (await market.guest.call('POST /auth/vendor/login', { body })).token,
  );
}

beforeAll(async () => {
  await market.sql(
    `CREATE TRIGGER interrupt BEFORE INSERT ON photos EXECUTE FUNCTION refuse('Interrupted')`,
  );
  await expect(seedDemo(market.context)).rejects.toThrow('Interrupted');
  leftByInterruption = await market.sql('SELECT FROM users');
  await market.sql('DROP TRIGGER interrupt ON photos');
  await Promise.all([seedDemo(market.context), seedDemo(market.context)]);
}, 180_000);

test('an interrupted seeding leaves nothing, and two at once seed once', async () => {
  expect(leftByInterruption).toEqual([]);
  expect(await market.sql('SELECT FROM vendors')).toHaveLength(SAMPLE_STORES.length);
  expect(await market.sql('SELECT FROM products')).toHaveLength(samples.length);
});

test('the ledger adds up, runs in time order and ends on the sample figures', async () => {
  const products = await market.sql(`
    SELECT name, on_hand, stock, committed, sum(on_hand_delta) AS on_hand_sum, sum(delta) AS stock_sum,
      (SELECT coalesce(sum((item ->> 'qty')::int), 0) FROM orders, jsonb_array_elements(items) item
       WHERE item ->> 'productId' = p.id::text AND status IN ('placed', 'ready')) AS in_orders
    FROM products p JOIN stock_moves m ON m.product_id = p.id GROUP BY p.id`);
  expect(products).toHaveLength(samples.length);
  for (const product of products) {
    const { onHand } = samples.find(({ name }) => name === product.name)!;
    expect(product).toMatchObject({
      on_hand: onHand,
      on_hand_sum: onHand,
      stock_sum: product.stock,
      in_orders: product.committed,
    });
  }
  expect(
    await market.sql(`
      SELECT id FROM (SELECT *, sum(on_hand_delta) OVER (PARTITION BY product_id ORDER BY at, id) AS running
        FROM stock_moves) m
      WHERE running <> on_hand_after OR committed_after > on_hand_after OR at > now()`),
  ).toEqual([]);
});

test('the settlements add up to the delivered orders, and the older weeks are paid', async () => {
  const delivered = (await market.sql(
    `SELECT subtotal, delivery_fee, total FROM orders WHERE status = 'delivered'`,
  )) as Record<'subtotal' | 'delivery_fee' | 'total', number>[];
  const total = (of: (order: (typeof delivered)[number]) => number) =>
    delivered.reduce((sum, order) => sum + of(order), 0);
  expect(delivered.length).toBeGreaterThan(50);
  expect(
    await market.sql(`SELECT sum(gross) AS gross, sum(commission) AS commission, sum(cash_collected) AS cash
      FROM settlements GROUP BY payee_type ORDER BY payee_type`),
  ).toEqual([
    {
      gross: total((order) => order.delivery_fee),
      commission: 0,
      cash: total((order) => order.total),
    },
    {
      gross: total((order) => order.subtotal),
      commission: total((order) => commissionOn(order.subtotal, 10)),
      cash: 0,
    },
  ]);
  expect(
    await market.sql(`SELECT DISTINCT status FROM settlements WHERE period_end < current_date - 5`),
  ).toEqual([{ status: 'paid' }]);
  expect(
    await market.sql(
      `SELECT DISTINCT status FROM settlements WHERE period_end >= current_date - 1`,
    ),
  ).toEqual([{ status: 'pending' }]);
});

test('every store in the banner signs in to a living dashboard and to products that it can save', async () => {
  const emails = banner.match(/\S+@example\.com/g)!;
  expect(emails).toHaveLength(SAMPLE_STORES.length);
  for (const email of emails) {
    const vendor = await byEmail(email);
    const { revenue7Days, lowStock } = await vendor.call('GET /vendor/dashboard');
    expect(Math.min(revenue7Days, lowStock)).toBeGreaterThan(0);
    expect((await vendor.call('GET /vendor/reorder')).items[0]?.daysLeft).toEqual(
      expect.any(Number),
    );
    for (const product of (await vendor.call('GET /vendor/products')).items) {
      expect(newProduct.safeParse(product).error).toBeUndefined();
    }
  }
});

test("the banner's customer has an address, past orders and stores with pictures", async () => {
  const customer = await byPhone(printed(/Shop +([+\d ]+)/), 'customer');
  expect((await customer.call('GET /addresses')).items).toHaveLength(1);
  const { items: orders } = await customer.call('GET /orders');
  expect(new Set(orders.map(({ status }) => status))).toEqual(
    new Set(['ready', 'delivered', 'cancelled', 'rejected']),
  );
  expect((await customer.call('GET /stores')).items.filter(({ isOpen }) => !isOpen)).toHaveLength(
    1,
  );

  const [newest] = (await customer.call('GET /products')).items;
  const picture = await (await fetch(market.url + newest!.photos[0])).arrayBuffer();
  expect((await sharp(picture).stats()).entropy).toBeGreaterThan(1);
});

test("the banner's SQL gives a waiting order to its partner, also after a decline", async () => {
  const vendor = await byEmail(SAMPLE_STORES[0]!.email);
  const partner = await byPhone(printed(/Deliver +([+\d ]+)/), 'partner');
  const params = { id: (await vendor.call('GET /orders', { query: { tab: 'new' } })).items[0]!.id };
  await vendor.call('POST /orders/:id/status', { params, body: { status: 'accepted' } });

  for (const status of ['declined', 'accepted'] as const) {
    await market.sql(printed(/-c "(.*)"/));
    expect(
      await partner.call('POST /deliveries/:id/status', { params, body: { status } }),
    ).toMatchObject({ status });
  }
});
