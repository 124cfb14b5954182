import { createContext, memo, use, type ReactElement } from 'react';
import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  Platform,
  View,
  type ViewStyle,
} from 'react-native';

/** A browser lays out and paints the rows that are out of sight too. */
const SCREENFULS_KEPT = Platform.OS === 'web' ? 3 : 5;

/** A browser's flex column lays out every row again for each one that is added. So no `gap`. */
const STACKED = Platform.select({ web: { display: 'block' } }) as ViewStyle | undefined;

interface RowProps<Item> {
  item: Item;
  index: number;
}

type RenderRow<Item> = (row: RowProps<Item>) => ReactElement;

/** A row draws its own separator, since a cell is not drawn again when its neighbours change. */
export interface VirtualListProps<Item> extends Omit<
  FlatListProps<Item>,
  'renderItem' | 'ItemSeparatorComponent'
> {
  renderItem: RenderRow<Item>;
}

/** Takes a new `renderItem` to the rows, past the cells that stand still. */
const RenderContext = createContext<RenderRow<never> | null>(null);

const Row = memo(function Row({ item, index }: RowProps<unknown>): ReactElement {
  const render = use(RenderContext) as RenderRow<unknown>;
  return render({ item, index });
});

function Cell({
  style,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<unknown>): ReactElement {
  return <View {...{ style, onLayout, onFocusCapture }}>{children}</View>;
}

// FlatList asks for every cell again whenever it adds one, or its data changes.
const SteadyCell = memo(Cell, (old, next) => old.item === next.item && old.index === next.index);

/** Draws only the rows that changed, and new ones a few at a time, so that no frame is held up. */
export function VirtualList<Item>({
  renderItem,
  contentContainerStyle,
  ...list
}: VirtualListProps<Item>): ReactElement {
  return (
    <RenderContext value={renderItem}>
      <FlatList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        windowSize={SCREENFULS_KEPT}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={10}
        contentContainerStyle={[contentContainerStyle, list.data?.length ? STACKED : null]}
        CellRendererComponent={SteadyCell}
        renderItem={({ item, index }) => <Row item={item} index={index} />}
        {...list}
      />
    </RenderContext>
  );
}
