import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { t } from '@/lib/text';
import { Button } from './Button';
import { ErrorNotice, OfflineNotice } from './Notice';
import { Sheet } from './Sheet';
import { confirmDiscard } from './use-leave-guard';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  /** Something outside the form's fields was changed. */
  changed?: boolean;
  saveLabel?: string;
  busy: boolean;
  disabled?: boolean;
  error: Error | null;
  onSave: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before edits are lost. Mount it only while it is open. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  control,
  changed = false,
  saveLabel = t('common.save'),
  busy,
  disabled,
  error,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control });
  const close = async (): Promise<void> => {
    if (!(isDirty || changed) || (await confirmDiscard())) onClose();
  };
  const footer = (
    <>
      {error ? <ErrorNotice error={error} /> : <OfflineNotice />}
      <Button label={saveLabel} busy={busy} disabled={disabled} onPress={onSave} />
    </>
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={() => void close()}>
      {children}
    </Sheet>
  );
}
