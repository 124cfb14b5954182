import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/tokens';

/** Only what means the same to a phone and to a browser. */
export interface VirtualListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** An item draws its own separator, since it is not drawn again when its neighbours change. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** What was searched for. The rows of a new search show from the top. */
  search?: string;
  header?: ReactElement | null;
  /** Takes the place of the items while there are none. */
  empty?: ReactElement;
  footer?: ReactElement;
  columns?: 1 | 2;
  /** How many rows it takes to fill the screen. The rest follow once these are drawn. */
  firstRows: number;
  paddingVertical?: number;
  paddingHorizontal?: number;
  /** The colour behind the list. A browser scrolls and repaints an opaque list with less work. */
  background?: ColorName;
  holdsInputs?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Called once for each length of the list, when no more than `endRows` lie below the screen. */
  onNearEnd?: () => void;
  endRows?: number;
  /** Gets the indexes of the first and last item on screen. */
  onRowsInView?: (first: number, last: number) => void;
}
