import { useMemo, useState } from 'react';

import { tick } from '@/lib/haptics';
import { indexSheet, type SheetProduct, toSheetProduct } from '@/lib/stock/count-sheet';
import { type CountDraft, countOneMore, useCountDraft } from '@/stores/count-draft';
import { addToSheet } from '@/stores/count-sheet';

import { type SearchText, useSearchText } from '../catalog/use-search-text';
import { type CodeLookup, useCodeLookup } from './use-code-lookup';

export const countViews = ['all', 'open', 'counted'] as const;
export type CountView = (typeof countViews)[number];

export interface CountFinder {
  search: SearchText;
  view: CountView;
  setView: (view: CountView) => void;
  shown: SheetProduct[];
  /** Pinned above the list, so that its figure can be checked or typed over. */
  lastScanned: SheetProduct | null;
  /** Asks the server only about a code that is not on the sheet. */
  lookup: CodeLookup;
}

const countsNow = (): CountDraft['counts'] => useCountDraft.getState().counts;

/** Searching, filtering and scanning a count's sheet, all on the phone. */
export function useCountFinder(products: SheetProduct[]): CountFinder {
  const search = useSearchText();
  const index = useMemo(() => indexSheet(products), [products]);
  const [lastScanned, setLastScanned] = useState<SheetProduct | null>(null);
  // The figures as they were when the view was chosen: a row must not vanish at its first digit.
  const [{ view, counts }, setChosen] = useState({
    view: 'all' as CountView,
    counts: countsNow(),
  });

  const count = (product: SheetProduct): void => {
    countOneMore(product[0]);
    setLastScanned(product);
  };
  const server = useCodeLookup(search.setText, (found) => {
    const product = toSheetProduct(found);
    addToSheet(product);
    count(product);
  });
  const take = (code: string): boolean => {
    const product = index.byCode(code);
    if (!product) return false;
    tick();
    count(product);
    return true;
  };

  const shown = search.q
    ? index.search(search.q)
    : products.filter(([id]) => view === 'all' || id in counts === (view === 'counted'));

  return {
    search,
    view,
    setView: (next) => setChosen({ view: next, counts: countsNow() }),
    shown,
    lastScanned,
    lookup: {
      ...server,
      scan: (code) => take(code) || server.scan(code),
      enter: (typed) => {
        if (take(typed)) search.setText('');
        else if (index.search(typed).length === 0) server.enter(typed);
      },
    },
  };
}
