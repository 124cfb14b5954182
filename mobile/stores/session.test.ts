import { config, refusal, unreachable, userNamed } from '@/testing/fake-server';

const ana = userNamed('ana');
const notSignedIn = () => refusal(401, { code: 'not_signed_in', message: 'Sign in' });

let disk;

/** Starts the app anew on the same device. */
async function launch(handlers = {}) {
  jest.clearAllTimers();
  jest.resetModules();
  const storage = require('@react-native-async-storage/async-storage');
  storage.__INTERNAL_MOCK_STORAGE__ = disk;
  const server = require('@/testing/fake-server').fakeServer(handlers);
  const session = require('./session');
  const cart = require('./user-store').createUserStore({ name: 'cart', version: 1 }, () => ({
    lines: 0,
  }));
  await session.restoreSession();
  return {
    ...session,
    ...require('@/lib/api'),
    ...require('@/lib/query/client'),
    server,
    cart,
    state: session.useSession.getState,
  };
}

async function signedInWithCart(handlers) {
  const app = await launch(handlers);
  await app.signIn({ token: 'secret', user: ana }, config);
  app.cart.setState({ lines: 2 });
  app.queryClient.setQueryData(['GET /orders', {}], { items: ['an order'] });
  await jest.advanceTimersByTimeAsync(1000);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  disk = {};
  globalThis.keychain?.clear();
});

test('a restart with no network keeps the user, the cart and the cache', async () => {
  await signedInWithCart();
  const app = await launch();
  expect(app.state()).toMatchObject({ ready: true, user: ana, config });
  expect(app.cart.getState().lines).toBe(2);
  expect(app.queryClient.getQueryData(['GET /orders', {}])).toEqual({ items: ['an order'] });
  expect(app.server.calls).toEqual([]);
});

test('the token is only in the keychain, readable while the phone is locked', async () => {
  await signedInWithCart();
  expect(require('expo-secure-store').setItemAsync).toHaveBeenCalledWith(
    'session.token',
    'secret',
    {
      keychainAccessible: 'after-first-unlock',
    },
  );
  expect(JSON.stringify(disk)).not.toContain('secret');
});

test('a reinstall starts signed out, though the keychain survived it', async () => {
  await signedInWithCart();
  disk = {};
  const app = await launch();
  expect(app.areaOf(app.state())).toBeNull();
  expect(globalThis.keychain.size).toBe(0);
});

test('damaged storage reads as empty', async () => {
  await signedInWithCart();
  disk['user.cart'] = disk['server.cache.1'] = '{"broken';
  const app = await launch();
  expect([app.state().user, app.cart.getState().lines]).toEqual([ana, 0]);
});

test('signing out forgets everything, even offline', async () => {
  const app = await signedInWithCart({ 'POST /auth/logout': unreachable });
  await app.signOut();
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.areaOf(app.state())).toBeNull();
  expect(app.cart.getState().lines).toBe(0);
  expect(globalThis.keychain.size).toBe(0);
  expect(JSON.stringify(disk)).not.toMatch(/ana|an order|lines/);
});

test.each([
  ['the same user', ana, 2],
  ['someone else', userNamed('ben'), 0],
])('after a 401 and a restart, %s finds the right cart', async (_, user, lines) => {
  const before = await signedInWithCart({ 'GET /me': notSignedIn });
  await expect(before.request('GET /me')).rejects.toThrow('Sign in');
  await jest.advanceTimersByTimeAsync(0);
  expect(before.state()).toMatchObject({ user: null, role: 'customer', expired: true });

  const app = await launch();
  await app.signIn({ token: 'new', user }, config);
  expect(app.cart.getState().lines).toBe(lines);
  expect(app.queryClient.getQueryData(['GET /orders', {}])).toBeUndefined();
});

test("when the token turns out to be someone else's, nothing of the saved user remains", async () => {
  const app = await signedInWithCart();
  app.syncSession({ user: userNamed('ben', { role: 'vendor' }) });
  await jest.advanceTimersByTimeAsync(0);
  expect([app.areaOf(app.state()), app.cart.getState().lines]).toEqual(['sell', 0]);
  expect(app.queryClient.getQueryData(['GET /orders', {}])).toBeUndefined();
});

test('a wrong password, also a 401, does not sign out', async () => {
  const wrong = () => refusal(401, { code: 'wrong_password', message: 'Wrong' });
  const app = await signedInWithCart({ 'POST /me/password': wrong });
  await expect(app.request('POST /me/password', { body: {} })).rejects.toThrow('Wrong');
  expect(app.state().user).toEqual(ana);
});

test('the saved cache has no handover code, few pages, and the newest answers that fit', async () => {
  const { queryClient } = await signedInWithCart();
  for (let id = 0; id < 10; id += 1) {
    queryClient.setQueryData(['GET /products/:id', { id }], 'x'.repeat(100_000), {
      updatedAt: id + 1,
    });
  }
  queryClient.setQueryData(['GET /orders/:id', {}], { number: 7, handoverCode: '4821' });
  queryClient.setQueryData(['GET /stores', {}, 'pages'], {
    pages: [1, 2, 3],
    pageParams: [1, 2, 3],
  });
  await jest.advanceTimersByTimeAsync(1000);

  const restored = (await launch()).queryClient;
  expect(restored.getQueryData(['GET /orders/:id', {}])).toEqual({ number: 7 });
  expect(restored.getQueryData(['GET /stores', {}, 'pages']).pages).toEqual([1, 2]);
  const products = restored.getQueriesData({ queryKey: ['GET /products/:id'] });
  expect(products.map(([key]) => key[1].id)).toEqual([9, 8, 7, 6, 5]);
});
