import { useState, type ReactElement } from 'react';
import type { PictureImageProps } from './PictureImage';

/** The browser's own element. expo-image wraps it in layers that a moving list pays for. */
export function PictureImage({ uri, previewUri, label, fit }: PictureImageProps): ReactElement {
  const [loadedUri, setLoadedUri] = useState<string>();
  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: fit } as const;
  return (
    <>
      {previewUri && loadedUri !== uri ? <img src={previewUri} alt="" style={style} /> : null}
      <img
        key={uri}
        src={uri}
        alt={label}
        style={style}
        onLoad={previewUri ? () => setLoadedUri(uri) : undefined}
      />
    </>
  );
}
