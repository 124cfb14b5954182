import type { Category, ImportRow, ImportValues } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Card, Icon, StatePill, Text, View } from '@/components/kit';
import { type Money, useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

import { STATUS_TONES } from './StatusCounts';

type Field = keyof ImportValues;

const MONEY_FIELDS: Field[] = ['price', 'compareAt', 'cost'];
/** A new product's name and SKU head its card. */
const NEW_FIELDS: Field[] = [...MONEY_FIELDS, 'onHand', 'categoryId'];

function valueText(
  field: Field,
  values: ImportValues,
  money: Money,
  categories: Category[],
): string {
  const value = values[field];
  if (typeof value === 'boolean') return t(value ? 'imports.yes' : 'imports.no');
  if (typeof value === 'number') {
    return MONEY_FIELDS.includes(field) ? money.format(value) : String(value);
  }
  if (field === 'categoryId') return categories.find(({ id }) => id === value)?.name ?? `${value}`;
  return (Array.isArray(value) ? value.join(', ') : value) || t('imports.none');
}

function Value({
  field,
  before,
  after,
}: {
  field: Field;
  before?: string;
  after: string;
}): ReactElement {
  const label = t(`imports.fields.${field}`);
  return (
    <View className="flex-row gap-3">
      <Text color="ink-soft">{label}</Text>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1.5">
        {before !== undefined && (
          <Text color="ink-soft" numberOfLines={2} className="shrink text-right">
            {before}
          </Text>
        )}
        <Text variant="label" numberOfLines={3} className="shrink text-right">
          {before === undefined ? after : `→ ${after}`}
        </Text>
      </View>
    </View>
  );
}

function Remark({ text, color }: { text: string; color: 'danger' | 'warning' }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <Icon name={color === 'danger' ? 'close-circle' : 'alert-circle'} size={18} color={color} />
      <Text color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function PreviewRow({
  entry,
  categories,
}: {
  entry: ImportRow;
  categories: Category[];
}): ReactElement {
  const money = useMoney();
  const { status, name, sku, before, after, notes, reason } = entry;
  const row = String(entry.row);
  const isNew = status === 'new';
  const fields = (Object.keys(after) as Field[]).filter(
    (field) => !isNew || NEW_FIELDS.includes(field) || (field === 'active' && !after.active),
  );
  return (
    <Card className="gap-1.5 p-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="section" numberOfLines={2} color={name ? 'ink' : 'ink-soft'}>
            {name ?? t('imports.noName')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {sku ? t('imports.rowWithSku', { row, sku }) : t('imports.row', { row })}
          </Text>
        </View>
        <StatePill label={t(`imports.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {fields.map((field) => (
        <Value
          key={field}
          field={field}
          before={isNew ? undefined : valueText(field, before, money, categories)}
          after={valueText(field, after, money, categories)}
        />
      ))}
      {notes.map((note) => (
        <Remark key={note} text={note} color="warning" />
      ))}
      {reason ? <Remark text={reason} color="danger" /> : null}
    </Card>
  );
}
