import * as z from 'zod';

export const marketConfig = z.object({
  currency: z.string(),
  timeZone: z.string(),
  deliveryFee: z.number(),
  onlinePayment: z.boolean(),
  demo: z.boolean(),
});
export type MarketConfig = z.infer<typeof marketConfig>;

export const photoQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });
export const uploadedPhoto = z.object({ url: z.string() });
