import * as z from 'zod';
import { digits, instant, latitude, longitude, pageQuery, text, timestamp } from '../fields';
import { limits } from '../limits';
import { deliveryStatuses, orderStatuses } from '../order-flow';
import { orderAddress } from './orders';

export const position = z.object({ lat: latitude, lng: longitude, at: instant });
export type Position = z.infer<typeof position>;

const contact = z.object({ name: z.string(), phone: z.string().nullable(), address: orderAddress });

export const delivery = z.object({
  id: z.string().describe("The order's id"),
  orderNumber: z.number(),
  partnerId: z.string(),
  status: z.enum(deliveryStatuses),
  orderStatus: z.enum(orderStatuses),
  fee: z.number(),
  store: contact,
  dropCity: z.string(),
  distanceKm: z.number(),
  itemCount: z.number(),
  collect: z.number().nullable().describe('Cash to take at the door'),
  customer: contact
    .extend({ notes: z.string().nullable() })
    .nullable()
    .describe('Only while the job is active'),
  attemptsLeft: z.number(),
  lockedUntil: timestamp.nullable(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastAt: timestamp.nullable(),
  assignedAt: timestamp,
});
export type Delivery = z.infer<typeof delivery>;

export const deliveryQuery = pageQuery.extend({
  status: z
    .enum([...deliveryStatuses, 'active'])
    .optional()
    .describe('"active" is accepted or picked up'),
});

export const deliveryStatusChange = z.object({
  status: z.enum(deliveryStatuses),
  code: digits(limits.handoverCodeLength).optional(),
  reason: text(limits.note).nullish(),
});
