import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/kit';
import type { Point } from '@/lib/location/position';
import { t } from '@/lib/text';

import { MapView } from './MapView';

const HEIGHT = 140;

interface PinMapProps {
  pin: Point & { approximate?: boolean };
  onPick: (point: Point) => void;
}

export function PinMap({ pin, onPick }: PinMapProps): ReactElement {
  const marks = [{ kind: 'pin', lat: pin.lat, lng: pin.lng }] as const;
  return (
    <View className="gap-1">
      <MapView label={t('map.pin')} height={HEIGHT} marks={[...marks]} line={[]} onPick={onPick} />
      <Text variant="caption">{t(pin.approximate ? 'map.approximate' : 'map.exact')}</Text>
    </View>
  );
}
