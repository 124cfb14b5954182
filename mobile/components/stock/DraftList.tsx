import type { ReactElement } from 'react';

import { VirtualList, type VirtualListProps } from '@/components/kit';

/** A virtualised list of rows that are already on the phone, and may hold inputs. */
export function DraftList<Item>(list: VirtualListProps<Item>): ReactElement {
  return (
    <VirtualList
      // Android drops the keyboard when the focused row is clipped.
      removeClippedSubviews={false}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingVertical: 12 }}
      {...list}
    />
  );
}
