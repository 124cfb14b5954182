import type { ReactElement, ReactNode } from 'react';
import { View } from './elements';
import { Icon, IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Heading, Text } from './Text';

const SURFACES = {
  plain: 'border-line bg-surface',
  seller: 'border-seller-line bg-surface',
  warm: 'border-seller-line bg-seller-ground',
};

interface CardProps {
  variant?: keyof typeof SURFACES;
  /** Makes the whole card a button, so put no other control inside. */
  onPress?: () => void;
  spokenLabel?: string;
  /** Replaces the usual padding and gap. */
  className?: string;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  onPress,
  spokenLabel,
  className = 'gap-3 p-4',
  children,
}: CardProps): ReactElement {
  const box = `rounded-2xl border ${SURFACES[variant]} ${className}`;
  if (!onPress) return <View className={box}>{children}</View>;
  return (
    <Tappable aria-label={spokenLabel} onPress={() => onPress()} className={box}>
      {children}
    </Tappable>
  );
}

interface SectionTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function SectionTitle({ title, subtitle, action }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Heading>{title}</Heading>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {action}
    </View>
  );
}

/** A card with a title. */
export function Panel({
  variant,
  children,
  ...title
}: SectionTitleProps & Pick<CardProps, 'variant' | 'children'>): ReactElement {
  return (
    <Card variant={variant}>
      <SectionTitle {...title} />
      {children}
    </Card>
  );
}

export function SectionBand({ title }: { title: string }): ReactElement {
  return (
    <View className="bg-brand-wash px-4 py-2">
      <Heading variant="caption" weight="semibold" color="brand">
        {title}
      </Heading>
    </View>
  );
}

interface ChoiceCardProps {
  title: string;
  detail?: string;
  icon: IconName;
  /** Given, the card is a radio button; left out, it is a button with a chevron. */
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  detail,
  icon,
  selected,
  disabled,
  onPress,
}: ChoiceCardProps): ReactElement {
  const isRadio = selected !== undefined;
  const radioMark = selected ? 'radio-button-on' : 'radio-button-off';
  return (
    <Tappable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-2xl border p-4 ${selected ? 'border-brand bg-brand-wash' : 'border-disabled bg-surface'}`}
    >
      <IconDisc name={icon} size={44} color="brand" fill="brand-tint" />
      <View className="flex-1">
        <Text variant="section">{title}</Text>
        {detail ? <Text color="ink-soft">{detail}</Text> : null}
      </View>
      <Icon
        name={isRadio ? radioMark : 'chevron-forward'}
        size={22}
        color={selected ? 'brand' : 'outline'}
      />
    </Tappable>
  );
}

interface UploadBoxProps {
  label: string;
  hint?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function UploadBox({
  label,
  hint,
  icon = 'cloud-upload-outline',
  disabled,
  onPress,
}: UploadBoxProps): ReactElement {
  return (
    <Tappable
      disabled={disabled}
      onPress={() => onPress()}
      className="items-center gap-1 rounded-lg border border-dashed border-brand bg-brand-wash p-5"
    >
      <IconDisc name={icon} size={48} color="brand" fill="surface" />
      <Text variant="label" className="mt-1 text-center">
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      ) : null}
    </Tappable>
  );
}
