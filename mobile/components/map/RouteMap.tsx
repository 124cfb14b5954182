import type { OrderAddress, Position } from '@marketplace/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';
import { useNow } from '@/hooks/use-now';
import { addressLines } from '@/lib/address-text';
import { t } from '@/lib/text';

import { MapView } from './MapView';
import { type MapMark, Marker, type MarkerKind } from './Marker';

const HEIGHT = 200;
const FRESH_MS = 5000;

interface RouteMapProps {
  pickup: OrderAddress | null | undefined;
  drop: OrderAddress | null | undefined;
  partner?: Position | null;
  /** Turn off where the screen shows the addresses itself. */
  showAddresses?: boolean;
}

function markAt(kind: MarkerKind, place: OrderAddress | null | undefined): MapMark[] {
  const { lat, lng } = place ?? {};
  return lat === undefined || lng === undefined ? [] : [{ kind, lat, lng }];
}

function KeyRow({ kind, text }: { kind: Exclude<MarkerKind, 'pin'>; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Marker kind={kind} />
      <View className="flex-1">
        <Text variant="label">{t(`map.${kind}`)}</Text>
        <Text>{text}</Text>
      </View>
    </View>
  );
}

function PositionAge({ at }: { at: string }): ReactElement {
  const now = useNow();
  const text =
    now - Date.parse(at) < FRESH_MS
      ? t('map.justNow')
      : t('map.age', { age: formatDistanceStrict(Date.parse(at), now) });
  return <KeyRow kind="partner" text={text} />;
}

export function RouteMap({
  pickup,
  drop,
  partner,
  showAddresses = true,
}: RouteMapProps): ReactElement {
  const ends = [...markAt('pickup', pickup), ...markAt('drop', drop)];
  const [first, ...others] = [...ends, ...markAt('partner', partner)];
  return (
    <View className="gap-2">
      {first && (
        <MapView label={t('map.route')} height={HEIGHT} marks={[first, ...others]} line={ends} />
      )}
      {partner && <PositionAge at={partner.at} />}
      {showAddresses && pickup && <KeyRow kind="pickup" text={addressLines(pickup)} />}
      {showAddresses && drop && <KeyRow kind="drop" text={addressLines(drop)} />}
    </View>
  );
}
