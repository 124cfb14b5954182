import { readDelivery } from '@/lib/stock/delivery';
import { readJson } from '@/lib/storage';
import { ownProduct } from '@/testing/own-products';

import {
  addToDelivery,
  changeDeliveryLine,
  freezeDelivery,
  reopenDelivery,
  setDeliveryReference,
  useDeliveryDraft,
} from './delivery-draft';
import { clearUserStores } from './user-store';

jest.mock('@/lib/random-id', () => ({ randomId: () => require('node:crypto').randomUUID() }));

const read = () => readDelivery(useDeliveryDraft.getState(), 'USD');

beforeEach(async () => {
  await clearUserStores();
  for (const id of ['milk', 'eggs', 'milk']) addToDelivery(ownProduct(id));
});

test('scans add up on one line, and the whole delivery is one batch', () => {
  changeDeliveryLine('eggs', { quantity: '12', cost: '0.30' });
  setDeliveryReference(' Note 7 ');
  expect(read()).toEqual({
    body: {
      kind: 'received',
      note: 'Note 7',
      lines: [
        { productId: 'milk', delta: 2, cost: null },
        { productId: 'eggs', delta: 12, cost: 30 },
      ],
    },
  });
});

test.each([{ quantity: '' }, { quantity: '0' }, { cost: 'free' }])('%j names its line', (typed) => {
  changeDeliveryLine('eggs', typed);
  expect(read()).toMatchObject({ mistakeIn: { productId: 'eggs', ...typed } });
});

test('a delivery that was sent keeps its key and its lines until it is refused', async () => {
  const sent = read();
  const retryKey = freezeDelivery();
  addToDelivery(ownProduct('tea'));
  expect(read()).toEqual(sent);
  expect(freezeDelivery()).toBe(retryKey);
  expect((await readJson('user.delivery')).state).toEqual(useDeliveryDraft.getState());
  reopenDelivery();
  expect(freezeDelivery()).not.toBe(retryKey);
});

test('a full delivery takes more of its products, but no other', () => {
  const [line] = useDeliveryDraft.getState().lines;
  useDeliveryDraft.setState({
    lines: Array.from({ length: 2000 }, (_, n) => ({ ...line, productId: `p${n}` })),
  });
  expect(addToDelivery(ownProduct('p7'))).toBe(true);
  expect(addToDelivery(ownProduct('tea'))).toBe(false);
});
