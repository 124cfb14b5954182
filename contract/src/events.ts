import * as z from 'zod';
import { id } from './fields';
import type { OrderStatus } from './order-flow';
import { position } from './schemas/deliveries';

export const locationEvent = position.extend({ orderId: id });
export type LocationEvent = z.infer<typeof locationEvent>;

export interface StatusEvent {
  orderId: string;
  status: OrderStatus;
  at: string;
}

export interface Notice {
  type: 'new_order' | 'order_status' | 'job_assigned' | 'store_approved' | 'low_stock';
  message: string;
  orderId?: string;
  productId?: string;
}

/** What a silent `changed` hint says is worth fetching again. */
export type Topic = 'account' | 'orders' | 'stock' | 'deliveries' | 'settlements';

/** How many of an import's new and changed rows are written. None is saved until all are. */
export interface ImportProgress {
  importId: string;
  done: number;
  total: number;
}

export interface ServerEvents {
  status: (event: StatusEvent) => void;
  location: (event: LocationEvent) => void;
  notice: (notice: Notice) => void;
  changed: (event: { topics: Topic[] }) => void;
  importing: (progress: ImportProgress) => void;
}

export type Acknowledge = (reply: { ok: boolean }) => void;

export interface ClientEvents {
  join: (room: string, acknowledge?: Acknowledge) => void;
  leave: (room: string, acknowledge?: Acknowledge) => void;
  location: (event: LocationEvent, acknowledge?: Acknowledge) => void;
}
