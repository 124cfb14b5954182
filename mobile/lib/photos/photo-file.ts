import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

/** Android's `fileSize` is that of the original, not of the compressed copy that is sent. */
export function sizeOf(photo: ImagePickerAsset): number {
  return new File(photo.uri).size;
}

/** React Native's FormData streams a file that is described this way. */
export function formPartOf(photo: ImagePickerAsset): Blob {
  return { uri: photo.uri, name: 'photo', type: photo.mimeType ?? 'image/jpeg' } as unknown as Blob;
}
