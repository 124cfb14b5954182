import { orderStatuses } from '@marketplace/contract';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { BackHandler, Platform } from 'react-native';

import { queryClient } from '@/lib/query/client';
import { saveToken } from '@/lib/storage/token';
import { addToCart } from '@/stores/cart';
import { useCodeRequestStore } from '@/stores/code-request';
import { setCount, startCount } from '@/stores/count-draft';
import { addToDelivery } from '@/stores/delivery-draft';
import { useSession } from '@/stores/session';
import { clearUserStores } from '@/stores/user-store';

import { config, fakeServer, userNamed } from './fake-server';
import { sampleHandlers, sampleReply } from './samples';

jest.mock('@/lib/realtime/socket-client', () => ({
  loadSocketClient: () => new Promise(() => {}),
}));
jest.mock('@/lib/location/background', () => jest.requireActual('@/lib/location/background.web'));
jest.mock('@/lib/push/system-notifications', () =>
  jest.requireActual('@/lib/push/system-notifications.web'),
);

const APP = join(__dirname, '../app');
const ROLE_OF_AREA = { shop: 'customer', sell: 'vendor', deliver: 'partner' };
const OUTSIDE_AREAS = {
  '/': { role: null },
  '/sign-in': { role: 'vendor' },
  '/register': { role: 'vendor' },
  '/code': { role: 'customer' },
  '/approval': { role: 'vendor', user: userNamed('ana', { role: 'vendor', status: 'pending' }) },
};

const addresses = readdirSync(APP, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((address) => {
    if (!address.includes('[id]')) return [address];
    const ids = address.includes('/order/') ? [...orderStatuses.keys()] : [0, 1];
    return ids.map((id) => address.replace('[id]', id));
  });

/** Text outside <Text> is an error on a phone, where a browser shows it. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(strayText);
}

async function settle() {
  // What one answer puts on screen may ask for another.
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(300));
  expect(strayText(screen.UNSAFE_root)).toEqual([]);
}

async function open(address) {
  const role = ROLE_OF_AREA[address.split('/')[1]];
  const session = role ? { role, user: userNamed('ana', { role }) } : OUTSIDE_AREAS[address];
  fakeServer({
    ...sampleHandlers(),
    'GET /config': () => ({ ...config, demo: true }),
    'GET /me': () => session.user,
  });
  useSession.setState({ user: null, config, ...session });
  renderRouter(APP, { initialUrl: address });
  await settle();
}

async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await settle();
}

beforeAll(async () => {
  fakeServer(sampleHandlers());
  // Loading the root layout restores the session, which must end before a test sets its own.
  require('@/app/_layout');
  await new Promise((resolve) => useSession.subscribe(({ ready }) => ready && resolve()));
  await saveToken('token');
  for (const file of readdirSync(APP, { recursive: true })) {
    if (file.endsWith('.tsx')) require(join(APP, file));
  }
}, 600_000);

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  useCodeRequestStore.setState({ asked: { phone: '+14155550123', resendAt: 0 } });
  addToCart(sampleReply('GET /products/:id', 9), 2);
  addToDelivery(sampleReply('GET /vendor/products/:id', 1));
  startCount('Whole store', [['1', 'Milk', null, null]]);
  setCount('1', '4');
});

afterEach(async () => {
  queryClient.clear();
  await clearUserStores();
  expect(console.error).not.toHaveBeenCalled();
});

test.each(addresses)('%s renders', async (address) => {
  await open(address);
  expect(screen).toHavePathname(address);
  expect(screen.getAllByRole('heading')).not.toEqual([]);
  expect(screen.queryAllByLabelText('Loading')).toEqual([]);
  expect(screen.queryByText('This could not be loaded')).toBeNull();
});

test.each([
  ['/register', /^Country code/],
  ['/shop/addresses', /^Edit/],
  ['/shop/search', 'Store'],
  ['/shop/search', 'Price'],
  ['/sell/order/0', 'Reject'],
  ['/sell/profile', /^Store details/],
  ['/sell/stock/1', 'Adjust stock'],
  ['/sell/stock/reorder', 'Share'],
  ['/deliver/active', 'Could not deliver'],
  ['/deliver/profile', /^Vehicle/],
])('%s renders the sheet of %s', async (address, button) => {
  await open(address);
  await press(button);
  expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy();
});

test('going back from signing in leads to the role picker, also by Android’s own button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open('/sign-in');
  if (Platform.OS === 'ios') await press('Back');
  else act(() => void listen.mock.calls.some(([, onPress]) => onPress()));
  await settle();
  expect(screen).toHavePathname('/');
});

test('the demo’s code stands out from its hint', async () => {
  await open('/code');
  expect(screen.getByText(/Any number works, with the code 123456\.$/)).toBeTruthy();
  expect(screen.getByText('123456')).toBeTruthy();
});

test('a double tap opens a screen once', async () => {
  await open('/shop/account');
  const addresses = screen.getByRole('button', { name: /^Addresses/ });
  fireEvent.press(addresses);
  fireEvent.press(addresses);
  await settle();
  await press('Back');
  expect(screen).toHavePathname('/shop/account');
});
