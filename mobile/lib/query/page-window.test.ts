import { queryClient } from './client';
import { PageWindow } from './page-window';

const key = ['GET /vendor/products', {}, 'pages'];
const pageCount = () => queryClient.getQueryData(key).pages.length;

function twoHundredPages() {
  const numbers = [...Array(200).keys()];
  queryClient.setQueryData(key, {
    pages: numbers.map((n) => ({ items: Array(50).fill(n), nextCursor: `c${n + 1}` })),
    pageParams: numbers.map((n) => (n === 0 ? undefined : `c${n}`)),
  });
  return new PageWindow(key);
}

afterEach(() => queryClient.clear());

test('pages above the screen are reused, and those far below it are dropped', () => {
  const pages = twoHundredPages();
  pages.show(5045, 5055);
  expect(pageCount()).toBe(104);
  expect(pages.reusable(undefined)).toMatchObject({ nextCursor: 'c1', skipped: true });
  expect(pages.reusable('c99')).toBeDefined();
  expect(pages.reusable('c100')).toBeUndefined();
  expect(pages.reusable('a cursor that has changed')).toBeUndefined();
  pages.close();
  expect(pageCount()).toBe(1);
});

test('a page that missed a refresh asks for one when it comes back into view', () => {
  const pages = twoHundredPages();
  queryClient.getQueryData(key).pages[3].skipped = true;
  expect(pages.show(200, 210)).toBe(false);
  expect(pages.show(195, 205)).toBe(true);
});
