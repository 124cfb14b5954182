import type { Place } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { ErrorNotice, SearchPill, SettingRow, Text, View } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Point } from '@/lib/location/position';
import { t } from '@/lib/text';

const DEBOUNCE_MS = 300;
const SHOWN = 6;

interface TownChoice {
  onChoose: (town: Place) => void;
}

export function TownList({ towns, onChoose }: TownChoice & { towns: Place[] }): ReactElement {
  return (
    <View>
      {towns.map((town) => (
        <SettingRow
          key={`${town.city} ${town.lat} ${town.lng}`}
          icon="location-outline"
          label={town.city}
          detail={[town.region, town.country].filter(Boolean).join(', ')}
          onPress={() => onChoose(town)}
        />
      ))}
    </View>
  );
}

export function TownSearch({ near, onChoose }: TownChoice & { near: Point | null }): ReactElement {
  const [typed, setTyped] = useState('');
  const [q] = useDebounce(typed.trim(), DEBOUNCE_MS);
  const searching = q !== '' && typed.trim() !== '';
  const search = useApiQuery(
    'GET /geo/search',
    { query: { q, lat: near?.lat, lng: near?.lng, limit: SHOWN } },
    { enabled: searching, keepPrevious: true },
  );
  const towns = searching ? search.data?.items : undefined;
  return (
    <View className="gap-1">
      <SearchPill
        label={t('addresses.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={limits.searchText}
      />
      {searching && <ErrorNotice error={search.error} onRetry={() => void search.refetch()} />}
      {towns?.length === 0 && <Text className="py-2">{t('addresses.noTowns')}</Text>}
      {towns && (
        <TownList
          towns={towns}
          onChoose={(town) => {
            setTyped('');
            onChoose(town);
          }}
        />
      )}
    </View>
  );
}
