import { readJson, writeJson } from '@/lib/storage';
import { fakeServer, unreachable } from '@/testing/fake-server';
import { ownProduct } from '@/testing/own-products';
import { product } from '@/testing/products';

import { addToCart, useCartStore } from './cart';
import { placeOrder } from './checkout';
import { setCount, startCount, useCountDraft } from './count-draft';
import { useCountSheet } from './count-sheet';
import { addToDelivery, freezeDelivery, useDeliveryDraft } from './delivery-draft';
import { startQuickMoves, tapStock } from './quick-move-sender';
import { useQuickMoves } from './quick-moves';
import { clearUserStores, createUserStore, loadUserStores } from './user-store';

jest.mock('@/lib/random-id', () => ({ randomId: () => 'key' }));

const NOW = 1_800_000_000_000;
const cartLine = {
  productId: 'milk',
  vendorId: 'bakery',
  qty: 2,
  priceSnapshot: 500,
  name: 'milk',
  storeName: 'Bakery',
  photo: null,
  stock: 10,
  onSale: true,
};

// These are on people's phones. Never edit one: raise the store's version and migrate it.
const VERSION_1 = {
  cart: {
    lines: [cartLine],
    notes: '',
    changes: [],
    attempt: {
      retryKey: 'key',
      startedAt: NOW,
      addressId: 'home',
      payMethod: 'cod',
      notes: '',
      lines: [cartLine],
    },
  },
  count: {
    counts: { milk: { typed: '4', at: NOW } },
    revision: 1,
    retryKey: null,
    applied: { batchIds: [], products: 0, staleIds: [] },
  },
  'count-sheet': { scope: 'Dairy', recount: false, products: [['milk', 'Milk', 'M1', null]] },
  delivery: {
    lines: [
      { productId: 'milk', name: 'milk', code: null, lastCost: null, quantity: '1', cost: '' },
    ],
    reference: '',
    retryKey: 'key',
    frozenAt: NOW,
  },
  'quick-moves': {
    waiting: [{ retryKey: 'key', productId: 'milk', name: 'milk', delta: -1, sentAt: NOW + 500 }],
    held: { milk: { onHand: 10, committed: 0, stock: 10 } },
    refused: [],
  },
};

const STORES = {
  cart: useCartStore,
  count: useCountDraft,
  'count-sheet': useCountSheet,
  delivery: useDeliveryDraft,
  'quick-moves': useQuickMoves,
};

async function doSomeWork() {
  fakeServer({ 'POST /orders': unreachable, 'POST /stock-moves': unreachable });
  addToCart(product('milk'), 2);
  await expect(placeOrder({ addressId: 'home', payMethod: 'cod' })).rejects.toThrow('offline');
  startCount('Dairy', [['milk', 'Milk', 'M1', null]]);
  setCount('milk', '4');
  addToDelivery(ownProduct('milk'));
  freezeDelivery();
  const stop = startQuickMoves();
  tapStock(ownProduct('milk'), -1);
  await jest.advanceTimersByTimeAsync(1000);
  stop();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await clearUserStores();
});

test.each(Object.keys(STORES))(
  'a %s stored by version 1 opens as the same work done today',
  async (name) => {
    await doSomeWork();
    const today = STORES[name].getState();
    await clearUserStores();
    await writeJson(`user.${name}`, { version: 1, state: VERSION_1[name] });
    await loadUserStores();
    expect(STORES[name].getState()).toEqual(today);
  },
);

test('a later version gets what the earlier one stored, and keeps its own form', async () => {
  const useNotes = createUserStore(
    { name: 'notes', version: 2, migrate: ({ note }) => ({ notes: [note] }) },
    () => ({ notes: [] }),
  );
  await writeJson('user.notes', { version: 1, state: { note: 'Ring twice' } });
  await loadUserStores();
  expect(useNotes.getState()).toEqual({ notes: ['Ring twice'] });
  expect(await readJson('user.notes')).toEqual({ version: 2, state: { notes: ['Ring twice'] } });
});
