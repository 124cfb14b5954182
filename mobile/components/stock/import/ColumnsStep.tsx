import { codePages, type ImportField, importFields } from '@marketplace/contract/import-rules';
import type { ReactElement } from 'react';

import {
  Button,
  ErrorNotice,
  Header,
  Notice,
  Panel,
  ScrollScreen,
  Select,
  Text,
  View,
} from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';
import { columnsOf, type ImportDraft, type ImportFlow } from '@/hooks/stock/use-import';
import { t } from '@/lib/text';

import { ColumnRow } from './ColumnRow';

/** Only particular exports have these, so they are listed only when the file does. */
const RARE_FIELDS: ImportField[] = ['newOnHand', 'exportedOnHand', 'id'];

interface StepProps {
  flow: ImportFlow;
  draft: ImportDraft;
}

function ReadingChoices({ flow, draft: { preview } }: StepProps): ReactElement {
  return (
    <>
      {preview.sheets.length > 1 && (
        <Select
          label={t('imports.sheet')}
          options={preview.sheets.map((name) => ({ value: name, label: name }))}
          value={preview.sheet}
          onChange={(sheet) => flow.readAs({ sheet })}
        />
      )}
      {preview.codePage && (
        <Select
          label={t('imports.codePage')}
          hint={t('imports.codePageHint')}
          options={codePages.map((value) => ({ value, label: t(`imports.codePages.${value}`) }))}
          value={preview.codePage}
          onChange={(codePage) => flow.readAs({ codePage })}
        />
      )}
    </>
  );
}

export function ColumnsStep({ flow, draft }: StepProps): ReactElement {
  const categories = useCategories();
  const { file, preview, choices } = draft;
  const columns = columnsOf(draft);
  const fields = importFields.filter(
    (field) => !RARE_FIELDS.includes(field) || preview.columns[field],
  );
  const used = Object.values(columns);
  const unused = preview.headers.filter(({ name, example }) => example && !used.includes(name));
  const identified = Boolean(columns.name ?? columns.sku ?? columns.barcode ?? columns.id);

  return (
    <ScrollScreen
      header={
        <Header title={t('imports.columnsTitle')} subtitle={file.name} back={flow.stepBack} />
      }
      footer={
        <>
          <ErrorNotice error={flow.error} />
          {!identified && (
            <Notice tone="waiting" icon="help-circle" message={t('imports.needsIdentity')} />
          )}
          <Button
            label={t('imports.showPreview')}
            busy={flow.reading !== null}
            disabled={!identified}
            onPress={flow.showPreview}
          />
        </>
      }
    >
      <ReadingChoices flow={flow} draft={draft} />
      <Select
        label={t('imports.defaultCategory')}
        hint={t('imports.defaultCategoryHint')}
        placeholder={t('imports.otherCategory')}
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
        value={choices.categoryId}
        onChange={flow.chooseCategory}
      />
      <Panel variant="seller" title={t('imports.columnsPanel')} subtitle={t('imports.columnsHint')}>
        <View>
          {fields.map((field) => (
            <ColumnRow
              key={field}
              field={field}
              header={columns[field]}
              headers={preview.headers}
              onChange={(header) => flow.chooseColumn(field, header)}
            />
          ))}
        </View>
        {unused.length > 0 && (
          <Text variant="caption" numberOfLines={4}>
            {t('imports.unused', { headers: unused.map(({ name }) => name).join(', ') })}
          </Text>
        )}
      </Panel>
    </ScrollScreen>
  );
}
