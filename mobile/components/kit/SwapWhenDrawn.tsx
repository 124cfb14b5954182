import { type ReactElement, useDeferredValue } from 'react';
import type { VirtualListProps } from './list-props';

type List = ReactElement<Pick<VirtualListProps<never>, 'search'>>;

/**
 * The rows of a new search are drawn in the background, where they hold up no typing, and the old
 * ones stay until then. Any other change, such as a stock figure, shows at once.
 */
export function SwapWhenDrawn({ children: list }: { children: List }): ReactElement {
  const drawn = useDeferredValue(list);
  return drawn.props.search === list.props.search ? list : drawn;
}
