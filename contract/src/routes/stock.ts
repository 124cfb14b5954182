import { emptyBody, idParams, pageOf, pageQuery } from '../fields';
import {
  adjustment,
  countResult,
  reorderLine,
  savedBatch,
  stockBatch,
  stockCount,
  stockMove,
  stockMoveQuery,
  stockSummary,
} from '../schemas/stock';
import type { RouteTable } from './definition';

export const stockRoutes = {
  'POST /stock-moves': {
    summary: 'Change stock by hand, as one batch',
    access: ['vendor'],
    retryKey: true,
    body: adjustment,
    reply: savedBatch,
  },
  'GET /stock-moves': {
    summary: 'Stock history, newest first',
    access: ['vendor'],
    query: stockMoveQuery,
    reply: pageOf(stockMove),
  },
  'POST /stock-counts': {
    summary: 'Review or apply a count',
    access: ['vendor'],
    retryKey: true,
    body: stockCount,
    reply: countResult,
  },
  'GET /stock-batches/:id': {
    summary: 'One batch in total',
    access: ['vendor'],
    params: idParams,
    reply: stockBatch,
  },
  'POST /stock-batches/:id/undo': {
    summary: 'Write the opposite of a batch',
    access: ['vendor'],
    retryKey: true,
    params: idParams,
    body: emptyBody,
    reply: savedBatch,
  },
  'GET /vendor/stock-summary': {
    summary: 'Counts by level, stock value and losses',
    access: ['vendor'],
    reply: stockSummary,
  },
  'GET /vendor/reorder': {
    summary: 'Products that are low or will not last a week, most urgent first',
    access: ['vendor'],
    query: pageQuery,
    reply: pageOf(reorderLine),
  },
} as const satisfies RouteTable;
