import { createElement, type ReactElement, useState } from 'react';

import { Text, View } from '@/components/kit';
import { t } from '@/lib/text';

import { loadTiledMap } from './load-tiled-map';
import type { MapContent } from './Marker';
import { type PinPicking, PlainMap } from './PlainMap';

interface MapViewProps extends MapContent {
  label: string;
  height: number;
  /** A tap moves the pin: `onPick` gets one made on tiles, and `onGrid` one made without. */
  onPick?: PinPicking['onPick'];
  onGrid?: PinPicking;
}

export function MapView({ label, height, onPick, onGrid, ...content }: MapViewProps): ReactElement {
  const [failed, setFailed] = useState(false);
  const tiledMap = failed ? null : loadTiledMap();
  return (
    <>
      <View
        role="img"
        aria-label={label}
        className="overflow-hidden rounded-xl bg-seller-fill"
        style={{ height }}
      >
        {tiledMap ? (
          createElement(tiledMap, { ...content, onPick, onFail: () => setFailed(true) })
        ) : (
          <PlainMap {...content} picking={onGrid} />
        )}
      </View>
      {tiledMap && onPick && <Text variant="caption">{t('map.movePin')}</Text>}
      {!tiledMap && onGrid && (
        <Text variant="caption">{t('map.movePinOnGrid', { metres: onGrid.squareMetres })}</Text>
      )}
    </>
  );
}
