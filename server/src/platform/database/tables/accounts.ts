import type { Approval, PostalAddress, Role, Vehicle } from '@marketplace/contract';
import type { Generated } from 'kysely';
import type { Instant, InstantWithDefault, Json } from './columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: Role;
    name: Generated<string>;
    phone: string | null;
    email: string | null;
    passwordHash: string | null;
    oneTimePassword: 'unused' | 'used' | null;
    notificationsEnabled: Generated<boolean>;
    deletionRequestedAt: Instant | null;
    erasedAt: Instant | null;
    createdAt: InstantWithDefault;
  };
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Instant };
  signInCodes: { phone: string; codeHash: string; triesLeft: number; expiresAt: Instant };
  signInLimits: { subject: string; kind: string; used: number; resetsAt: Instant };
  devices: { token: string; userId: string; platform: string; registeredAt: InstantWithDefault };
  addresses: {
    id: Generated<string>;
    userId: string;
    label: string;
    line1: string;
    line2: string | null;
    city: string;
    postcode: string;
    lat: number;
    lng: number;
    approximate: Generated<boolean>;
    isDefault: Generated<boolean>;
    createdAt: InstantWithDefault;
  };
  photos: {
    id: Generated<string>;
    ownerId: string;
    image: Buffer;
    thumbnail: Buffer;
    keptUntil: InstantWithDefault;
    createdAt: InstantWithDefault;
  };
  vendors: {
    id: string;
    storeName: string;
    ownerName: string;
    phone: string | null;
    category: string;
    pickupAddress: Json<PostalAddress>;
    logoUrl: string | null;
    status: Generated<Approval>;
    isOpen: Generated<boolean>;
    rating: number | null;
    commissionPct: Generated<number>;
    createdAt: InstantWithDefault;
  };
  deliveryPartners: {
    id: Generated<string>;
    phone: string | null;
    name: string;
    vehicle: Vehicle;
    status: Generated<Approval>;
    online: Generated<boolean>;
  };
}
