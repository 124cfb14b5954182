import type { Notice, StockMove } from '@marketplace/contract';
import type { Work } from '../../platform/work';

export interface WrittenMove extends Pick<
  StockMove,
  'productId' | 'productName' | 'delta' | 'stockAfter'
> {
  vendorId: string;
  /** The product's threshold, or null when it is not on sale. */
  alertAt: number | null;
}

// Only the move that crosses alerts, so a product stays quiet until it is restocked above the line.
const crossesThreshold = ({ alertAt, stockAfter, delta }: WrittenMove): boolean =>
  alertAt !== null && stockAfter <= alertAt && stockAfter - delta > alertAt;

function lowStockNotice({ productId, productName, stockAfter }: WrittenMove): Notice {
  const state = stockAfter === 0 ? 'is sold out' : `is running low: ${stockAfter} left`;
  return { type: 'low_stock', message: `${productName} ${state}`, productId };
}

/** Beyond this many in one save, such as a count, the vendor gets one notice for them all. */
const MOST_SINGLE_ALERTS = 3;

export function announceMoves(work: Work, moves: WrittenMove[]): void {
  for (const userId of new Set(moves.map((move) => move.vendorId))) {
    const low = moves.filter((move) => move.vendorId === userId && crossesThreshold(move));
    const notices: Notice[] =
      low.length > MOST_SINGLE_ALERTS
        ? [{ type: 'low_stock', message: `${low.length} products are running low` }]
        : low.map(lowStockNotice);
    work.emit({ type: 'changed', userId, topics: ['stock'] });
    for (const notice of notices) work.emit({ type: 'notice', userId, notice });
  }
}
