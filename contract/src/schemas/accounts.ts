import * as z from 'zod';
import { digits, email, name, password, phone, photoUrl, requiredText, timestamp } from '../fields';
import { limits } from '../limits';
import { addressInput, postalAddress } from './addresses';

export const roles = ['customer', 'vendor', 'partner'] as const;
export type Role = (typeof roles)[number];

export const approvals = ['pending', 'approved', 'suspended'] as const;
export type Approval = (typeof approvals)[number];

export const vehicles = ['bike', 'scooter', 'car'] as const;
export type Vehicle = (typeof vehicles)[number];

export const user = z.object({
  uid: z.string(),
  role: z.enum(roles),
  name: z.string().describe('Empty until a customer gives one'),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  status: z.enum(approvals).describe('Customers are always approved'),
  notificationsEnabled: z.boolean(),
  deletionRequested: z.boolean(),
  mustChangePassword: z.boolean().describe('A one-time password will not sign in again'),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const userChanges = z
  .object({ name, email: email.nullable(), notificationsEnabled: z.boolean() })
  .partial();

export const codeRequest = z.object({ phone });

export const codeVerification = z.object({
  phone,
  code: digits(limits.signInCodeLength),
  role: z.enum(['customer', 'partner']).default('customer'),
});

const typedPassword = z.string().min(1, 'Enter your password').max(limits.passwordMax);

export const vendorLogin = z.object({ email, password: typedPassword });
export const passwordChange = z.object({ currentPassword: typedPassword, newPassword: password });

const storeDetails = z.object({
  storeName: name,
  ownerName: name,
  phone,
  category: requiredText(limits.nameMax).describe("A category's name"),
  pickupAddress: addressInput,
});

export const vendorRegistration = storeDetails.extend({ email, password });

export const storeChanges = storeDetails
  .extend({ logoUrl: photoUrl.nullable(), isOpen: z.boolean() })
  .partial();

export const ownStore = z.object({
  id: z.string(),
  storeName: z.string(),
  ownerName: z.string(),
  phone: z.string(),
  category: z.string(),
  pickupAddress: postalAddress,
  logoUrl: z.string().nullable(),
  status: z.enum(approvals),
  isOpen: z.boolean(),
  rating: z.number().nullable(),
  commissionPct: z.number(),
});
export type OwnStore = z.infer<typeof ownStore>;

export const partnerChanges = z
  .object({ name, vehicle: z.enum(vehicles), online: z.boolean() })
  .partial();

export const partnerProfile = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  vehicle: z.enum(vehicles),
  status: z.enum(approvals),
  online: z.boolean(),
});
export type PartnerProfile = z.infer<typeof partnerProfile>;

export const device = z.object({ token: requiredText(200), platform: requiredText(20) });
