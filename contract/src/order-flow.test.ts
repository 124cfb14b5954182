import { expect, test } from 'vitest';
import { actors, nextStatuses, orderStatuses, vendorTabStatuses } from './order-flow';

const FAIL = ['partner: failed', 'operator: failed'];

test('these are the only moves of an order', () => {
  const movesFrom = (status) =>
    actors.flatMap((actor) => nextStatuses(status, actor).map((next) => `${actor}: ${next}`));
  expect(Object.fromEntries(orderStatuses.map((status) => [status, movesFrom(status)]))).toEqual({
    placed: ['customer: cancelled', 'vendor: accepted', 'vendor: rejected', 'system: cancelled'],
    accepted: ['vendor: preparing', ...FAIL],
    preparing: ['vendor: ready', ...FAIL],
    ready: ['partner: picked_up', ...FAIL],
    picked_up: ['partner: out_for_delivery', ...FAIL],
    out_for_delivery: ['partner: delivered', ...FAIL],
    delivered: [],
    rejected: [],
    cancelled: [],
    failed: [],
  });
});

test('every status is on exactly one of the vendor’s tabs', () => {
  expect(Object.values(vendorTabStatuses).flat().sort()).toEqual([...orderStatuses].sort());
});
