import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, SideScroll } from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';

interface CategoryChipsProps {
  currentId?: string;
  onChoose: (id: string) => void;
}

export function CategoryChips({ currentId, onChoose }: CategoryChipsProps): ReactElement {
  const categories = useCategories();
  // The row keeps its height while it loads, so the page under it does not jump.
  return (
    <View className="min-h-11">
      <SideScroll>
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            onDark
            role={currentId ? 'radio' : 'button'}
            label={name}
            selected={id === currentId}
            onPress={() => onChoose(id)}
          />
        ))}
      </SideScroll>
    </View>
  );
}
