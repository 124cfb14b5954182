import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/database';
import { unbalancedProducts } from '../../../test/ledger';
import { queueBehind } from '../../../test/lock-queue';
import { sharedMarket } from '../../../test/market';
import { now, openShop } from '../../../test/shop';

const market = sharedMarket();

describe('changing stock by hand', () => {
  test('a move keeps who, why and the figures after it', async () => {
    const { vendor, productId, order, moves } = await openShop(market, { stock: 10 });
    const { id: orderId, number } = await order(3);
    const { batchId } = await vendor.call('POST /stock-moves', {
      body: { kind: 'damaged', note: 'Dropped', lines: [{ productId, delta: -8 }] },
    });
    expect(await moves()).toMatchObject([
      { kind: 'damaged', reason: 'manual', by: 'vendor', note: 'Dropped', batchId, delta: -7 },
      { kind: 'ordered', reason: 'order', by: 'customer', orderId, orderNumber: number, delta: -3 },
      { kind: 'opening', reason: 'manual', delta: 10, onHandDelta: 10 },
    ]);
    expect((await moves())[0]).toMatchObject({ onHandAfter: 2, committedAfter: 3, stockAfter: 0 });
  });

  test('a batch with one bad line writes nothing', async () => {
    const { vendor, productId, figures } = await openShop(market, { stock: 10 });
    const scarce = await market.product(vendor, { name: 'Figs', stock: 1 });
    const lines = [productId, scarce.id].map((id) => ({ productId: id, delta: -2 }));
    expect(
      await vendor.attempt('POST /stock-moves', { body: { kind: 'lost', lines } }),
    ).toMatchObject({
      status: 409,
      body: { code: 'below_zero', productId: scarce.id, onHand: 1 },
    });
    expect(await figures()).toEqual([10, 0, 10]);
  });

  test("another store's product is refused, by the ledger too", async () => {
    const [{ productId, moves }, stranger] = await Promise.all([
      openShop(market, { stock: 10 }),
      market.vendor(),
    ]);
    const body = { kind: 'received' as const, lines: [{ productId, delta: 1 }] };
    expect(await stranger.attempt('POST /stock-moves', { body })).toMatchObject({ status: 404 });
    await expect(
      market.sql(`insert into stock_moves (product_id, kind, on_hand_delta, actor, actor_id)
        values ('${productId}', 'received', 1, 'vendor', '${stranger.id}')`),
    ).rejects.toThrow('There is no product');
    expect(await moves()).toHaveLength(1);
  });

  test('"set to" is refused with the current figure once it has moved', async () => {
    const { adjust, setTo, figures, productId } = await openShop(market, { stock: 10 });
    await adjust('sold_in_shop', -1);
    expect((await setTo(4, 10)).body).toMatchObject({ code: 'stock_moved', productId, onHand: 9 });
    expect((await setTo(4, 9)).body.moves).toMatchObject([{ onHandDelta: -5 }]);
    expect(await figures()).toEqual([4, 0, 4]);
  });

  test('a delivery adds up repeated lines and keeps the latest cost', async () => {
    const { vendor, productId } = await openShop(market, { stock: 0, cost: 100 });
    const lines = [120, 130].map((cost) => ({ productId, delta: 6, cost }));
    const { batchId } = await vendor.call('POST /stock-moves', {
      body: { kind: 'received', lines },
    });
    const params = { id: productId };
    expect(await vendor.call('GET /vendor/products/:id', { params })).toMatchObject({
      onHand: 12,
      cost: 130,
    });
    expect(await vendor.call('GET /stock-batches/:id', { params: { id: batchId } })).toMatchObject({
      kind: 'received',
      lineCount: 2,
      onHandDelta: 12,
      undone: false,
    });
  });

  test('nonsense and oversized input is refused', async () => {
    const { vendor, productId, adjust, figures } = await openShop(market, { stock: 10 });
    const tooMany = Array.from({ length: 2001 }, () => ({ productId, delta: 1 }));
    const answers = await Promise.all([
      adjust('damaged', 2),
      adjust('received', -2),
      adjust('correction', 0),
      adjust('received', 1.5),
      adjust('received', 1_000_001),
      ...[tooMany, [], [{ productId, setOnHand: 3 }]].map((lines) =>
        vendor.attempt('POST /stock-moves', { body: { kind: 'correction', lines } }),
      ),
    ]);
    expect(answers.map((answer) => answer.status)).toEqual(Array(8).fill(400));
    expect(answers[5].body.message).toContain('1 to 2,000 lines');
    expect(await figures()).toEqual([10, 0, 10]);
  });

  test('one retry key saves once, and a refusal does not use it up', async () => {
    const { vendor, productId, figures } = await openShop(market, { stock: 5 });
    const send = (delta) =>
      vendor.attempt('POST /stock-moves', {
        retryKey: 'same',
        body: { kind: 'sold_in_shop', lines: [{ productId, delta }] },
      });
    expect((await send(-6)).body.code).toBe('below_zero');
    // A second run of this would be refused, and must still get the first reply.
    const answers = await Promise.all([send(-4), send(-4), send(-4)]);
    expect(answers.map((answer) => answer.body)).toEqual(Array(3).fill(answers[0].body));
    expect(answers[0].status).toBe(200);
    expect((await send(-1)).body.code).toBe('key_reused');
    expect(await figures()).toEqual([1, 0, 1]);
  });

  test('50 additions of 1 to 100 give 150', async () => {
    const { adjust, figures } = await openShop(market, { stock: 100 });
    await Promise.all(Array.from({ length: 50 }, () => adjust('received', 1)));
    expect(await figures()).toEqual([150, 0, 150]);
  });

  test.runIf(onPostgres)('"set to" waits for a move under way, and then sees it', async () => {
    const { productId, setTo } = await openShop(market, { stock: 10 });
    const sale = `INSERT INTO stock_moves (product_id, kind, on_hand_delta)
      VALUES ('${productId}', 'sold_in_shop', -1)`;
    const [waiting] = await queueBehind(market, sale, () => setTo(3, 10));
    expect(waiting.body).toMatchObject({ code: 'stock_moved', onHand: 9 });
  });
});

