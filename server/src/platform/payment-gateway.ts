import type { Settings } from './settings';

export interface Charge {
  /** Also the gateway's idempotency key: an order is charged once, however often this is sent. */
  orderId: string;
  amount: number;
  currency: string;
  /** What the customer asked the stand-in to answer. */
  outcome?: 'paid' | 'failed';
}

/** Both calls run while the order is locked, and may be repeated after a crash. */
export interface PaymentGateway {
  /** Resolves to the gateway's reference for the payment, or null if it was declined. */
  charge(charge: Charge): Promise<string | null>;
  refund(reference: string): Promise<void>;
}

/** Moves no money. */
const standIn: PaymentGateway = {
  charge: async ({ orderId, outcome }) => (outcome === 'failed' ? null : `stand-in:${orderId}`),
  refund: async () => {},
};

/** Without a gateway the marketplace takes cash only. A real one is plugged in here. */
export function paymentGateway(settings: Settings): PaymentGateway | undefined {
  return settings.demo ? standIn : undefined;
}
