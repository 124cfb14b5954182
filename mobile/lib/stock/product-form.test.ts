import { ownProduct } from '@/testing/own-products';

import { editedFields, productFormOf, productFormSchema } from './product-form';

const saved = productFormOf({ ...ownProduct('Milk'), cost: 120, sku: 'M1', tags: ['a, b'] }, 'USD');
const parse = (changes) => productFormSchema('USD').safeParse({ ...saved, ...changes });
const edits = (changes) => editedFields(saved, { ...saved, ...changes }, parse(changes).data);

test('only edited fields are sent, and never stock', () => {
  expect(edits({})).toEqual({});
  expect(edits({ price: '6,5', stock: '99' })).toEqual({ price: 650 });
});

test('a blank clears an optional field, and 0 is a cost', () => {
  expect(edits({ cost: '', sku: ' ' })).toEqual({ cost: null, sku: null });
  expect(edits({ cost: '0' })).toEqual({ cost: 0 });
});

test.each([
  ['price', '0', 'The price must be more than 0'],
  ['price', '', 'Enter a price'],
  ['price', '1,234', 'Enter an amount, such as 4.50'],
  ['tags', `ok, ${'x'.repeat(41)}`, 'Use at most 40 characters'],
])('%s "%s" is reported on its own field', (name, typed, message) => {
  expect(parse({ [name]: typed }).error.issues).toMatchObject([{ path: [name], message }]);
});
