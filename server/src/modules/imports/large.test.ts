import { beforeEach, expect, it, onTestFinished } from 'vitest';
import type { Vendor } from '../../../../test-support/fixtures';
import { unbalancedProducts } from '../../../test/ledger';
import { sharedMarket } from '../../../test/market';
import { openSocket } from '../../../test/sockets';
import { lines, preview } from '../../../test/spreadsheets';
import { PIECE_SIZE } from './pieces';

const ROWS = PIECE_SIZE * 2 + 1;

const market = sharedMarket();
let vendor: Vendor;
beforeEach(async () => void (vendor = await market.vendor()));

const apply = ({ id }: { id: string }) =>
  vendor.call('POST /imports/:id/apply', { params: { id } });
const file = (quantity: (index: number) => number, ...more: string[]) =>
  lines(
    'Name,SKU,Price,Qty',
    ...Array.from({ length: ROWS }, (_, index) => `Bolt ${index},B${index},1,${quantity(index)}`),
    ...more,
  );
const stored = () =>
  market.sql(`select count(*), sum(on_hand) from products where vendor_id = '${vendor.id}'`);

it('treats a file of several pieces as one', async () => {
  const first = await preview(
    vendor,
    file(() => 9, 'Again,B0,1,1'),
  );
  expect(first.rows.map(({ row }) => row)).toEqual(
    Array.from({ length: ROWS + 1 }, (_, index) => index + 2),
  );
  expect(first.rows.at(-1)?.reason).toBe('The same SKU is in row 2');
  await apply(first);
  expect(await stored()).toEqual([{ count: ROWS, sum: ROWS * 9 }]);

  const second = await preview(
    vendor,
    file(() => 2),
  );
  const sold = [second.rows[0]!, second.rows.at(-1)!];
  const body = {
    kind: 'sold_in_shop' as const,
    lines: sold.map(({ productId }) => ({ productId: productId!, delta: -1 })),
  };
  await vendor.call('POST /stock-moves', { body });
  const { heard, flush } = await openSocket(market, vendor.token);
  const result = await apply(second);
  expect(result.counts).toEqual({ new: 0, changed: ROWS - 2, unchanged: 0, skipped: 2 });
  expect(result.keptStock.map(({ row }) => row)).toEqual(sold.map(({ row }) => row));
  expect(await stored()).toEqual([{ count: ROWS, sum: (ROWS - 2) * 2 + 16 }]);
  expect(await unbalancedProducts(market)).toEqual([]);
  await flush();
  expect(heard.notice).toEqual([
    { type: 'low_stock', message: `${ROWS - 2} products are running low` },
  ]);
});

it('reports each piece to its own store as it is written, and saves none if the last fails', async () => {
  const shown = await preview(
    vendor,
    file((index) => (index === ROWS - 1 ? 4242 : 1)),
  );
  const own = await openSocket(market, vendor.token);
  const stranger = await openSocket(market, (await market.vendor()).token);
  const heard = async () => {
    await own.flush();
    return own.heard.importing.splice(0);
  };
  const steps = [0, PIECE_SIZE, PIECE_SIZE * 2, ROWS].map((done) => ({
    importId: shown.id,
    done,
    total: ROWS,
  }));

  const mend = () => market.sql('drop trigger if exists fails on stock_moves');
  onTestFinished(async () => void (await mend()));
  await market.sql(`create trigger fails before insert on stock_moves for each row
    when (new.on_hand_delta = 4242) execute function refuse('No')`);
  await expect(apply(shown)).rejects.toThrow('409');
  expect(await heard()).toEqual(steps.slice(0, -1));
  expect(await stored()).toEqual([{ count: 0, sum: null }]);

  await mend();
  await apply(shown);
  expect(await heard()).toEqual(steps);
  await stranger.flush();
  expect(stranger.heard.importing).toEqual([]);
});
