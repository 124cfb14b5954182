import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';
import type { Point } from '@/lib/location/position';
import { t } from '@/lib/text';

import { MapView } from './MapView';

const HEIGHT = 140;
const SQUARE_METRES = { exact: 20, approximate: 500 };

interface PinMapProps {
  pin: Point & { approximate?: boolean };
  onPick: (point: Point, approximate?: boolean) => void;
}

export function PinMap({ pin, onPick }: PinMapProps): ReactElement {
  const marks = [{ kind: 'pin', lat: pin.lat, lng: pin.lng }] as const;
  const precision = pin.approximate ? 'approximate' : 'exact';
  const onGrid = {
    squareMetres: SQUARE_METRES[precision],
    // A grid shows no streets, so a tap on it cannot make a rough pin exact.
    onPick: (point: Point) => onPick(point, pin.approximate),
  };
  return (
    <View className="gap-1">
      <MapView
        label={t('map.pin')}
        height={HEIGHT}
        marks={[...marks]}
        line={[]}
        onPick={onPick}
        onGrid={onGrid}
      />
      <Text variant="caption">{t(`map.${precision}`)}</Text>
    </View>
  );
}
