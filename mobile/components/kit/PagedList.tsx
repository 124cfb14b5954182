import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { colors, type ColorName } from '@/constants/tokens';
import { t } from '@/lib/text';
import { View } from './elements';
import { ErrorNotice, Notice } from './Notice';
import { EmptyState, LoadingState, QueryPlaceholder, type EmptyStateProps } from './States';
import { usePullToRefresh } from './use-pull-to-refresh';
import { VirtualList } from './VirtualList';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list, and stays through its loading and empty states. */
  header?: ReactNode;
  columns?: 1 | 2;
  /** How many rows it takes to fill the screen. The rest follow once these are drawn. */
  firstRows?: number;
  gap?: number;
  padding?: number;
  /** The colour behind the list. A browser scrolls and repaints an opaque list with less work. */
  background?: ColorName;
  /** Refreshes what the header shows, along with the list. */
  onRefresh?: () => Promise<unknown>;
  onRowsInView?: (first: number, last: number) => void;
}

type ViewableHandler = FlatListProps<unknown>['onViewableItemsChanged'];

/** A list keeps the handler that it was first given, so this one never changes. */
function useRowsInView(onRows: PagedListProps<unknown>['onRowsInView']): ViewableHandler {
  const latest = useRef(onRows);
  useEffect(() => {
    latest.current = onRows;
  });
  const [handler] = useState<ViewableHandler>((): ViewableHandler => ({ viewableItems }) => {
    const rows = viewableItems.flatMap(({ index }) => index ?? []);
    if (rows.length > 0) latest.current?.(Math.min(...rows), Math.max(...rows));
  });
  return onRows && handler;
}

/** Says why the rows on screen may be old. */
function StaleNotice<Item>({ query }: { query: PagedQuery<Item> }): ReactElement {
  if (query.isPaused) {
    return <Notice tone="waiting" icon="cloud-offline" title={t('common.offline')} />;
  }
  return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
}

function NextPageState<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.isFetchNextPageError) return null;
  return <ErrorNotice error={query.error} onRetry={() => void query.fetchNextPage()} />;
}

export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  columns = 1,
  firstRows = 8 / columns,
  gap = 12,
  padding = 16,
  background,
  onRefresh,
  onRowsInView,
}: PagedListProps<Item>): ReactElement {
  const { data } = query;
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  const stale = data !== undefined && (query.isPaused || query.isRefetchError);
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const onViewableItemsChanged = useRowsInView(onRowsInView);
  const sides = { paddingLeft: gap / 2, paddingRight: gap / 2 };
  const cell = {
    width: `${100 / columns}%`,
    ...sides,
    marginBottom: gap,
  } as const;
  const fullWidth = { ...sides, gap };

  // The list reports its end only once, so the next page takes over from a refetch under way.
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: query.isRefetching });
    }
  };

  return (
    <VirtualList
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        header || stale ? (
          <View style={{ ...fullWidth, marginBottom: gap }}>
            {stale && <StaleNotice query={query} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={data ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageState query={query} />}
      ListFooterComponentStyle={fullWidth}
      onViewableItemsChanged={onViewableItemsChanged}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      initialNumToRender={firstRows}
      refreshControl={refreshControl}
      style={background && { backgroundColor: colors[background] }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingVertical: padding,
        paddingHorizontal: padding - gap / 2,
      }}
    />
  );
}
