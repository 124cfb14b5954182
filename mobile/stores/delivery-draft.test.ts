import AsyncStorage from '@react-native-async-storage/async-storage';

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
import { useOverlayStore } from './overlays';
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

test('a delivery whose key the server has forgotten is reopened, and not sent again', () => {
  freezeDelivery();
  useDeliveryDraft.setState({ frozenAt: Date.now() - 7 * 24 * 60 * 60 * 1000 });
  expect(freezeDelivery()).toBeNull();
  expect(useDeliveryDraft.getState()).toMatchObject({ retryKey: null, lines: [{}, {}] });
});

test('a draft that the phone cannot keep stays on screen, with a warning', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  setDeliveryReference('Note 8');
  await new Promise((resolve) => setTimeout(resolve));
  expect(useOverlayStore.getState().toast.message).toMatch('could not keep');
  expect(useDeliveryDraft.getState().reference).toBe('Note 8');
});
