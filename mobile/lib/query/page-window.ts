import type { Page } from '@marketplace/contract';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from './client';

/** Pages kept below the last one on screen. */
const PAGES_AHEAD = 2;

export type WindowPage<Item> = Page<Item> & { skipped?: boolean };
type Pages<Item> = InfiniteData<WindowPage<Item>>;

/**
 * Keeps the cost of refreshing a list the same however far it has been scrolled. Pages above the
 * screen are reused and read again when they come back into view; those far below are dropped.
 */
export class PageWindow<Item> {
  private firstPage = 0;

  constructor(private readonly queryKey: readonly unknown[]) {}

  private get data(): Pages<Item> | undefined {
    return queryClient.getQueryData(this.queryKey);
  }

  private pageOfRow(row: number): number {
    let rows = 0;
    const pages = this.data?.pages ?? [];
    const index = pages.findIndex((page) => (rows += page.items.length) > row);
    return index < 0 ? pages.length : index;
  }

  private keep(count: number): void {
    const { data } = this;
    if (!data || data.pages.length <= count) return;
    queryClient.setQueryData(this.queryKey, {
      pages: data.pages.slice(0, count),
      pageParams: data.pageParams.slice(0, count),
    });
  }

  /** The cached page at this cursor, if it lies above the screen and need not be read now. */
  reusable(cursor: string | undefined): WindowPage<Item> | undefined {
    const { data } = this;
    const index = data?.pageParams.findIndex((param) => (param ?? undefined) === cursor) ?? -1;
    const page = data?.pages[index];
    return page && index < this.firstPage ? { ...page, skipped: true } : undefined;
  }

  /** Notes which rows are on screen. True when one of them has missed a refresh. */
  show(firstRow: number, lastRow: number): boolean {
    this.firstPage = this.pageOfRow(firstRow);
    const lastPage = this.pageOfRow(lastRow);
    this.keep(lastPage + 1 + PAGES_AHEAD);
    const onScreen = this.data?.pages.slice(this.firstPage, lastPage + 1) ?? [];
    return onScreen.some((page) => page.skipped);
  }

  /** The next visit starts at the top. */
  close(): void {
    this.firstPage = 0;
    this.keep(1);
  }
}
