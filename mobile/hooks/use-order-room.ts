import type { LocationEvent } from '@marketplace/contract';
import { useEffect, useState } from 'react';

import { followOrder, positions } from '@/lib/realtime';

/**
 * Follows an order live. A status change refreshes the order's queries by itself; the result is
 * the newest position heard, or null before the first.
 */
export function useOrderRoom(orderId: string | undefined): LocationEvent | null {
  const [position, setPosition] = useState<LocationEvent | null>(null);

  useEffect(() => {
    if (!orderId) return;
    const leave = followOrder(orderId);
    const stopListening = positions.add((heard) => {
      if (heard.orderId === orderId) setPosition(heard);
    });
    return () => {
      stopListening();
      leave();
    };
  }, [orderId]);

  return position?.orderId === orderId ? position : null;
}
