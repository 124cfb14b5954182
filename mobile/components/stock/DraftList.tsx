import type { ReactElement } from 'react';

import { VirtualList, type VirtualListProps } from '@/components/kit';

/** A virtualised list of rows that are already on the phone, and may hold inputs. */
export function DraftList<Item>(list: Omit<VirtualListProps<Item>, 'firstRows'>): ReactElement {
  return (
    <VirtualList holdsInputs firstRows={10} paddingVertical={12} paddingHorizontal={16} {...list} />
  );
}
