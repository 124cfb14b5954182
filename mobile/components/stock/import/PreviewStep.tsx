import type { ImportPreview, ImportStatus } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import {
  Button,
  Chip,
  ErrorNotice,
  Header,
  Notice,
  PagedList,
  Screen,
  View,
} from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';
import type { ImportDraft, ImportFlow } from '@/hooks/stock/use-import';
import { useApiList } from '@/hooks/use-api-query';
import { useDates } from '@/hooks/use-dates';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';

import { Applying } from './Applying';
import { PreviewRow } from './PreviewRow';
import { StatusCounts } from './StatusCounts';

type Filter = ImportStatus | 'all' | 'noted';

function queryOf(filter: Filter): { status?: ImportStatus; noted?: string } {
  if (filter === 'all') return {};
  return filter === 'noted' ? { noted: 'true' } : { status: filter };
}

function Warnings({ preview }: { preview: ImportPreview }): ReactElement {
  const dates = useDates();
  return (
    <>
      {preview.appliedBefore ? (
        <Notice
          tone="warning"
          title={t('imports.appliedBefore', { when: dates.dateTime(preview.appliedBefore) })}
          message={t('imports.appliedBeforeDetail')}
        />
      ) : null}
      {preview.warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
    </>
  );
}

function PreviewRows({ preview }: { preview: ImportPreview }): ReactElement {
  const categories = useCategories();
  const [filter, setFilter] = useState<Filter>('all');
  const rows = useApiList(
    'GET /imports/:id/rows',
    { params: { id: preview.id }, query: queryOf(filter) },
    { staleTime: Infinity },
  );
  const chip = (value: Filter, label: string): ReactElement => (
    <Chip role="radio" label={label} selected={filter === value} onPress={() => setFilter(value)} />
  );
  return (
    <PagedList
      query={rows}
      keyOf={({ row }) => String(row)}
      renderItem={(entry) => <PreviewRow entry={entry} categories={categories} />}
      gap={8}
      empty={{ icon: 'list-outline', title: t('imports.noRows') }}
      header={
        <>
          <Warnings preview={preview} />
          <View role="radiogroup" aria-label={t('imports.show')} className="gap-1">
            <StatusCounts counts={preview.counts} selected={filter} onSelect={setFilter} />
            <View className="flex-row gap-2">
              {chip('all', t('imports.allRows'))}
              {preview.notedRows > 0 &&
                chip('noted', t('imports.withNotes', { count: preview.notedRows }))}
            </View>
          </View>
        </>
      }
    />
  );
}

export function PreviewStep({
  flow,
  draft,
}: {
  flow: ImportFlow;
  draft: ImportDraft;
}): ReactElement {
  const online = useOnline();
  const { file, preview } = draft;
  const count = preview.counts.new + preview.counts.changed;
  const title = t('imports.previewTitle');

  if (flow.applying) {
    return (
      <Screen header={<Header title={title} subtitle={file.name} />}>
        <Applying importId={preview.id} count={count} />
      </Screen>
    );
  }
  const applyLabel = count > 0 ? t('imports.apply', { count }) : t('imports.nothingToApply');
  return (
    <Screen
      header={<Header title={title} subtitle={file.name} back={flow.stepBack} />}
      footer={
        <>
          <ErrorNotice error={flow.error} />
          <Button
            label={flow.outOfDate ? t('imports.checkAgain') : applyLabel}
            busy={flow.reading !== null}
            disabled={count === 0 || !online}
            onPress={flow.outOfDate ? flow.checkAgain : flow.apply}
          />
        </>
      }
    >
      <PreviewRows preview={preview} />
    </Screen>
  );
}
