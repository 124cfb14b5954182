import type { ImportResult } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  Header,
  Heading,
  IconDisc,
  Panel,
  ScrollScreen,
  SettingRow,
  Text,
  View,
} from '@/components/kit';
import { t } from '@/lib/text';

import { StatusCounts } from './StatusCounts';

const MOST_KEPT_SHOWN = 50;

function KeptStock({ products }: { products: ImportResult['keptStock'] }): ReactElement {
  const more = products.length - MOST_KEPT_SHOWN;
  return (
    <Panel variant="warm" title={t('imports.keptTitle')} subtitle={t('imports.keptSubtitle')}>
      <View>
        {products.slice(0, MOST_KEPT_SHOWN).map(({ productId, name, onHand, inFile }) => (
          <SettingRow key={productId} label={name} detail={t('imports.kept', { onHand, inFile })} />
        ))}
      </View>
      {more > 0 && <Text variant="caption">{t('imports.keptMore', { count: more })}</Text>}
    </Panel>
  );
}

interface ResultStepProps {
  result: ImportResult;
  onAnother: () => void;
}

export function ResultStep({ result, onAnother }: ResultStepProps): ReactElement {
  const { counts, batchId, keptStock } = result;
  return (
    <ScrollScreen
      header={<Header title={t('imports.title')} back="/sell/stock" />}
      footer={
        <>
          <Button
            label={t('imports.seeProducts')}
            onPress={() => router.dismissTo('/sell/products')}
          />
          <Button variant="link" label={t('imports.another')} onPress={onAnother} />
        </>
      }
    >
      <View role="status" className="items-center gap-2 py-4">
        <IconDisc name="checkmark" size={72} color="success" fill="success-tint" />
        <Heading variant="headline">{t('imports.resultTitle')}</Heading>
        <Text className="text-center">
          {t(batchId ? 'imports.resultStock' : 'imports.resultNoStock')}
        </Text>
      </View>
      <StatusCounts counts={counts} />
      {batchId ? (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('imports.seeBatch')}
          onPress={() => router.navigate(`/sell/stock/batch/${batchId}`)}
        />
      ) : null}
      {keptStock.length > 0 && <KeptStock products={keptStock} />}
    </ScrollScreen>
  );
}
