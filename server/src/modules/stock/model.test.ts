import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { figures, unbalancedProducts } from '../../../test/ledger';
import { sharedMarket } from '../../../test/market';
import { now } from '../../../test/shop';

const market = sharedMarket();

const step = fc.record({
  action: fc.constantFrom(
    ...['order', 'order', 'order', 'cancel', 'reject', 'rejectNoneLeft', 'failInShop'],
    ...['deliver', 'failOnRoad', 'add', 'remove', 'set', 'setBlind', 'count', 'undo', 'undo'],
  ),
  pick: fc.nat(9),
  qty: fc.integer({ min: 1, max: 6 }),
  retry: fc.boolean(),
});

/** Each action does one thing to the server, and the same to plain numbers. */
function actionsFor({ vendor, customer, partner }) {
  const open = [];
  const batches = [];
  let clock = 0;

  async function send(person, key, input, retry) {
    const request = { ...input, retryKey: randomUUID() };
    const answers = await Promise.all(
      (retry ? [1, 2] : [1]).map(() => person.attempt(key, request)),
    );
    expect(answers.at(-1).body).toEqual(answers[0].body);
    return answers[0];
  }

  async function byHand({ item, retry }, key, body, change, { allowed = true, sets = false } = {}) {
    const answer = await send(vendor, key, { body }, retry);
    expect(answer.status).toBe(allowed ? 200 : 409);
    if (!allowed) return;
    item.onHand += change;
    batches.push({ id: answer.body.batchId, item, change, at: ++clock });
    if (sets) item.setAt = clock;
  }

  const adjust = (args, kind, line, change, rules) => {
    const lines = [{ productId: args.item.id, ...line }];
    return byHand(args, 'POST /stock-moves', { kind, lines }, change, rules);
  };

  const ending =
    (end) =>
    async ({ pick }) => {
      const [held] = open.splice(pick % open.length, 1);
      if (!held) return;
      held.item.committed -= held.qty;
      await end(held, { id: held.order.id });
    };
  const setStatus = (person, params, body) =>
    person.call('POST /orders/:id/status', { params, body });
  const job = (params, status) =>
    partner.call('POST /deliveries/:id/status', { params, body: { status, reason: 'No answer' } });
  const people = { vendor, customer, partner };

  return {
    async order({ item, qty, retry }) {
      const lines = [{ productId: item.id, qty, price: 1000 }];
      const body = { addressId: customer.addressId, payMethod: 'cod', lines };
      const answer = await send(customer, 'POST /orders', { body }, retry);
      const allowed = qty <= item.onHand - item.committed;
      expect(answer.status).toBe(allowed ? 200 : 409);
      if (!allowed) return;
      item.committed += qty;
      open.push({ order: answer.body.orders[0], item, qty });
    },
    cancel: ending((_, params) => setStatus(customer, params, { status: 'cancelled' })),
    reject: ending((_, params) =>
      setStatus(vendor, params, { status: 'rejected', reason: 'Busy' }),
    ),
    rejectNoneLeft: ending(async ({ item }, params) => {
      await setStatus(vendor, params, { status: 'rejected', reason: 'Gone', noneLeft: [item.id] });
      item.onHand = Math.min(item.onHand, item.committed);
      item.setAt = ++clock;
    }),
    failInShop: ending(async ({ order }, params) => {
      await market.advance(order, 'preparing', people);
      await market.assign(order, partner);
      await job(params, 'accepted');
      await job(params, 'failed');
    }),
    deliver: ending(async ({ order, item, qty }) => {
      await market.advance(order, 'delivered', people);
      item.onHand = Math.max(0, item.onHand - qty);
    }),
    failOnRoad: ending(async ({ order }, params) => {
      await market.advance(order, 'out_for_delivery', people);
      await job(params, 'failed');
    }),
    add: (args) => adjust(args, 'received', { delta: args.qty }, args.qty),
    remove: (args) =>
      adjust(args, 'damaged', { delta: -args.qty }, -args.qty, {
        allowed: args.qty <= args.item.onHand,
      }),
    set: (args) => {
      const line = { setOnHand: args.qty, seenOnHand: args.item.onHand };
      return adjust(args, 'correction', line, args.qty - args.item.onHand, { sets: true });
    },
    setBlind: (args) => {
      const line = { setOnHand: args.qty, seenOnHand: args.item.onHand + 1 };
      return adjust(args, 'correction', line, 0, { allowed: false });
    },
    count: (args) => {
      const { item, qty } = args;
      const sentAt = now();
      const body = { sentAt, lines: [{ productId: item.id, counted: qty, countedAt: sentAt }] };
      return byHand(args, 'POST /stock-counts', body, qty - item.onHand, { sets: true });
    },
    async undo({ pick, retry }) {
      const batch = batches.at(-1 - (pick % 3));
      if (!batch) return;
      const { id, item, change, at } = batch;
      const allowed = !batch.undone && item.setAt <= at && item.onHand >= change;
      const answer = await send(vendor, 'POST /stock-batches/:id/undo', { params: { id } }, retry);
      expect(answer.status).toBe(allowed ? 200 : 409);
      if (!allowed) return;
      item.onHand -= change;
      batch.undone = true;
    },
  };
}

test(
  'random trading keeps the figures, the model and the ledger in step',
  { timeout: 240_000 },
  async () => {
    const [vendor, customer, partner] = [
      await market.vendor(),
      await market.customer(),
      await market.partner(),
    ];
    const steps = fc.array(step, { minLength: 30, maxLength: 40 });

    const property = fc.asyncProperty(steps, async (script) => {
      const shelf = [];
      for (const stock of [12, 4]) {
        const { id } = await market.product(vendor, { stock });
        shelf.push({ id, onHand: stock, committed: 0, setAt: 0 });
      }
      const actions = actionsFor({ vendor, customer, partner });
      for (const { action, ...args } of script) {
        await actions[action]({ ...args, item: shelf[args.pick % 2] });
        for (const { id, onHand, committed } of shelf) {
          const forSale = Math.max(0, onHand - committed);
          expect(await figures(vendor, { id })).toEqual([onHand, committed, forSale]);
        }
      }
      expect(await unbalancedProducts(market)).toEqual([]);
    });
    await fc.assert(property, { seed: 20_270_106, numRuns: 15, endOnFailure: true });
  },
);
