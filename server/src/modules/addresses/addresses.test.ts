import { limits } from '@marketplace/contract';
import { expect, test } from 'vitest';
import { type Customer, homeAddress } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';

const market = sharedMarket();

const add = (customer: Customer, details = {}) =>
  customer.call('POST /addresses', { body: { ...homeAddress, ...details } });
const change = (customer: Customer, id: string, body = {}) =>
  customer.call('PATCH /addresses/:id', { params: { id }, body });
async function defaults(customer: Customer) {
  const { items } = await customer.call('GET /addresses');
  return items.filter(({ isDefault }) => isDefault).map(({ id }) => id);
}

test('the first address is the default, until another is chosen', async () => {
  const customer = await market.customer();
  const work = await add(customer, { label: 'Work' });
  expect(await defaults(customer)).toEqual([customer.addressId]);
  await change(customer, work.id, { isDefault: true });
  expect(await defaults(customer)).toEqual([work.id]);
  const gym = await add(customer, { label: 'Gym', isDefault: true });
  expect(await defaults(customer)).toEqual([gym.id]);
  expect((await customer.call('GET /addresses')).items[0]).toEqual(gym);
});

test('there is always one default while there is an address', async () => {
  const customer = await market.customer();
  expect((await change(customer, customer.addressId, { isDefault: false })).isDefault).toBe(true);
  const work = await add(customer, { label: 'Work' });
  await change(customer, customer.addressId, { isDefault: false });
  expect(await defaults(customer)).toEqual([work.id]);
  await customer.call('DELETE /addresses/:id', { params: { id: work.id } });
  expect(await defaults(customer)).toEqual([customer.addressId]);
  await customer.call('DELETE /addresses/:id', { params: { id: customer.addressId } });
  expect((await customer.call('GET /addresses')).items).toEqual([]);
});

test('addresses saved at the same moment keep to the limit and to one default', async () => {
  const customer = await market.customer();
  const body = { ...homeAddress, isDefault: true };
  const answers = await Promise.all(
    Array.from({ length: limits.addresses + 2 }, () =>
      customer.attempt('POST /addresses', { body }),
    ),
  );
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(limits.addresses - 1);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(3);
  expect(await defaults(customer)).toHaveLength(1);
});

test('an address typed by hand stays approximate until its pin is moved', async () => {
  const customer = await market.customer();
  const typed = await add(customer, { approximate: true, line2: 'Flat 2' });
  expect(await change(customer, typed.id, { line2: null })).toEqual({ ...typed, line2: null });
  expect((await change(customer, typed.id, { lat: 45.6 })).approximate).toBe(false);
});

test('the list pages', async () => {
  const customer = await market.customer();
  await Promise.all([add(customer), add(customer)]);
  const first = await customer.call('GET /addresses', { query: { limit: 2 } });
  const second = await customer.call('GET /addresses', {
    query: { limit: 2, cursor: first.nextCursor! },
  });
  expect([...first.items, ...second.items]).toEqual((await customer.call('GET /addresses')).items);
  expect(second.nextCursor).toBeNull();
});

test("someone else's address is not found", async () => {
  const [owner, other] = [await market.customer(), await market.customer()];
  const params = { id: owner.addressId };
  expect(
    (await other.attempt('PATCH /addresses/:id', { params, body: { label: 'Mine' } })).status,
  ).toBe(404);
  expect((await other.attempt('DELETE /addresses/:id', { params })).status).toBe(404);
  expect((await owner.call('GET /addresses')).items).toMatchObject([homeAddress]);
});
