import * as z from 'zod';
import {
  amount,
  boundedList,
  id,
  instant,
  pageQuery,
  quantity,
  text,
  timestamp,
  wholeNumber,
} from '../fields';
import { limits } from '../limits';
import { actors } from '../order-flow';
import { adjustmentKinds, lossKinds, moveKinds } from '../stock-rules';

export const stockMove = z.object({
  id: z.string(),
  productId: z.string(),
  productName: z.string(),
  delta: z.number().describe('The change of the figure for sale'),
  onHandDelta: z.number(),
  committedDelta: z.number(),
  reason: z.enum(['manual', 'order', 'cancel']),
  kind: z.enum(moveKinds),
  onHandAfter: z.number(),
  committedAfter: z.number(),
  stockAfter: z.number(),
  note: z.string().nullable(),
  by: z.enum(actors),
  orderId: z.string().nullable(),
  orderNumber: z.number().nullable().describe('Null too for an unpaid order, which is hidden'),
  batchId: z.string().nullable(),
  undone: z.boolean(),
  at: timestamp,
});
export type StockMove = z.infer<typeof stockMove>;

export const stockMoveQuery = pageQuery.extend({
  productId: id.optional(),
  kind: z.enum(moveKinds).optional(),
  batchId: id.optional(),
});
export type StockMoveQuery = z.output<typeof stockMoveQuery>;

const adjustmentLine = z
  .object({
    productId: id,
    delta: wholeNumber(-limits.quantity, limits.quantity)
      .refine((delta) => delta !== 0, 'Enter a change other than 0')
      .optional(),
    setOnHand: quantity.optional(),
    seenOnHand: wholeNumber(0, limits.onHand).optional(),
    cost: amount.nullish(),
  })
  .refine(
    ({ delta, setOnHand, seenOnHand }) =>
      delta === undefined
        ? setOnHand !== undefined && seenOnHand !== undefined
        : setOnHand === undefined,
    'Send either delta, or setOnHand with seenOnHand',
  );

export const adjustment = z.object({
  kind: z.enum(adjustmentKinds, 'Choose a reason'),
  note: text(limits.note).nullish(),
  lines: boundedList(adjustmentLine, limits.batchLines, 'lines'),
});
export type Adjustment = z.output<typeof adjustment>;

export const savedBatch = z.object({ batchId: z.string(), moves: z.array(stockMove) });
export type SavedBatch = z.infer<typeof savedBatch>;

export const stockBatch = z.object({
  id: z.string(),
  kind: z.enum(moveKinds),
  note: z.string().nullable(),
  lineCount: z.number(),
  onHandDelta: z.number(),
  undone: z.boolean(),
  at: timestamp,
});
export type StockBatch = z.infer<typeof stockBatch>;

export const stockCount = z.object({
  sentAt: instant,
  dryRun: z.boolean().optional(),
  lines: boundedList(
    z.object({ productId: id, counted: quantity, countedAt: instant }),
    limits.batchLines,
    'lines',
  ),
});
export type StockCount = z.output<typeof stockCount>;

export const countedLine = z.object({
  productId: z.string(),
  name: z.string(),
  counted: z.number(),
  expected: z.number().describe('On hand at the moment of counting'),
  difference: z.number(),
  value: z.number().nullable().describe('The difference at cost'),
  stale: z.boolean().describe('Not applied; count it again'),
  movesSince: z
    .array(z.object({ kind: z.enum(moveKinds), onHandDelta: z.number() }))
    .describe('Changes by hand since it was counted, added up by kind'),
});
export type CountedLine = z.infer<typeof countedLine>;

export const countResult = z.object({
  batchId: z.string().nullable().describe('Null when nothing was written'),
  lines: z.array(countedLine),
});
export type CountResult = z.infer<typeof countResult>;

const valuation = z.object({
  units: z.number(),
  value: z.number(),
  withoutCost: z.number().describe('Products left out of the value because they have no cost'),
});

export const stockSummary = valuation.extend({
  counts: z.object({ all: z.number(), low: z.number(), out: z.number(), short: z.number() }),
  lossDays: z.number(),
  losses: z.array(valuation.extend({ kind: z.enum([...lossKinds, 'count']) })),
});
export type StockSummary = z.infer<typeof stockSummary>;

export const reorderLine = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string().nullable(),
  stock: z.number(),
  historyDays: z.number(),
  soldPerDay: z.number().nullable().describe('Null with under 7 days of history'),
  daysLeft: z.number().nullable().describe('Null too when nothing sells'),
  suggested: z.number().nullable(),
});
export type ReorderLine = z.infer<typeof reorderLine>;