describe('undo', () => {
  test('writes the opposite once, even when asked twice at once', async () => {
    const { adjust, undo, figures, moves } = await openShop(market, { stock: 10 });
    const { batchId } = (await adjust('received', 240)).body;
    await adjust('sold_in_shop', -1);
    const answers = await Promise.all([undo(batchId), undo(batchId)]);
    expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
    expect(await figures()).toEqual([9, 0, 9]);
    const history = await moves();
    expect(history.map((move) => move.undone)).toEqual([false, false, true, false]);
    expect((await undo(history[0].batchId)).body.code).toBe('cannot_undo');
  });

  test('is refused below zero, and after a count or a set', async () => {
    const { adjust, undo, setTo, count, figures } = await openShop(market, { stock: 0 });
    const received = (await adjust('received', 5)).body;
    const sold = (await adjust('sold_in_shop', -1)).body;
    expect((await undo(received.batchId)).body).toMatchObject({ code: 'below_zero', onHand: 4 });
    const set = (await setTo(8, 4)).body;
    expect((await undo(sold.batchId)).body.code).toBe('cannot_undo');
    await count(8, now());
    expect((await undo(set.batchId)).body.code).toBe('cannot_undo');
    expect(await figures()).toEqual([8, 0, 8]);
  });
});

test("the database refuses the operator's edits that would unbalance the ledger", async () => {
  const { productId } = await openShop(market);
  const other = await market.vendor();
  const importing = `SET LOCAL marketplace.import_batch = '${productId}';`;
  const copyWith = (figure: string) => `
    INSERT INTO products (vendor_id, category_id, name, name_key, words, price, ${figure})
    SELECT vendor_id, category_id, name, name_key, words, price, 1 FROM products`;
  const refusals = {
    'UPDATE stock_moves SET delta = 1': 'cannot be changed or removed',
    'UPDATE stock_moves SET note = NULL': 'cannot be changed or removed',
    'DELETE FROM stock_moves': 'cannot be changed or removed',
    'TRUNCATE stock_moves': 'cannot be changed or removed',
    'UPDATE products SET on_hand = 99': 'only through a stock move',
    'UPDATE products SET committed = 1': 'only through a stock move',
    [`UPDATE products SET vendor_id = '${other.id}'`]: 'stays with its store',
    [`${importing} UPDATE products SET committed = 1`]: 'only through a stock move',
    [copyWith('on_hand')]: 'starts with no stock',
    [`${importing} ${copyWith('committed')}`]: 'starts with no stock',
    [`INSERT INTO stock_moves (product_id, kind, on_hand_delta)
      VALUES ('${productId}', 'lost', -11)`]: 'cannot be negative',
  };
  for (const [statement, message] of Object.entries(refusals)) {
    await expect(market.sql(statement)).rejects.toThrow(message);
  }
  expect(await unbalancedProducts(market)).toEqual([]);
});

test('history pages without gaps, and filters by kind and batch', async () => {
  const { vendor, productId, adjust } = await openShop(market);
  const lines = Array.from({ length: 25 }, () => ({ productId, delta: 1 }));
  const { batchId } = await vendor.call('POST /stock-moves', { body: { kind: 'received', lines } });
  await adjust('expired', -1);
  const first = await vendor.call('GET /stock-moves', { query: { batchId } });
  const second = await vendor.call('GET /stock-moves', {
    query: { batchId, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map((move) => move.onHandAfter)).toEqual(
    lines.map((_, index) => 35 - index),
  );
  expect(second.nextCursor).toBeNull();
  const expired = await vendor.call('GET /stock-moves', { query: { kind: 'expired' } });
  expect(expired.items).toMatchObject([{ productName: 'Oat milk', onHandDelta: -1 }]);
});
