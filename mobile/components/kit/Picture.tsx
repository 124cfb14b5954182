import type { ReactElement } from 'react';
import { View } from './elements';
import { Icon, type IconName } from './Icon';
import { PictureImage } from './PictureImage';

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
    <View className={`relative items-center justify-center overflow-hidden bg-field ${className}`}>
      <Icon name={icon} size={24} color="outline" />
      {uri ? <PictureImage uri={uri} previewUri={previewUri} label={label} fit={fit} /> : null}
    </View>
  );
}
