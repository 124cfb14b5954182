import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import {
  ErrorNotice,
  Header,
  OfflineNotice,
  Panel,
  ScrollScreen,
  Text,
  UploadBox,
} from '@/components/kit';
import type { ImportFlow } from '@/hooks/stock/use-import';
import { useOnline } from '@/hooks/use-online';
import { mostMegabytes } from '@/lib/files';
import { t } from '@/lib/text';

import { ExportPanel } from './ExportPanel';
import { Working } from './Working';

export function FileStep({ flow }: { flow: ImportFlow }): ReactElement {
  const online = useOnline();
  return (
    <ScrollScreen header={<Header title={t('imports.title')} back="/sell/stock" />}>
      <OfflineNotice />
      <Panel
        variant="seller"
        title={t('imports.importTitle')}
        subtitle={t('imports.importSubtitle')}
      >
        {flow.reading ? (
          <Working label={t('imports.reading', { name: flow.reading })} />
        ) : (
          <UploadBox
            label={t('imports.choose')}
            hint={t('imports.chooseHint', { rows: limits.importRows, megabytes: mostMegabytes })}
            disabled={!online}
            onPress={flow.pick}
          />
        )}
        <ErrorNotice error={flow.error} />
        <Text color="ink-soft">{t('imports.sources')}</Text>
      </Panel>
      <ExportPanel />
    </ScrollScreen>
  );
}
