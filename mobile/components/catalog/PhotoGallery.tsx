import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Picture, Text } from '@/components/kit';
import { photoSource } from '@/lib/api';
import { t } from '@/lib/text';

export function PhotoGallery({ name, photos }: { name: string; photos: string[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(1);
  const total = photos.length;
  if (total === 0) return <Picture uri={null} className="h-48" />;

  return (
    <View className="h-80 bg-field" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setCurrent(Math.round(nativeEvent.contentOffset.x / width) + 1)
        }
      >
        {photos.map((photo, index) => (
          <View key={index} style={{ width }}>
            <Picture
              uri={photoSource(photo, 'full')?.uri}
              previewUri={photoSource(photo, 'thumb')?.uri}
              label={t('catalog.photo', { name, number: index + 1, total })}
              className="h-80"
            />
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <View className="absolute bottom-3 right-3 rounded-full bg-ink px-2.5 py-1">
          <Text variant="caption" weight="semibold" color="surface">
            {t('catalog.photoCount', { number: current, total })}
          </Text>
        </View>
      )}
    </View>
  );
}
