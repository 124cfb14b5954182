import * as z from 'zod';
import { day, timestamp } from '../fields';

const amounts = z.object({
  gross: z.number(),
  commission: z.number(),
  net: z.number(),
  cashCollected: z.number().describe('Cash that a partner owes the operator'),
});

export const settlement = amounts.extend({
  id: z.string(),
  payeeId: z.string(),
  payeeType: z.enum(['vendor', 'partner']),
  periodStart: day,
  periodEnd: day,
  orderIds: z.array(z.string()),
  status: z.enum(['pending', 'paid']),
  paidAt: timestamp.nullable(),
});
export type Settlement = z.infer<typeof settlement>;

export const settlementLine = amounts.extend({
  orderId: z.string(),
  orderNumber: z.number(),
  deliveredAt: timestamp,
});
export type SettlementLine = z.infer<typeof settlementLine>;

export const settlementDetail = settlement.extend({ lines: z.array(settlementLine) });
export type SettlementDetail = z.infer<typeof settlementDetail>;

/** Net amounts, for a vendor or a partner. */
export const earnings = z.object({
  today: z.number(),
  thisWeek: z.number(),
  unpaid: z.number(),
  cashCollected: z.number().describe('In unpaid settlements'),
});
export type Earnings = z.infer<typeof earnings>;
