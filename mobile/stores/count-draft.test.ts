import { downloadSheet, indexSheet } from '@/lib/stock/count-sheet';
import { readJson } from '@/lib/storage';
import { fakeServer, refusal, unreachable } from '@/testing/fake-server';

import { countOneMore, findMistake, setCount, startCount, useCountDraft } from './count-draft';
import { applyCount, reviewCount } from './count-sender';
import { useCountSheet } from './count-sheet';
import { clearUserStores } from './user-store';

jest.mock('@/lib/random-id', () => ({ randomId: () => require('node:crypto').randomUUID() }));
jest.mock('@/lib/storage/token', () => ({ readToken: async () => 'token' }));

const ROUTE = 'POST /stock-counts';
const sheetOf = (size) =>
  Array.from({ length: size }, (_, n) => [`p${n}`, `Product ${n}`, null, null]);
const answer =
  (staleIds = []) =>
  ({ body }) => ({
    batchId: 'batch',
    lines: body.lines.map((line) => ({ ...line, stale: staleIds.includes(line.productId) })),
  });
const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

beforeEach(async () => {
  await clearUserStores();
  startCount('Whole store', sheetOf(3));
});
afterEach(() => jest.restoreAllMocks());

test('each line carries the moment that it was last counted; 0 is a count and a blank is not', async () => {
  const server = fakeServer({ [ROUTE]: answer() });
  setClock('2027-01-03T10:00:00Z');
  setCount('p0', '0');
  countOneMore('p1');
  setCount('p2', '4');
  setClock('2027-01-03T10:30:00Z');
  countOneMore('p1');
  setCount('p2', '');
  await reviewCount();
  expect(server.calls[0].body).toMatchObject({
    dryRun: true,
    lines: [
      { productId: 'p0', counted: 0, countedAt: '2027-01-03T10:00:00.000Z' },
      { productId: 'p1', counted: 2, countedAt: '2027-01-03T10:30:00.000Z' },
    ],
  });
  expect((await readJson('user.count')).state.counts).toEqual(useCountDraft.getState().counts);
});

test('a figure that is no quantity is found before the review', () => {
  setCount('p0', '3');
  expect(findMistake()).toBeUndefined();
  setCount('p1', '2.5');
  expect(findMistake()[0]).toBe('p1');
});

test('a large count goes in batches, resumes after a lost reply, and leaves its stale lines', async () => {
  const sheet = sheetOf(4500);
  startCount('Whole store', sheet);
  useCountDraft.setState({
    counts: Object.fromEntries(sheet.map(([id]) => [id, { typed: '1', at: 1e12 }])),
  });
  const server = fakeServer({
    [ROUTE]: (call) => (server.calls.length === 2 ? unreachable() : answer(['p5', 'p4400'])(call)),
  });
  await expect(applyCount()).rejects.toMatchObject({ code: 'offline' });
  setCount('p2001', '9');

  await expect(applyCount()).resolves.toMatchObject({ products: 4498 });
  expect(server.calls.map(({ body }) => body.lines.length)).toEqual([2000, 2000, 2000, 500]);
  const keys = server.calls.map(({ headers }) => headers['Idempotency-Key']);
  expect([keys[1] === keys[2], new Set(keys).size]).toEqual([true, 3]);
  expect(server.calls[2].body.lines).toEqual(server.calls[1].body.lines);
  expect(useCountSheet.getState()).toMatchObject({
    recount: true,
    products: [sheet[5], sheet[4400]],
  });
  expect(useCountDraft.getState().counts).toEqual({});
});

test('a refused count can be changed again', async () => {
  fakeServer({ [ROUTE]: () => refusal(400, { code: 'invalid', message: 'No' }) });
  setCount('p0', '3');
  await expect(applyCount()).rejects.toMatchObject({ code: 'invalid' });
  countOneMore('p0');
  expect(useCountDraft.getState().counts.p0.typed).toBe('4');
});

describe('the sheet', () => {
  const serve = (pages) => {
    const line = {
      id: 'i'.repeat(36),
      name: 'n'.repeat(30),
      sku: 's'.repeat(10),
      barcode: '5012345678900',
    };
    const server = fakeServer({
      'GET /vendor/count-sheet': () => ({
        items: Array(2000).fill(line),
        nextCursor: server.calls.length < pages ? 'more' : null,
      }),
    });
  };

  test('holds a store of 10,000 products, and refuses one that the phone could not keep', async () => {
    serve(5);
    expect(await downloadSheet(undefined)).toHaveLength(10_000);
    serve(100);
    await expect(downloadSheet(undefined)).rejects.toThrow('Count one category at a time');
  });

  test('finds a barcode whatever its zeros, and words whatever their accents', () => {
    const creme = ['1', 'Crème fraîche', 'CF-1', '012345678905'];
    const index = indexSheet([creme, ['2', 'Cream', null, null]]);
    expect([index.byCode('0012345678905'), index.byCode('cf-1'), index.byCode('1234')]).toEqual([
      creme,
      creme,
      undefined,
    ]);
    expect(index.search('FRAI creme')).toEqual([creme]);
  });
});
