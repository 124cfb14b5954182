import { commissionOn, type Order, type Settlement } from '@marketplace/contract';
import { sql } from 'kysely';
import { localDay, mondayOf } from '../../platform/calendar';
import type { Work } from '../../platform/work';

type DeliveredOrder = Order & { commissionPct: number };
type Share = Pick<Settlement, 'payeeType' | 'gross' | 'commission' | 'cashCollected'> & {
  payeeId: string | null;
};

async function addShare(work: Work, orderId: string, share: Share, at: string): Promise<void> {
  const { payeeId, payeeType, gross, commission, cashCollected } = share;
  await sql`
    with settlement as (
      insert into settlements as s
        (payee_id, payee_type, period_start, period_end, order_count, gross, commission, cash_collected)
      select ${payeeId}, ${payeeType}, monday, monday + 6, 1,
        ${gross}, ${commission}, ${cashCollected}
      from (select ${mondayOf(localDay(work.settings, at))}) as week (monday)
      on conflict (payee_id, period_start) where status = 'pending' do update set
        order_count = s.order_count + 1,
        gross = s.gross + excluded.gross,
        commission = s.commission + excluded.commission,
        cash_collected = s.cash_collected + excluded.cash_collected
      returning id
    )
    insert into settlement_lines
      (settlement_id, order_id, delivered_at, gross, commission, cash_collected)
    select id, ${orderId}, ${at}, ${gross}, ${commission}, ${cashCollected} from settlement
  `.execute(work.db);
  if (payeeId) work.emit({ type: 'changed', userId: payeeId, topics: ['settlements'] });
}

/** Adds a delivered order to its vendor's and its partner's pending settlement for that week. */
export async function settleOrder(work: Work, order: DeliveredOrder, at: string): Promise<void> {
  const shares: Share[] = [
    {
      payeeId: order.vendorId,
      payeeType: 'vendor',
      gross: order.subtotal,
      commission: commissionOn(order.subtotal, order.commissionPct),
      cashCollected: 0,
    },
    {
      payeeId: order.partnerId,
      payeeType: 'partner',
      gross: order.deliveryFee,
      commission: 0,
      cashCollected: order.payMethod === 'cod' ? order.total : 0,
    },
  ];
  for (const share of shares) await addShare(work, order.id, share, at);
}
