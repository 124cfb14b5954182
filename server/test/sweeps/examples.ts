import { randomUUID } from 'node:crypto';
import type { Role, RouteKey } from '@marketplace/contract';
import { homeAddress, newPhone, STAND_IN_CODE, storeAddress } from '../../../test-support/fixtures';
import { failOrder } from '../../src/modules/deliveries';
import { picture, upload, type World } from './world';

interface Example {
  /** Stated here apart from the contract, so that widening a route's access fails a test. */
  open: 'public' | Role[];
  /** The worst approval that is still let in. */
  even?: 'pending' | 'suspended';
  /** The request names something of the world's people, which nobody else may find. */
  owned?: true;
  /** Each request starts a process, so the odd-input sweep sends only a share of its cases. */
  costly?: true;
  /** A request that succeeds when `who` is the world's person of that role. */
  input?: (world: World, who) => unknown;
}

const anyone = (input?: Example['input']): Example => ({ open: 'public', input });
const openTo =
  (...open: Role[]) =>
  (input?: Example['input'], more?: Partial<Example>): Example => ({ open, input, ...more });
const signedIn = openTo('customer', 'vendor', 'partner');
const customers = openTo('customer');
const vendors = openTo('vendor');
const partners = openTo('partner');
const traders = openTo('customer', 'vendor');
const payees = openTo('vendor', 'partner');

const owned = { owned: true } as const;
const pending = { even: 'pending' } as const;
const suspended = { even: 'suspended' } as const;

const at = ({ id }, body?) => ({ params: { id }, body });
const now = () => new Date().toISOString();
const store = () => ({
  storeName: 'Corner shop',
  ownerName: 'Test owner',
  phone: newPhone(),
  category: 'Groceries',
  pickupAddress: storeAddress,
});
const address = { ...homeAddress, line2: 'Flat 2', approximate: true, isDefault: false };
const productDetails = () => ({
  name: 'Green tea',
  categoryId: 'drinks',
  price: 500,
  compareAt: 600,
  cost: 200,
  description: 'Loose leaf',
  lowStockThreshold: 2,
  tags: ['tea'],
  photos: [],
  active: true,
  sku: randomUUID(),
  barcode: randomUUID(),
});
const adjustment = ({ product }) => ({
  body: {
    kind: 'received',
    note: 'Van',
    lines: [{ productId: product.id, delta: 5, cost: 987_654 }],
  },
});
const batch = async (world) => ({
  id: (await world.vendor.call('POST /stock-moves', adjustment(world))).batchId,
});
const sheet = () => ({ body: Buffer.from('Name,Price,Qty\nCocoa,4.50,3\nMint,2.00,1\n') });
const preview = ({ vendor }) => vendor.call('POST /imports', sheet());

