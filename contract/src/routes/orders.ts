import * as z from 'zod';
import { done, idParams, pageOf, pageQuery } from '../fields';
import { delivery, deliveryQuery, deliveryStatusChange, position } from '../schemas/deliveries';
import {
  checkout,
  dashboard,
  order,
  orderDetail,
  orderQuery,
  orderStatusChange,
  payment,
  stockFollowUpAnswer,
} from '../schemas/orders';
import { earnings, settlement, settlementDetail } from '../schemas/settlements';
import type { RouteTable } from './definition';

export const orderRoutes = {
  'POST /orders': {
    summary: 'Check out: one order for each store, or none',
    access: ['customer'],
    retryKey: true,
    body: checkout,
    reply: z.object({ orders: z.array(order) }),
  },
  'GET /orders': {
    summary: "The caller's orders, newest first",
    access: ['customer', 'vendor'],
    query: orderQuery,
    reply: pageOf(order),
  },
  'GET /orders/:id': {
    summary: 'One order, with its delivery',
    access: ['customer', 'vendor'],
    params: idParams,
    reply: orderDetail,
  },
  'POST /orders/:id/status': {
    summary: 'Cancel, accept, reject, prepare or mark ready',
    access: ['customer', 'vendor'],
    params: idParams,
    body: orderStatusChange,
    reply: orderDetail,
  },
  'POST /orders/:id/stock-follow-up': {
    summary: 'Settle the stock of a failed delivery, once',
    access: ['vendor'],
    params: idParams,
    body: stockFollowUpAnswer,
    reply: orderDetail,
  },
  'POST /orders/:id/pay': {
    summary: 'Pay online, or switch to cash',
    access: ['customer'],
    params: idParams,
    body: payment,
    reply: orderDetail,
  },
  'GET /vendor/dashboard': {
    summary: "The store's four figures",
    access: ['vendor'],
    reply: dashboard,
  },
} as const satisfies RouteTable;

export const deliveryRoutes = {
  'GET /deliveries': {
    summary: "The partner's jobs, newest first",
    access: ['partner'],
    query: deliveryQuery,
    reply: pageOf(delivery),
  },
  'GET /deliveries/:id': {
    summary: 'One job',
    access: ['partner'],
    params: idParams,
    reply: delivery,
  },
  'POST /deliveries/:id/status': {
    summary: 'Accept, decline, pick up, deliver or fail a job',
    access: ['partner'],
    params: idParams,
    body: deliveryStatusChange,
    reply: delivery,
  },
  'POST /deliveries/:id/location': {
    summary: "Report the partner's position",
    access: ['partner'],
    params: idParams,
    body: position,
    reply: done,
  },
} as const satisfies RouteTable;

export const settlementRoutes = {
  'GET /settlements': {
    summary: "The caller's settlements, newest first",
    access: ['vendor', 'partner'],
    query: pageQuery,
    reply: pageOf(settlement),
  },
  'GET /settlements/:id': {
    summary: 'One settlement, with a line for each order',
    access: ['vendor', 'partner'],
    params: idParams,
    reply: settlementDetail,
  },
  'GET /earnings': {
    summary: 'Earned today and this week, and still unpaid',
    access: ['vendor', 'partner'],
    reply: earnings,
  },
} as const satisfies RouteTable;
