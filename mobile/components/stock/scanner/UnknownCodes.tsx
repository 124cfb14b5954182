import { type ReactElement, useState } from 'react';

import { Button, Notice, View } from '@/components/kit';
import type { CodeLookup } from '@/hooks/stock/use-code-lookup';
import { t } from '@/lib/text';

import { AttachCodeSheet } from './AttachCodeSheet';

/** Not a dialog, which would swallow the next codes of someone who scans without looking. */
export function UnknownCodes({ lookup }: { lookup: CodeLookup }): ReactElement | null {
  const [attaching, setAttaching] = useState(false);
  const [code, ...others] = new Set(lookup.unknown);
  if (code === undefined) return null;
  return (
    <Notice
      tone="waiting"
      icon="help-circle"
      title={t('stock.scan.unknown', { code })}
      message={
        others.length > 0 ? t('stock.scan.moreUnknown', { count: others.length }) : undefined
      }
    >
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          size="small"
          variant="secondary"
          label={t('stock.scan.create')}
          spokenLabel={t('stock.scan.createProduct')}
          onPress={() => lookup.create(code)}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('stock.scan.attach')}
          spokenLabel={t('stock.scan.attachToProduct')}
          onPress={() => setAttaching(true)}
        />
        <Button
          size="small"
          variant="link"
          label={t('stock.scan.skip')}
          onPress={() => lookup.settle(code)}
        />
      </View>
      {attaching && (
        <AttachCodeSheet
          code={code}
          onClose={() => setAttaching(false)}
          onAttached={(product) => {
            setAttaching(false);
            lookup.settle(code, product);
          }}
        />
      )}
    </Notice>
  );
}
