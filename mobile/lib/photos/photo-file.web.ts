import type { ImagePickerAsset } from 'expo-image-picker';

export function sizeOf(photo: ImagePickerAsset): number {
  return formPartOf(photo).size;
}

/** The web picker always gives the browser's own File. */
export function formPartOf(photo: ImagePickerAsset): Blob {
  return photo.file as Blob;
}
