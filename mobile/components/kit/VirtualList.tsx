import { createContext, memo, use, useRef, type ReactElement } from 'react';
import { type CellRendererProps, FlatList, View, type ViewToken } from 'react-native';
import { colors } from '@/constants/tokens';
import type { VirtualListProps } from './list-props';
import { useOnChange } from './use-on-change';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useSteadyHandler } from './use-steady-handler';

const SCREENFULS_KEPT = 5;

type RenderItem<Item> = VirtualListProps<Item>['renderItem'];

/** Takes a new `renderItem` to the rows, past the cells that stand still. */
const RenderContext = createContext<RenderItem<never> | null>(null);

const Row = memo(function Row({ item, index }: { item: unknown; index: number }): ReactElement {
  const render = use(RenderContext) as RenderItem<unknown>;
  return render(item, index);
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
export function VirtualList<Item>(list: VirtualListProps<Item>): ReactElement {
  const { background, endRows = 0, paddingVertical, paddingHorizontal } = list;
  const refreshControl = usePullToRefresh(list.onRefresh);
  const scroller = useRef<FlatList<Item>>(null);
  useOnChange(list.search, () => scroller.current?.scrollToOffset({ offset: 0, animated: false }));
  // FlatList keeps the handler that it was first given.
  const reportRows = useSteadyHandler(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const rows = viewableItems.flatMap(({ index }) => index ?? []);
    if (rows.length > 0) list.onRowsInView?.(Math.min(...rows), Math.max(...rows));
  });
  return (
    <RenderContext value={list.renderItem}>
      <FlatList
        ref={scroller}
        data={list.items}
        keyExtractor={list.keyOf}
        numColumns={list.columns}
        CellRendererComponent={SteadyCell}
        renderItem={({ item, index }) => <Row item={item} index={index} />}
        ListHeaderComponent={list.header}
        ListEmptyComponent={list.empty}
        ListFooterComponent={list.footer}
        initialNumToRender={list.firstRows}
        windowSize={SCREENFULS_KEPT}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={10}
        keyboardShouldPersistTaps="handled"
        // Android drops the keyboard when the focused row is clipped.
        removeClippedSubviews={list.holdsInputs ? false : undefined}
        refreshControl={refreshControl}
        onViewableItemsChanged={list.onRowsInView && reportRows}
        onEndReached={list.onNearEnd}
        onEndReachedThreshold={endRows / list.firstRows}
        style={background && { backgroundColor: colors[background] }}
        contentContainerStyle={{ flexGrow: 1, paddingVertical, paddingHorizontal }}
      />
    </RenderContext>
  );
}
