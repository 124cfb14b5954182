import {
  type Range,
  useVirtualizer,
  type VirtualItem,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';
import { type RefObject, useCallback, useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';

type Options = VirtualizerOptions<HTMLDivElement, HTMLDivElement>;

/** Roughly a phone's list, until it is measured. Asking the window would force a layout. */
const USUAL_BOX = { width: 390, height: 640 };

/** Waits for the browser to report a new row's size. */
const measureRow: Options['measureElement'] = (row, entry, list) =>
  entry?.borderBoxSize[0]?.blockSize ??
  list.measurementsCache[list.indexFromElement(row)]?.size ??
  0;

/** Any change has the whole list painted again, so rows come and go together, this many at once. */
const STEP = 3;

function rowsAround({ startIndex, endIndex, overscan, count }: Range, screenful: number): number[] {
  const top = startIndex - (startIndex % STEP);
  const from = Math.max(0, top - overscan);
  // A tall window shows more than a phone's screenful.
  const pastView = endIndex + Math.min(overscan, STEP);
  const to = Math.min(count - 1, Math.max(top + screenful - 1 + overscan, pastView));
  return Array.from({ length: to - from + 1 }, (_, offset) => from + offset);
}

interface DrawnRows {
  /** Not always neighbours: the first row and the one with the focus stay, wherever they are. */
  drawn: VirtualItem[];
  height: number;
  firstInView: number;
  lastInView: number;
  /** The ref of each drawn row, which also needs its `data-index`. */
  measure: (row: HTMLDivElement | null) => void;
}

/** Which rows to draw: those in view at once, and then a screenful on either side. */
export function useDrawnRows(
  scroller: RefObject<HTMLDivElement | null>,
  keys: string[],
  screenful: number,
): DrawnRows {
  'use no memo'; // The virtualizer changes in place.
  const list = useVirtualizer({
    count: keys.length,
    getItemKey: useCallback((index: number) => keys[index] ?? index, [keys]),
    getScrollElement: () => scroller.current,
    initialRect: USUAL_BOX,
    estimateSize: () => Math.ceil(USUAL_BOX.height / screenful),
    measureElement: measureRow,
    overscan: useDeferredValue(screenful, 0),
    rangeExtractor: useShallow((range: Range) => {
      const focused = document.activeElement?.closest<HTMLElement>('[data-key]')?.dataset.key;
      const kept = [0, focused ? Math.max(0, keys.indexOf(focused)) : 0];
      return [...new Set([...kept, ...rowsAround(range, screenful)])].sort((a, b) => a - b);
    }),
    useFlushSync: false,
  });
  return {
    drawn: list.getVirtualItems(),
    height: list.getTotalSize(),
    firstInView: list.range?.startIndex ?? 0,
    lastInView: list.range?.endIndex ?? 0,
    measure: list.measureElement,
  };
}
