import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { t } from '@/lib/text';
import { View } from './elements';
import type { VirtualListProps } from './list-props';
import { ErrorNotice, Notice } from './Notice';
import { EmptyState, LoadingState, QueryPlaceholder, type EmptyStateProps } from './States';
import { SwapWhenDrawn } from './SwapWhenDrawn';
import { useNextPage } from './use-next-page';
import { VirtualList } from './VirtualList';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;

interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'renderItem' | 'keyOf' | 'search' | 'columns' | 'background' | 'onRowsInView'
> {
  query: PagedQuery<Item>;
  empty: EmptyStateProps;
  /** Scrolls with the list, and stays through its loading and empty states. */
  header?: ReactNode;
  firstRows?: number;
  gap?: number;
  padding?: number;
  /** Refreshes what the header shows, along with the list. */
  onRefresh?: () => Promise<unknown>;
}

/** Says why the rows on screen may be old. */
function StaleNotice<Item>({ query }: { query: PagedQuery<Item> }): ReactElement {
  if (query.isPaused) {
    return <Notice tone="waiting" icon="cloud-offline" title={t('common.offline')} />;
  }
  return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
}

/** No page is added to rows whose refresh failed, or they would pass for fresh ones. */
function NextPageState<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.hasNextPage || !query.isError) return null;
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return <ErrorNotice error={query.error} onRetry={() => void retry()} />;
}

export function PagedList<Item>({
  query,
  search,
  renderItem,
  keyOf,
  empty,
  header,
  columns = 1,
  firstRows,
  gap = 12,
  padding = 16,
  background,
  onRefresh,
  onRowsInView,
}: PagedListProps<Item>): ReactElement {
  const { data } = query;
  const askForMore = useNextPage(query);
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  const screenful = firstRows ?? 8 / columns;
  const halfPage = (data?.pages[0]?.items.length ?? 0) / columns / 2;
  const stale = data !== undefined && (query.isPaused || query.isRefetchError);
  const sides = { paddingLeft: gap / 2, paddingRight: gap / 2 };
  const cell = { ...sides, width: `${100 / columns}%`, marginBottom: gap } as const;

  const list = (
    <VirtualList
      items={items}
      // The last search's rows stand in until the answer comes, and that is a second change.
      search={`${search} ${query.isPlaceholderData ? 'asked' : 'answered'}`}
      keyOf={keyOf}
      renderItem={(item, index) => <View style={cell}>{renderItem(item, index)}</View>}
      header={
        header || stale ? (
          <View style={{ ...sides, gap, marginBottom: gap }}>
            {stale && <StaleNotice query={query} />}
            {header}
          </View>
        ) : null
      }
      empty={data ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
      footer={
        <View style={sides}>
          <NextPageState query={query} />
        </View>
      }
      columns={columns}
      firstRows={screenful}
      endRows={Math.max(1.5 * screenful, halfPage)}
      paddingVertical={padding}
      paddingHorizontal={padding - gap / 2}
      background={background}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      onNearEnd={askForMore}
      onRowsInView={onRowsInView}
    />
  );
  return <SwapWhenDrawn>{list}</SwapWhenDrawn>;
}
