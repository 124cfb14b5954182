import { limits } from '@marketplace/contract/limits';
import * as ImagePicker from 'expo-image-picker';

import { ApiError, request } from '../api';
import { readJson, writeJson } from '../storage';
import { t } from '../text';
import { formPartOf, sizeOf } from './photo-file';

export type PickedPhoto = ImagePicker.ImagePickerAsset;

export interface PickResult {
  /** Empty when the person backed out. */
  photos: PickedPhoto[];
  /** The library was opened in the camera's place. */
  cameraDenied: boolean;
}

const PURPOSE_KEY = 'picker.purpose';

const options: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.7,
  // iOS would otherwise hand over HEIC, which the server cannot read.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** `purpose` names what the photos are for, so that recovered ones go nowhere else. */
export async function pickPhotos(
  purpose: string,
  from: 'camera' | 'library',
  most = 1,
): Promise<PickResult> {
  // The picker takes a limit of 0 to mean no limit.
  if (most < 1) return { photos: [], cameraDenied: false };
  // Not awaited: a browser opens the picker only straight after the tap.
  writeJson(PURPOSE_KEY, purpose).catch(() => undefined);
  const cameraDenied =
    from === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted;
  const { assets } =
    from === 'camera' && !cameraDenied
      ? await ImagePicker.launchCameraAsync(options)
      : await ImagePicker.launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        });
  return { photos: assets?.slice(0, most) ?? [], cameraDenied };
}

/** What was picked while Android destroyed the screen behind the picker. */
export async function recoverPickedPhotos(purpose: string): Promise<PickedPhoto[]> {
  if ((await readJson(PURPOSE_KEY)) !== purpose) return [];
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && 'assets' in pending ? (pending.assets ?? []) : [];
}

/** Throws an ApiError for a photo over the limit. */
export function checkPhotoSize(photo: PickedPhoto): void {
  if (sizeOf(photo) > limits.photoBytes) {
    const megabytes = limits.photoBytes / 1024 / 1024;
    throw new ApiError('too_large', t('network.photoTooLarge', { megabytes }));
  }
}

/** Resolves to the photo's address on the server, for a product's `photos` or a `logoUrl`. */
export async function uploadPhoto(photo: PickedPhoto): Promise<string> {
  checkPhotoSize(photo);
  const file = new FormData();
  file.append('file', formPartOf(photo));
  return (await request('POST /photos', { file })).url;
}
