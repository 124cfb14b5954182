// react-native-web's FlatList measures each row by script, and draws itself again for every two.
import { memo, type ReactElement, useEffect, useRef } from 'react';
import type { VirtualListProps } from './list-props';
import { useDrawnRows } from './use-drawn-rows.web';
import { useOnChange } from './use-on-change';
import { useSteadyHandler } from './use-steady-handler';

type CellProps<Item> = Pick<VirtualListProps<Item>, 'renderItem'> & { item: Item; index: number };

function Cell<Item>({ renderItem, item, index }: CellProps<Item>): ReactElement {
  return renderItem(item, index);
}

const SteadyCell = memo(Cell) as typeof Cell;

/** Row 0 is the header. Margins and padding stand in for the rows that are not drawn. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  search,
  header,
  empty,
  footer,
  columns = 1,
  firstRows,
  paddingVertical,
  paddingHorizontal,
  background,
  onNearEnd,
  endRows = 0,
  onRowsInView,
}: VirtualListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const leading = items.filter((_, index) => index % columns === 0);
  const keys = ['header', ...leading.map((item) => `row ${keyOf(item)}`)];
  const { drawn, height, firstInView, lastInView, measure } = useDrawnRows(
    scroller,
    keys,
    firstRows + 1,
  );
  useOnChange(search, () => scroller.current?.scrollTo(0, 0));

  const first = Math.max(0, firstInView - 1) * columns;
  const last = Math.min(lastInView * columns, items.length) - 1;
  const reportRows = useSteadyHandler(onRowsInView);
  useEffect(() => {
    if (last >= 0) reportRows(first, last);
  }, [first, last, reportRows]);

  const nearEnd = keys.length - 1 - lastInView <= endRows;
  const reportEnd = useSteadyHandler(onNearEnd);
  useEffect(() => {
    if (nearEnd) reportEnd();
  }, [nearEnd, items.length, search, reportEnd]);

  const cellsFrom = (start: number): ReactElement[] =>
    items
      .slice(start, start + columns)
      .map((item, column) => (
        <SteadyCell key={keyOf(item)} renderItem={renderItem} item={item} index={start + column} />
      ));

  return (
    <div
      ref={scroller}
      tabIndex={0}
      className={`view scroller ${background ? `bg-${background}` : ''}`}
      style={{ paddingInline: paddingHorizontal }}
    >
      <div className="shrink-0" style={{ paddingBottom: height - (drawn.at(-1)?.end ?? 0) }}>
        {drawn.map(({ key, index, start }, place) => (
          <div
            key={key}
            ref={measure}
            data-index={index}
            data-key={key}
            className={`view list-row ${index > 0 && columns > 1 ? 'flex-row' : ''}`}
            style={
              index === 0
                ? { paddingTop: paddingVertical }
                : { marginTop: start - (drawn[place - 1]?.end ?? 0) }
            }
          >
            {index === 0 ? header : cellsFrom((index - 1) * columns)}
          </div>
        ))}
      </div>
      {items.length === 0 && empty}
      <div className="view" style={{ paddingBottom: paddingVertical }}>
        {footer}
      </div>
    </div>
  );
}
