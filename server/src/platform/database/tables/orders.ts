import type {
  DeliveryStatus,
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
    paymentReference: string | null;
    handoverCode: string | null;
    stockSettled: Generated<boolean>;
  };
  deliveries: {
    id: string;
    partnerId: string;
    status: Generated<DeliveryStatus>;
    fee: Generated<number>;
    wrongCodes: Generated<number>;
    lockedUntil: Instant | null;
    lastLat: number | null;
    lastLng: number | null;
    lastAt: Instant | null;
    assignedAt: InstantWithDefault;
  };
  settlements: {
    id: Generated<string>;
    seq: Generated<number>;
    payeeId: string;
    payeeType: 'vendor' | 'partner';
    periodStart: string;
    periodEnd: string;
    orderCount: number;
    gross: number;
    commission: number;
    net: GeneratedAlways<number>;
    cashCollected: number;
    status: Generated<'pending' | 'paid'>;
    paidAt: Instant | null;
  };
  settlementLines: {
    settlementId: string;
    orderId: string;
    deliveredAt: Instant;
    gross: number;
    commission: number;
    cashCollected: number;
  };
}
