import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureImageProps {
  uri: string;
  previewUri: string | undefined;
  label: string;
  fit: 'cover' | 'contain';
}

/** Fills the frame of a Picture. */
export function PictureImage({ uri, previewUri, label, fit }: PictureImageProps): ReactElement {
  return (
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
  );
}
