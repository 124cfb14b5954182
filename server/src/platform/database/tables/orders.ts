import type {
  OrderAddress,
  OrderItem,
  OrderStatus,
  PayMethod,
  PayStatus,
  StatusEntry,
} from '@marketplace/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant, InstantWithDefault, Json } from './columns';

export interface OrderTables {
  orders: {
    id: Generated<string>;
    number: Generated<number>;
    customerId: string;
    vendorId: string;
    partnerId: string | null;
    status: Generated<OrderStatus>;
    reachedVendor: boolean;
    subtotal: number;
    deliveryFee: number;
    total: GeneratedAlways<number>;
    commissionPct: number;
    payMethod: PayMethod;
    payStatus: Generated<PayStatus>;
    payBy: Instant | null;
    createdAt: InstantWithDefault;
    customerName: string;
    storeName: string;
    notes: string | null;
    items: Json<OrderItem[]>;
    address: Json<OrderAddress>;
    pickupAddress: Json<OrderAddress>;
    statusLog: Json<StatusEntry[]>;
  };
}