/** One entry for every route. The access and odd-input sweeps both start from these. */
export const examples: Record<RouteKey, Example> = {
  'GET /health': anyone(),
  'GET /config': anyone(),
  'GET /categories': anyone(),
  'GET /geo/search': anyone(() => ({ query: { q: 'port', lat: 45, lng: -122 } })),
  'GET /geo/reverse': anyone(() => ({ query: { lat: 45, lng: -122 } })),
  'GET /photos/:id': anyone(({ photo }) => at({ id: photo.split('/').at(-1) })),
  'POST /photos': vendors(() => ({ body: upload(picture) }), pending),

  'POST /auth/otp/request': anyone(() => ({ body: { phone: newPhone() } })),
  'POST /auth/otp/verify': anyone(async ({ market }) => {
    const body = { phone: newPhone(), code: STAND_IN_CODE, role: 'customer' };
    await market.guest.call('POST /auth/otp/request', { body });
    return { body };
  }),
  'POST /auth/vendor/register': anyone(() => ({
    body: { ...store(), email: `${randomUUID()}@example.com`, password: randomUUID() },
  })),
  'POST /auth/vendor/login': anyone(async ({ market }) => {
    const { email, password } = await market.vendor();
    return { body: { email, password } };
  }),
  'POST /auth/logout': signedIn(undefined, suspended),
  'GET /me': signedIn(undefined, suspended),
  'PATCH /me': signedIn(
    (_, who) => ({ body: { name: 'New name', email: who.email, notificationsEnabled: true } }),
    pending,
  ),
  'POST /me/password': vendors(
    (_, { password }) => ({ body: { currentPassword: password, newPassword: password } }),
    pending,
  ),
  'POST /deletion-requests': signedIn(() => ({ body: {} }), suspended),
  'POST /devices': signedIn(() => ({ body: { token: 'install', platform: 'ios' } })),
  'DELETE /devices': signedIn(() => ({ query: { token: 'install' } })),
  'GET /vendor/store': vendors(undefined, pending),
  'PATCH /vendor/store': vendors(
    (_, who) => ({
      body: { ...store(), phone: who.user.phone ?? undefined, logoUrl: null, isOpen: true },
    }),
    pending,
  ),
  'GET /partner/profile': partners(),
  'PATCH /partner/profile': partners(() => ({
    body: { name: 'Pat', vehicle: 'car', online: true },
  })),

  'GET /addresses': customers(),
  'POST /addresses': customers(() => ({ body: address })),
  'PATCH /addresses/:id': customers(
    ({ customer }) => at({ id: customer.addressId }, address),
    owned,
  ),
  'DELETE /addresses/:id': customers(async (world) => at(await world.addAddress()), owned),

  'GET /stores': signedIn(),
  'GET /stores/:id': signedIn(({ vendor }) => at(vendor)),
  'GET /products': signedIn(),
  'GET /products/:id': signedIn(({ product }) => at(product)),
  'POST /vendor/products': vendors(({ vendor, photo }, who) => ({
    body: { ...productDetails(), stock: 3, photos: who.id === vendor.id ? [photo] : [] },
  })),
  'GET /vendor/products': vendors(),
  'GET /vendor/products/:id': vendors(({ product }) => at(product), owned),
  'PATCH /vendor/products/:id': vendors(
    async ({ addProduct }) => at(await addProduct(), { ...productDetails(), archived: false }),
    owned,
  ),
  'DELETE /vendor/products/:id': vendors(async (world) => at(await world.addProduct()), owned),
  'GET /vendor/count-sheet': vendors(),

  'POST /stock-moves': vendors(async (world) => {
    const { body } = adjustment(world);
    const setTo = { productId: (await world.addProduct()).id, setOnHand: 4, seenOnHand: 10 };
    return { body: { ...body, kind: 'correction', lines: [...body.lines, setTo] } };
  }, owned),
  'GET /stock-moves': vendors(),
  'POST /stock-counts': vendors(async ({ addProduct }) => {
    const lines = [{ productId: (await addProduct()).id, counted: 7, countedAt: now() }];
    return { body: { sentAt: now(), dryRun: false, lines } };
  }, owned),
  'GET /stock-batches/:id': vendors(async (world) => at(await batch(world)), owned),
  'POST /stock-batches/:id/undo': vendors(async (world) => at(await batch(world), {}), owned),
  'GET /vendor/stock-summary': vendors(),
  'GET /vendor/reorder': vendors(),

  'POST /imports': vendors(sheet, { costly: true }),
  'GET /imports/:id/rows': vendors(async (world) => at(await preview(world)), owned),
  'POST /imports/:id/apply': vendors(async (world) => at(await preview(world), {}), {
    ...owned,
    costly: true,
  }),
  'GET /exports/products.csv': vendors(),
  'GET /exports/stock-moves.csv': vendors(),
  'GET /exports/template.csv': vendors(),

  'POST /orders': customers(({ customer: { addressId }, product: { id, price } }) => {
    const lines = [{ productId: id, qty: 1, price }];
    return { body: { addressId, payMethod: 'cod', notes: 'Ring twice', lines } };
  }, owned),
  'GET /orders': traders(),
  'GET /orders/:id': traders(({ onTheRoad }) => at(onTheRoad), owned),
  'POST /orders/:id/status': traders(async ({ addOrder }, who) => {
    const status = who.user.role === 'vendor' ? 'rejected' : 'cancelled';
    return at(await addOrder(), { status, reason: 'Sorry', noneLeft: [] });
  }, owned),
  'POST /orders/:id/stock-follow-up': vendors(async ({ market, orderAt }) => {
    const order = await orderAt('accepted');
    await failOrder(market.context, order.id, 'No riders');
    return at(order, { productIds: [randomUUID()] });
  }, owned),
  'POST /orders/:id/pay': customers(
    async ({ addOrder }) => at(await addOrder('online'), { outcome: 'paid', payMethod: 'online' }),
    owned,
  ),
  'GET /vendor/dashboard': vendors(),

  'GET /deliveries': partners(),
  'GET /deliveries/:id': partners(({ onTheRoad }) => at(onTheRoad), owned),
  'POST /deliveries/:id/status': partners(async ({ market, partner, orderAt }) => {
    const order = await orderAt('accepted');
    await market.assign(order, partner);
    return at(order, { status: 'declined', code: '0000', reason: 'Too far' });
  }, owned),
  'POST /deliveries/:id/location': partners(
    ({ onTheRoad }) => at(onTheRoad, { lat: 45.5, lng: -122.6, at: now() }),
    owned,
  ),

  'GET /settlements': payees(),
  'GET /settlements/:id': payees(
    async (_, who) => at((await who.call('GET /settlements')).items[0]),
    owned,
  ),
  'GET /earnings': payees(),
};
