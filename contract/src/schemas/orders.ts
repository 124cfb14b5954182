import * as z from 'zod';
import { boundedList, id, pageQuery, price, text, timestamp, wholeNumber } from '../fields';
import { limits } from '../limits';
import { actors, deliveryStatuses, orderStatuses, vendorTabs } from '../order-flow';
import { postalAddress } from './addresses';

export const payMethods = ['online', 'cod'] as const;
export type PayMethod = (typeof payMethods)[number];

export const payStatuses = ['pending', 'paid', 'failed', 'refunded'] as const;
export type PayStatus = (typeof payStatuses)[number];

export const checkout = z.object({
  addressId: id,
  payMethod: z.enum(payMethods, 'Choose how to pay'),
  notes: text(limits.note).nullish(),
  lines: boundedList(
    z.object({ productId: id, qty: wholeNumber(1, limits.lineQty), price }),
    limits.cartLines,
    'lines',
  ),
});
export type Checkout = z.output<typeof checkout>;

export const orderItem = z.object({
  productId: z.string(),
  name: z.string(),
  price: z.number(),
  qty: z.number(),
  photo: z.string().nullable(),
});
export type OrderItem = z.infer<typeof orderItem>;

export const statusEntry = z.object({
  status: z.enum(orderStatuses),
  at: timestamp,
  by: z.enum(actors),
  reason: z.string().optional(),
});
export type StatusEntry = z.infer<typeof statusEntry>;

/** A vendor gets only the town, and an erased customer's order keeps nothing. */
export const orderAddress = postalAddress.partial();
export type OrderAddress = z.infer<typeof orderAddress>;

export const order = z.object({
  id: z.string(),
  number: z.number(),
  customerId: z.string(),
  customerName: z.string(),
  vendorId: z.string(),
  storeName: z.string(),
  partnerId: z.string().nullable(),
  items: z.array(orderItem),
  subtotal: z.number(),
  deliveryFee: z.number(),
  total: z.number(),
  payMethod: z.enum(payMethods),
  payStatus: z.enum(payStatuses),
  payBy: timestamp.nullable().describe('The deadline, only while payment is awaited'),
  address: orderAddress,
  notes: z.string().nullable(),
  status: z.enum(orderStatuses),
  statusLog: z.array(statusEntry),
  createdAt: timestamp,
});
export type Order = z.infer<typeof order>;

/** After a failed delivery: write off what came back, or say which goods were never there. */
export const stockFollowUp = z.object({
  kind: z.enum(['write_off', 'none_left']),
  lines: z.array(orderItem.pick({ productId: true, name: true, qty: true })),
});
export type StockFollowUp = z.infer<typeof stockFollowUp>;

export const orderDetail = order.extend({
  pickupAddress: orderAddress,
  handoverCode: z.string().optional().describe('For the customer, while out for delivery'),
  delivery: z
    .object({
      status: z.enum(deliveryStatuses),
      partnerName: z.string().nullable().describe('From acceptance on'),
      lastLat: z.number().nullable(),
      lastLng: z.number().nullable(),
      lastAt: timestamp.nullable(),
    })
    .nullable(),
  stockFollowUp: stockFollowUp.optional().describe('For the vendor'),
});
export type OrderDetail = z.infer<typeof orderDetail>;

export const orderQuery = pageQuery.extend({
  tab: z.enum(vendorTabs).optional(),
  productId: id.optional().describe('Only the open orders that hold this product'),
});

const productIds = z.array(id).max(limits.cartLines);

export const orderStatusChange = z.object({
  status: z.enum(orderStatuses),
  reason: text(limits.note).nullish(),
  noneLeft: productIds.optional(),
});

export const stockFollowUpAnswer = z.object({
  productIds: productIds.describe('The lines to write off or mark as gone; none dismisses it'),
});

export const payment = z
  .object({ outcome: z.enum(['paid', 'failed']), payMethod: z.enum(payMethods) })
  .partial();

export const dashboard = z.object({
  ordersToday: z.number(),
  pendingOrders: z.number(),
  lowStock: z.number(),
  revenue7Days: z.number(),
});
export type Dashboard = z.infer<typeof dashboard>;
