import { limits } from '@marketplace/contract/limits';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  FieldError,
  IconButton,
  Picture,
  StatePill,
  Tappable,
  Text,
  UploadBox,
  View,
} from '@/components/kit';
import { colors } from '@/constants/tokens';
import type { PhotoUploads } from '@/hooks/stock/use-photo-uploads';
import { photoSource } from '@/lib/api';
import { t } from '@/lib/text';

const PICTURE = 'aspect-square w-full rounded-lg';

interface PhotoCellProps {
  number: number;
  onRemove?: () => void;
  children: ReactNode;
}

function PhotoCell({ number, onRemove, children }: PhotoCellProps): ReactElement {
  return (
    <View className="relative w-1/3 p-1">
      {children}
      {onRemove && (
        <View className="absolute right-0 top-0">
          <IconButton
            icon="close"
            fill="surface"
            label={t('products.photos.remove', { number })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

interface PhotoFieldProps {
  photos: string[];
  onChange: (photos: string[]) => void;
  uploads: PhotoUploads;
}

export function PhotoField({ photos, onChange, uploads }: PhotoFieldProps): ReactElement {
  const { room, pick } = uploads;
  const most = limits.photos;
  const without = (index: number): string[] => photos.filter((_, other) => other !== index);
  return (
    <View className="gap-1">
      {room === most ? (
        <UploadBox
          icon="images-outline"
          label={t('products.photos.add')}
          hint={t('products.photos.hint', { most, megabytes: limits.photoBytes / 2 ** 20 })}
          onPress={() => pick('library')}
        />
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((url, index) => (
            <PhotoCell key={index} number={index + 1} onRemove={() => onChange(without(index))}>
              <Tappable
                aria-label={t('products.photos.makeCover', { number: index + 1 })}
                disabled={index === 0}
                onPress={() => onChange([url, ...without(index)])}
              >
                <Picture uri={photoSource(url, 'thumb')?.uri} className={PICTURE} />
              </Tappable>
              {index === 0 && (
                <View className="absolute bottom-2 left-2">
                  <StatePill tone="neutral" label={t('products.photos.cover')} />
                </View>
              )}
            </PhotoCell>
          ))}
          {uploads.uploads.map((upload, index) => (
            <PhotoCell
              key={upload.id}
              number={photos.length + index + 1}
              onRemove={upload.failed ? () => uploads.drop(upload) : undefined}
            >
              <Picture uri={upload.photo.uri} className={`${PICTURE} opacity-40`} />
              <View className="absolute inset-0 items-center justify-end pb-3">
                {upload.failed ? (
                  <IconButton
                    icon="refresh"
                    color="surface"
                    fill="brand"
                    label={t('products.photos.retry')}
                    onPress={() => uploads.retry(upload)}
                  />
                ) : (
                  <ActivityIndicator
                    size="large"
                    color={colors.brand}
                    aria-label={t('products.photos.uploading')}
                  />
                )}
              </View>
            </PhotoCell>
          ))}
        </View>
      )}
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
        <Button
          size="small"
          variant="secondary"
          icon="camera-outline"
          label={t('products.photos.camera')}
          disabled={room === 0}
          onPress={() => pick('camera')}
        />
        <Button
          size="small"
          variant="secondary"
          icon="images-outline"
          label={t('products.photos.library')}
          disabled={room === 0}
          onPress={() => pick('library')}
        />
        <Text variant="caption" className="grow text-right">
          {t('products.photos.used', { used: most - room, most })}
        </Text>
      </View>
      {photos.length > 1 && <Text variant="caption">{t('products.photos.coverHint')}</Text>}
      <FieldError message={uploads.problem} />
    </View>
  );
}
