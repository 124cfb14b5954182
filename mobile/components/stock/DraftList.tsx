import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A virtualised list of rows that are already on the phone, and may hold inputs. */
export function DraftList<Item>({
  gap = 0,
  ...list
}: FlatListProps<Item> & { gap?: number }): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // Android drops the keyboard when the focused row is clipped.
      removeClippedSubviews={false}
      windowSize={9}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingVertical: 12, gap }}
      {...list}
    />
  );
}
