import { zodResolver } from '@hookform/resolvers/zod';
import type { User } from '@marketplace/contract';
import * as fields from '@marketplace/contract/fields';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormField, FormSheet } from '@/components/kit/forms';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';

import { emailInput } from './email-input';

const details = z.object({
  name: fields.name,
  email: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(fields.email.nullable()),
});

export function CustomerDetailsSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(details),
    defaultValues: { name: user.name, email: user.email ?? '' },
  });
  const { control } = form;
  const change = useApiAction('PATCH /me', { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('account.details')}
      control={control}
      busy={change.isPending}
      error={change.formError}
      onSave={form.handleSubmit((body) => change.mutate({ body }))}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t('account.name')} autoComplete="name" />
      <FormField
        control={control}
        name="email"
        label={t('account.optionalEmail')}
        {...emailInput}
      />
    </FormSheet>
  );
}
