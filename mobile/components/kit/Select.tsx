import { useState, type ReactElement } from 'react';
import { t } from '@/lib/text';
import { View } from './elements';
import { FieldFrame, SearchPill, type FieldFrameProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

const SEARCHABLE_FROM = 15;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function OptionRow({
  option,
  selected,
  onPress,
}: {
  option: Option;
  selected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 border-b border-field px-4 py-3"
    >
      <Text variant={selected ? 'section' : 'large'} className="flex-1">
        {option.label}
      </Text>
      {option.detail ? <Text color="ink-soft">{option.detail}</Text> : null}
      {selected && <Icon name="checkmark" color="brand" />}
    </Tappable>
  );
}

/** A sheet of choices, with a search box when there are many. */
export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  visible,
  onClose,
}: ChoiceProps<Value> & { visible: boolean; onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const matches = options.filter((option) =>
    `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(wanted),
  );
  const close = (): void => {
    setSearch('');
    onClose();
  };
  return (
    <Sheet title={label} visible={visible} onClose={close} scroll={false}>
      {options.length >= SEARCHABLE_FROM && (
        <View className="px-4 pb-2">
          <SearchPill label={t('common.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      <VirtualList
        items={matches}
        keyOf={(option) => option.value}
        firstRows={SEARCHABLE_FROM}
        empty={<Text className="p-6 text-center">{t('common.noMatches')}</Text>}
        renderItem={(item) => (
          <OptionRow
            option={item}
            selected={item.value === value}
            onPress={() => {
              onChange(item.value);
              close();
            }}
          />
        )}
      />
    </Sheet>
  );
}

export type SelectProps<Value extends string> = ChoiceProps<Value> &
  FieldFrameProps & { placeholder?: string };

export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder = t('common.choose'),
  ...frame
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-1 flex-row items-center gap-2 px-4"
      >
        <Text
          variant="large"
          color={chosen ? 'ink' : 'ink-soft'}
          numberOfLines={1}
          className="flex-1"
        >
          {shown}
        </Text>
        <Icon name="chevron-down" color="ink-soft" />
      </Tappable>
      <OptionSheet
        {...{ options, value, onChange }}
        label={frame.label}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}
