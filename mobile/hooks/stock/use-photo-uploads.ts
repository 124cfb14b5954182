import { limits } from '@marketplace/contract/limits';
import { useState } from 'react';

import { errorMessage } from '@/lib/api';
import { type PickedPhoto, pickPhotos, recoverPickedPhotos, uploadPhoto } from '@/lib/photos';
import { randomId } from '@/lib/random-id';
import { isFinalRefusal } from '@/lib/retries';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { useOnShown } from '../use-on-shown';

export interface Upload {
  id: string;
  photo: PickedPhoto;
  /** It did not get through, and can be sent again. */
  failed: boolean;
}

export interface PhotoUploads {
  uploads: Upload[];
  /** How many more photos the product can take. */
  room: number;
  problem: string | undefined;
  pick: (from: 'camera' | 'library') => void;
  retry: (upload: Upload) => void;
  drop: (upload: Upload) => void;
}

/** Photos go up as soon as they are picked, one at a time, so they keep their order. */
export function usePhotoUploads(
  productId: string | undefined,
  attached: number,
  onUploaded: (url: string) => void,
): PhotoUploads {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [problem, setProblem] = useState<string>();
  const purpose = `product ${productId ?? 'new'}`;
  const room = limits.photos - attached - uploads.length;

  const drop = ({ id }: Upload): void => setUploads((all) => all.filter((one) => one.id !== id));
  const mark = ({ id }: Upload, failed: boolean): void =>
    setUploads((all) => all.map((one) => (one.id === id ? { ...one, failed } : one)));

  const upload = (one: Upload): Promise<void> =>
    uploadPhoto(one.photo).then(
      (url) => {
        drop(one);
        onUploaded(url);
      },
      (error: unknown) => {
        setProblem(errorMessage(error));
        if (isFinalRefusal(error)) drop(one);
        else mark(one, true);
      },
    );

  const add = async (photos: PickedPhoto[]): Promise<void> => {
    if (photos.length === 0) return;
    const added = photos.slice(0, room).map((photo) => ({ id: randomId(), photo, failed: false }));
    setProblem(undefined);
    setUploads((all) => [...all, ...added]);
    for (const one of added) await upload(one);
  };

  useOnShown(() => void recoverPickedPhotos(purpose).then(add));

  return {
    uploads,
    room,
    problem,
    drop,
    pick: (from) => {
      pickPhotos(purpose, from, room).then(
        ({ photos, cameraDenied }) => {
          if (cameraDenied) showToast({ message: t('network.cameraDenied') });
          return add(photos);
        },
        (error: unknown) => setProblem(errorMessage(error)),
      );
    },
    retry: (one) => {
      setProblem(undefined);
      mark(one, false);
      void upload(one);
    },
  };
}
