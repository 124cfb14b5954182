import { emptyBody, idParams, pageOf } from '../fields';
import {
  importOptions,
  importPreview,
  importResult,
  importRow,
  importRowQuery,
} from '../schemas/imports';
import type { RouteTable } from './definition';

export const importRoutes = {
  'POST /imports': {
    summary: 'Preview a CSV or XLSX of products. No product is written',
    access: ['vendor'],
    consumes: 'application/octet-stream',
    query: importOptions,
    reply: importPreview,
  },
  'GET /imports/:id/rows': {
    summary: "A preview's rows, in the file's order",
    access: ['vendor'],
    params: idParams,
    query: importRowQuery,
    reply: pageOf(importRow),
  },
  'POST /imports/:id/apply': {
    summary: 'Write all of a preview or none of it. A second call changes nothing',
    access: ['vendor'],
    params: idParams,
    body: emptyBody,
    reply: importResult,
  },
  'GET /exports/products.csv': {
    summary: 'The catalogue, ready to edit and import again',
    access: ['vendor'],
    produces: 'text/csv',
  },
  'GET /exports/stock-moves.csv': {
    summary: 'Stock history, newest first',
    access: ['vendor'],
    produces: 'text/csv',
  },
  'GET /exports/template.csv': {
    summary: 'A blank catalogue to fill in',
    access: ['vendor'],
    produces: 'text/csv',
  },
} as const satisfies RouteTable;
