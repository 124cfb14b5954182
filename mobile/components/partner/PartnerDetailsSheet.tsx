import { zodResolver } from '@hookform/resolvers/zod';
import {
  partnerChanges,
  type PartnerProfile,
  vehicles,
} from '@marketplace/contract/schemas/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField, FormSelect, FormSheet } from '@/components/kit/forms';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';

interface PartnerDetailsSheetProps {
  profile: PartnerProfile;
  onClose: () => void;
}

export function PartnerDetailsSheet({
  profile: { name, vehicle },
  onClose,
}: PartnerDetailsSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(partnerChanges), defaultValues: { name, vehicle } });
  const { control } = form;
  const change = useApiAction('PATCH /partner/profile', { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('partner.profile.details')}
      control={control}
      busy={change.isPending}
      error={change.formError}
      onSave={form.handleSubmit((body) => change.mutate({ body }))}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t('account.name')} autoComplete="name" />
      <FormSelect
        control={control}
        name="vehicle"
        label={t('partner.profile.vehicle')}
        options={vehicles.map((value) => ({
          value,
          label: t(`partner.profile.vehicles.${value}`),
        }))}
      />
    </FormSheet>
  );
}
