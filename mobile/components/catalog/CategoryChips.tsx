import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View as MeasuredView } from 'react-native';

import { Chip, SideScroll, View } from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';

/** How much of the row stays in view before the current chip. */
const LEAD_IN = 120;

interface CategoryChipsProps {
  currentId?: string;
  onChoose: (id: string) => void;
}

export function CategoryChips({ currentId, onChoose }: CategoryChipsProps): ReactElement {
  const categories = useCategories();
  const row = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => {
    row.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD_IN), animated: false });
  };

  // The row keeps its height while it loads, so the page under it does not jump.
  return (
    <View className="min-h-11">
      <SideScroll ref={row}>
        {categories.map(({ id, name }) => {
          const chip = (
            <Chip
              key={id}
              onDark
              role={currentId ? 'radio' : 'button'}
              label={name}
              selected={id === currentId}
              onPress={() => onChoose(id)}
            />
          );
          if (!currentId) return chip;
          return (
            <MeasuredView key={id} onLayout={id === currentId ? reveal : undefined}>
              {chip}
            </MeasuredView>
          );
        })}
      </SideScroll>
    </View>
  );
}
