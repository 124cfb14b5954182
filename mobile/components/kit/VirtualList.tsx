import { memo, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

type RenderRow<Item> = (row: { item: Item; index: number }) => ReactElement;

export interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderItem: RenderRow<Item>;
}

interface RowProps<Item> {
  item: Item;
  index: number;
  render: RenderRow<Item>;
}

function Row<Item>({ item, index, render }: RowProps<Item>): ReactElement {
  return render({ item, index });
}

// FlatList asks for every row again whenever it adds one, or its data changes.
const SteadyRow = memo(Row) as typeof Row;

/** Draws only the rows that changed, and new ones a few at a time, so that no frame is held up. */
export function VirtualList<Item>({ renderItem, ...list }: VirtualListProps<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={10}
      renderItem={({ item, index }) => <SteadyRow item={item} index={index} render={renderItem} />}
      {...list}
    />
  );
}
