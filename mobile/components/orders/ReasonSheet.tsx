import { zodResolver } from '@hookform/resolvers/zod';
import * as fields from '@marketplace/contract/fields';
import { limits } from '@marketplace/contract/limits';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { FilterChips } from '@/components/kit';
import { FormField, FormSheet } from '@/components/kit/forms';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';

const reasonForm = z.object({ reason: fields.requiredText(limits.note) });

interface ReasonSheetProps {
  title: string;
  /** Says who will read the reason. */
  hint: string;
  /** Usual reasons, each one tap away. */
  suggestions: string[];
  confirmLabel: string;
  action: { isPending: boolean; error: Error | null };
  onConfirm: (reason: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks why an order ends early. Mount it only while it is open. */
export function ReasonSheet({
  title,
  hint,
  suggestions,
  confirmLabel,
  action,
  onConfirm,
  onClose,
  children,
}: ReasonSheetProps): ReactElement {
  const online = useOnline();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonForm),
    defaultValues: { reason: '' },
  });
  const typed = useWatch({ control, name: 'reason' });
  return (
    <FormSheet
      title={title}
      control={control}
      saveLabel={confirmLabel}
      busy={action.isPending}
      disabled={!online}
      error={action.error}
      onSave={handleSubmit(({ reason }) => onConfirm(reason))}
      onClose={onClose}
    >
      <FilterChips
        wrap
        label={t('orders.usualReasons')}
        options={suggestions.map((label) => ({ label, value: label }))}
        value={typed}
        onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
      />
      <FormField control={control} name="reason" label={t('orders.reason')} hint={hint} />
      {children}
    </FormSheet>
  );
}
