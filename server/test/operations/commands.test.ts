import { expect, test } from 'vitest';
import { blankDatabase } from '../database';
import { figures } from '../ledger';
import { openSocket } from '../sockets';
import { deploy } from './deployment';

test('with no server, consoles take turns on a new database and report errors', async () => {
  const { run } = await deploy({}, await blankDatabase());
  const [typed, piped, wrong] = await Promise.all([
    run(['console', '-c', `SELECT name FROM categories WHERE id = 'bakery'`]),
    run(['console', '--json'], `SELECT 1;\nSELECT 2 AS on_hand, 'é\u2028' AS "Note";`),
    run(['console', '--json', '-c', 'TABLE nowhere']),
  ]);
  expect(typed).toEqual({ exitCode: 0, stdout: 'name\n------\nBakery\n(1 row)\n', stderr: '' });
  expect(JSON.parse(piped.stdout)).toEqual([{ on_hand: 2, Note: 'é\u2028' }]);
  expect(wrong).toEqual({ exitCode: 1, stdout: '', stderr: 'relation "nowhere" does not exist\n' });
}, 120_000);

test("a running server's users hear of the console, fail-order and reset-password", async () => {
  const site = await deploy();
  const server = await site.start();
  const [customer, vendor] = await Promise.all([
    server.customer(),
    server.vendor({ status: 'pending' }),
  ]);
  const [shopper, seller] = await Promise.all([
    openSocket(server, customer.token),
    openSocket(server, vendor.token),
  ]);

  const approval = await site.run(['console', '-c', `UPDATE vendors SET status = 'approved'`]);
  expect(approval.stdout).toBe('UPDATE 1\n');
  await expect.poll(() => seller.heard.notice).toMatchObject([{ type: 'store_approved' }]);

  const product = await server.product(vendor, { stock: 5 });
  const order = await server.order(customer, [[product, 2]]);
  expect(await site.run(['fail-order', order.id, 'Too soon'])).toMatchObject({
    exitCode: 1,
    stdout: '',
  });
  await server.advance(order, 'accepted', { customer, vendor });
  await shopper.join(order);
  expect((await site.run(['fail-order', order.id, 'No partner is free'])).exitCode).toBe(0);
  await expect
    .poll(() => shopper.heard.status)
    .toMatchObject([{ orderId: order.id, status: 'failed' }]);
  await expect.poll(() => shopper.heard.notice.at(-1).message).toContain('No partner is free');
  expect(await figures(vendor, product)).toEqual([5, 0, 5]);

  expect(await site.run(['reset-password', 'nobody@example.com'])).toMatchObject({
    exitCode: 1,
    stdout: '',
  });
  const { stdout } = await site.run(['reset-password', vendor.email]);
  await expect.poll(() => seller.socket.connected).toBe(false);
  expect((await vendor.attempt('GET /me')).status).toBe(401);
  const body = { email: vendor.email, password: stdout.trim() };
  expect((await server.guest.call('POST /auth/vendor/login', { body })).user.uid).toBe(vendor.id);
}, 120_000);
