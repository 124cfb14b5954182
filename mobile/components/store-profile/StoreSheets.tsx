import { zodResolver } from '@hookform/resolvers/zod';
import type { OwnStore } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { passwordChange, vendorRegistration } from '@marketplace/contract/schemas/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AddressFields } from '@/components/addresses/AddressFields';
import { PhoneEntry } from '@/components/entry/PhoneEntry';
import { FormField, FormSheet } from '@/components/kit/forms';
import { useAddressForm } from '@/hooks/use-address-form';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { CategoryField } from './CategoryField';

interface StoreSheetProps {
  store: OwnStore;
  onClose: () => void;
}

const details = vendorRegistration.pick({
  storeName: true,
  ownerName: true,
  phone: true,
  category: true,
});

export function StoreDetailsSheet({ store, onClose }: StoreSheetProps): ReactElement {
  const { storeName, ownerName, phone, category } = store;
  const form = useForm({
    resolver: zodResolver(details),
    defaultValues: { storeName, ownerName, phone, category },
  });
  const { control } = form;
  const change = useApiAction('PATCH /vendor/store', { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('account.store.details')}
      control={control}
      busy={change.isPending}
      error={change.formError}
      onSave={form.handleSubmit((body) => change.mutate({ body }))}
      onClose={onClose}
    >
      <FormField control={control} name="storeName" label={t('account.store.storeName')} />
      <FormField control={control} name="ownerName" label={t('account.store.ownerName')} />
      <PhoneEntry control={control} name="phone" />
      <CategoryField control={control} name="category" />
    </FormSheet>
  );
}

export function PickupAddressSheet({ store, onClose }: StoreSheetProps): ReactElement {
  const address = useAddressForm(store.pickupAddress, store.phone);
  const change = useApiAction('PATCH /vendor/store', { onSuccess: onClose });
  return (
    <FormSheet
      title={t('account.store.pickupAddress')}
      control={address.form.control}
      changed={address.pinMoved}
      busy={address.lookingUp || change.isPending}
      error={change.error}
      onSave={() => address.submit((pickupAddress) => change.mutate({ body: { pickupAddress } }))}
      onClose={onClose}
    >
      <AddressFields address={address} />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Pick<StoreSheetProps, 'onClose'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control } = form;
  const change = useApiAction('POST /me/password', {
    form,
    onSuccess: () => {
      onClose();
      showToast({ message: t('account.store.passwordChanged'), tone: 'success' });
    },
  });
  return (
    <FormSheet
      title={t('account.store.changePassword')}
      control={control}
      busy={change.isPending}
      error={change.formError}
      onSave={form.handleSubmit((body) => change.mutate({ body }))}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="currentPassword"
        label={t('account.store.currentPassword')}
        password
        autoComplete="current-password"
      />
      <FormField
        control={control}
        name="newPassword"
        label={t('account.store.newPassword')}
        hint={t('account.store.passwordHint', { count: limits.passwordMin })}
        password
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
