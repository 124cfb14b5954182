import { useState, type ReactElement } from 'react';
import type { PictureImageProps } from './PictureImage';

/** The browser's own element. expo-image wraps it in layers that a moving list pays for. */
export function PictureImage({ uri, previewUri, label, fit }: PictureImageProps): ReactElement {
  const [loadedUri, setLoadedUri] = useState<string>();
  const look = `absolute h-full w-full ${fit === 'cover' ? 'object-cover' : 'object-contain'}`;
  return (
    <>
      {previewUri && loadedUri !== uri ? <img src={previewUri} alt="" className={look} /> : null}
      <img
        key={uri}
        src={uri}
        alt={label}
        className={look}
        onLoad={previewUri ? () => setLoadedUri(uri) : undefined}
      />
    </>
  );
}
