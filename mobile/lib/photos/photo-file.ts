import type { ImagePickerAsset } from 'expo-image-picker';

import { fileSize } from '../files/file-size';

/** Android's `fileSize` is that of the original, not of the compressed copy that is sent. */
export function sizeOf(photo: ImagePickerAsset): number {
  return fileSize(photo.uri);
}

/** React Native's FormData streams a file that is described this way. */
export function formPartOf(photo: ImagePickerAsset): Blob {
  return { uri: photo.uri, name: 'photo', type: photo.mimeType ?? 'image/jpeg' } as unknown as Blob;
}
