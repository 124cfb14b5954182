import type { ImportField, ImportPreview } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Icon, OptionSheet, Tappable, Text, View } from '@/components/kit';
import { t } from '@/lib/text';

interface ColumnRowProps {
  field: ImportField;
  header: string | null | undefined;
  headers: ImportPreview['headers'];
  onChange: (header: string | null) => void;
}

const EXAMPLE_LETTERS = 14;

function shortened(example: string): string {
  const letters = [...example];
  return letters.length > EXAMPLE_LETTERS
    ? `${letters.slice(0, EXAMPLE_LETTERS).join('')}…`
    : example;
}

export function ColumnRow({ field, header, headers, onChange }: ColumnRowProps): ReactElement {
  const [open, setOpen] = useState(false);
  const label = t(`imports.fields.${field}`);
  const shown = header ?? t('imports.noColumn');
  const example = headers.find(({ name }) => name === header)?.example;
  const options = [
    { value: '', label: t('imports.noColumn') },
    ...headers.map((one) => ({ value: one.name, label: one.name, detail: shortened(one.example) })),
  ];
  return (
    <>
      <Tappable
        aria-label={t('imports.columnSpoken', { field: label, header: shown })}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-2 border-t border-field py-1.5"
      >
        <Icon
          name={header ? 'checkmark-circle' : 'ellipse-outline'}
          size={18}
          color={header ? 'success' : 'outline'}
        />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <View className="flex-1">
          <Text color={header ? 'ink' : 'ink-soft'} numberOfLines={1} className="text-right">
            {shown}
          </Text>
          {example ? (
            <Text variant="caption" numberOfLines={1} className="text-right">
              {example}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-down" size={16} color="ink-soft" />
      </Tappable>
      <OptionSheet
        label={t('imports.column', { field: label })}
        options={options}
        value={header ?? ''}
        onChange={(value) => onChange(value || null)}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
