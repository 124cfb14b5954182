import { createElement, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/kit';
import type { Point } from '@/lib/location/position';
import { t } from '@/lib/text';

import { loadTiledMap } from './load-tiled-map';
import type { MapContent } from './Marker';
import { PlainMap } from './PlainMap';

interface MapViewProps extends MapContent {
  label: string;
  height: number;
  /** Only a map with tiles can be picked from: a bare grid shows nothing to aim at. */
  onPick?: (point: Point) => void;
}

export function MapView({ label, height, onPick, ...content }: MapViewProps): ReactElement {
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
          <PlainMap {...content} />
        )}
      </View>
      {tiledMap && onPick && <Text variant="caption">{t('map.movePin')}</Text>}
    </>
  );
}
