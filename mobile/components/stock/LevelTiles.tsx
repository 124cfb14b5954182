import { type StockLevel, stockLevels } from '@marketplace/contract/stock-rules';
import type { ReactElement } from 'react';

import { CountTile, View } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { LEVEL_TONES } from './LevelPill';

interface LevelTilesProps {
  level: StockLevel | undefined;
  onChange: (level: StockLevel | undefined) => void;
}

export function LevelTiles({ level, onChange }: LevelTilesProps): ReactElement {
  const counts = useApiQuery('GET /vendor/stock-summary').data?.counts;
  return (
    <View role="radiogroup" aria-label={t('stock.filter')} className="flex-row gap-2">
      {[undefined, ...stockLevels].map((one) => (
        <CountTile
          key={one ?? 'all'}
          label={t(`stock.levels.${one ?? 'all'}`)}
          count={counts?.[one ?? 'all'] ?? '–'}
          tone={one ? LEVEL_TONES[one] : 'neutral'}
          selected={one === level}
          onPress={() => onChange(one)}
        />
      ))}
    </View>
  );
}
