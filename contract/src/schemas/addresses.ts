import * as z from 'zod';
import { latitude, longitude, pageQuery, requiredText, text } from '../fields';
import { limits } from '../limits';

export const addressInput = z.object({
  label: requiredText(40),
  line1: requiredText(120),
  line2: text(120).nullish(),
  city: requiredText(80),
  postcode: requiredText(16),
  lat: latitude,
  lng: longitude,
  /** The point is the town's centre, because the address was typed by hand. */
  approximate: z.boolean().optional(),
});
export type AddressInput = z.infer<typeof addressInput>;

export const savedAddressInput = addressInput.extend({ isDefault: z.boolean().optional() });

export const postalAddress = z.object({
  label: z.string(),
  line1: z.string(),
  line2: z.string().nullish(),
  city: z.string(),
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean().optional(),
});
export type PostalAddress = z.infer<typeof postalAddress>;

export const address = postalAddress.extend({
  id: z.string(),
  userId: z.string(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof address>;

export const place = z.object({
  city: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof place>;

export const pointQuery = z.object({
  lat: z.coerce.number<number>('Enter a latitude').min(-90).max(90),
  lng: z.coerce.number<number>('Enter a longitude').min(-180).max(180),
});

export const placeQuery = pointQuery
  .partial()
  .extend({ q: requiredText(limits.searchText), limit: pageQuery.shape.limit });
