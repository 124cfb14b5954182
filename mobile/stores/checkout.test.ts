import { onlineManager } from '@tanstack/react-query';

import { ApiError, request } from '@/lib/api';
import { readJson } from '@/lib/storage';
import { product, quantities } from '@/testing/products';

import { addToCart, useCartStore } from './cart';
import { placeOrder } from './checkout';
import { clearUserStores } from './user-store';

jest.mock('@/lib/api', () => ({ ...jest.requireActual('@/lib/api'), request: jest.fn() }));
jest.mock('@/lib/random-id', () => ({ randomId: () => require('node:crypto').randomUUID() }));

const cash = { addressId: 'home', payMethod: 'cod' };
const placed = { orders: [{ id: 'order' }] };
const cart = () => useCartStore.getState();
const sent = () => request.mock.calls.map(([, input]) => input);

async function failWith(code, details) {
  request.mockRejectedValueOnce(new ApiError(code, code, details));
  await expect(placeOrder(cash)).rejects.toMatchObject({ code });
}

beforeEach(async () => {
  request.mockReset().mockResolvedValue(placed);
  onlineManager.setOnline(true);
  await clearUserStores();
  addToCart(product('bread'), 2);
});

test('a checkout sends the prices that were shown, then empties the cart', async () => {
  useCartStore.setState({ notes: 'Ring twice' });
  await expect(placeOrder(cash)).resolves.toEqual(placed.orders);
  expect(sent()[0].body).toEqual({
    ...cash,
    notes: 'Ring twice',
    lines: [{ productId: 'bread', qty: 2, price: 500 }],
  });
  expect(cart()).toMatchObject({ lines: [], notes: '', attempt: null });
});

test('a refusal mends the cart, and the next try is a new attempt', async () => {
  await failWith('out_of_stock', {
    problems: [{ code: 'out_of_stock', productId: 'bread', available: 1 }],
  });
  expect(quantities(cart().lines)).toEqual({ bread: 1 });
  await placeOrder(cash);
  expect(sent()[1].body.lines[0].qty).toBe(1);
  expect(sent()[1].retryKey).not.toBe(sent()[0].retryKey);
});

test.each(['timed_out', 'offline', 'internal', 'service_down'])(
  'after "%s" the saved attempt is sent again unchanged, whatever has changed since',
  async (code) => {
    await failWith(code);
    expect((await readJson('user.cart')).state.attempt.retryKey).toBe(sent()[0].retryKey);

    addToCart(product('cake'), 1);
    await placeOrder({ addressId: 'work', payMethod: 'online' });
    expect(sent()[1]).toEqual(sent()[0]);
    expect(quantities(cart().lines)).toEqual({ cake: 1 });
  },
);

test.each(['not_signed_in', 'too_many_requests'])(
  '"%s" ends a first try, but leaves an unanswered one open',
  async (code) => {
    await failWith(code);
    expect(cart().attempt).toBeNull();
    await failWith('timed_out');
    await failWith(code);
    expect(cart().attempt.retryKey).toBe(sent()[1].retryKey);
  },
);

test('two taps share one key, and take the lines out once', async () => {
  const both = Promise.all([placeOrder(cash), placeOrder(cash)]);
  addToCart(product('bread'), 1);
  await both;
  expect(sent()[1]).toEqual(sent()[0]);
  expect(quantities(cart().lines)).toEqual({ bread: 1 });
});

test('an attempt that the server has forgotten is dropped, never sent again', async () => {
  await failWith('timed_out');
  const eightDaysAgo = Date.now() - 8 * 24 * 60 * 60 * 1000;
  useCartStore.setState({ attempt: { ...cart().attempt, startedAt: eightDaysAgo } });
  await expect(placeOrder(cash)).rejects.toThrow('Check Orders');
  expect(sent()).toHaveLength(1);
  expect(cart().attempt).toBeNull();
});

test('offline, nothing is sent and no attempt is left open', async () => {
  onlineManager.setOnline(false);
  await expect(placeOrder(cash)).rejects.toThrow("You're offline");
  expect(sent()).toEqual([]);
  expect(cart()).toMatchObject({ attempt: null, lines: [{ qty: 2 }] });
});
