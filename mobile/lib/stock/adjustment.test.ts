import { planAdjustment, soldOutAdjustment } from './adjustment';
import { figuresOf } from './figures';

const now = figuresOf(10, 3);
const plan = (entry) =>
  planAdjustment('milk', now, {
    mode: 'add',
    quantity: '1',
    kind: null,
    note: '',
    seenOnHand: 10,
    ...entry,
  });

test('adding and removing send a difference, and show the result first', () => {
  expect(plan({ quantity: '5', note: ' Monday ' }).outcome).toEqual({
    body: { kind: 'received', note: 'Monday', lines: [{ productId: 'milk', delta: 5 }] },
    after: { onHand: 15, committed: 3, stock: 12 },
  });
  expect(plan({ mode: 'remove', quantity: '9', kind: 'damaged' }).outcome).toEqual({
    body: { kind: 'damaged', lines: [{ productId: 'milk', delta: -9 }] },
    after: { onHand: 1, committed: 3, stock: 0 },
  });
});

test('"Set to" sends the figure that the vendor saw, even when it has moved since', () => {
  expect(plan({ mode: 'set', quantity: '0', seenOnHand: 12 }).outcome).toMatchObject({
    body: { kind: 'correction', lines: [{ productId: 'milk', setOnHand: 0, seenOnHand: 12 }] },
  });
});

test('only reasons that fit the direction are offered or kept', () => {
  expect(plan({ kind: 'damaged' })).toMatchObject({
    kind: 'received',
    reasons: ['received', 'returned', 'correction'],
  });
  expect(plan({ mode: 'set', quantity: '4', kind: 'lost' }).kind).toBe('lost');
  expect(plan({ mode: 'set', quantity: '40', kind: 'lost' }).kind).toBe('correction');
});

test.each([
  ['add', '', 'Enter a whole number'],
  ['add', '1.5', 'Enter a whole number'],
  ['add', '1e3', 'Enter a whole number'],
  ['add', '-2', 'Enter a whole number'],
  ['add', '0', 'Enter 1 or more'],
  ['set', '5012345678900', 'Enter 1,000,000 or less'],
  ['remove', '11', 'You have only 10 on hand'],
])('%s "%s" is refused before it is sent', (mode, quantity, problem) => {
  expect(plan({ mode, quantity }).outcome).toEqual({ problem });
});

test('sold out leaves on hand what open orders hold', () => {
  expect(soldOutAdjustment('milk', now).lines).toEqual([
    { productId: 'milk', setOnHand: 3, seenOnHand: 10 },
  ]);
});
