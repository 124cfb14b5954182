import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';

interface PictureProps {
  uri: string | null | undefined;
  /** A smaller copy, already cached, that shows until the picture arrives. */
  previewUri?: string;
  /** Left out, the picture is decoration. */
  label?: string;
  /** Shows while there is no picture, or when it cannot be loaded. */
  icon?: IconName;
  fit?: 'cover' | 'contain';
  /** Sets the size and the corners. */
  className: string;
}

export function Picture({
  uri,
  previewUri,
  label = '',
  icon = 'image-outline',
  fit = 'cover',
  className,
}: PictureProps): ReactElement {
  return (
    <View className={`items-center justify-center overflow-hidden bg-field ${className}`}>
      <Icon name={icon} size={24} color="outline" />
      {uri ? (
        <Image
          source={{ uri }}
          placeholder={previewUri}
          placeholderContentFit={fit}
          recyclingKey={uri}
          alt={label}
          accessibilityLabel={label}
          accessible={label !== ''}
          contentFit={fit}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
