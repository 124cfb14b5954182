import type { Address } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { FormField, FormSheet } from '@/components/kit/forms';
import { useAddressForm } from '@/hooks/use-address-form';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

import { AddressFields } from './AddressFields';

interface EditorProps {
  /** Left out, a new address is added. */
  address?: Address;
  onSaved?: (address: Address) => void;
  onClose: () => void;
}

function AddressEditor({ address: saved, onSaved, onClose }: EditorProps): ReactElement {
  const phone = useSession((session) => session.user?.phone ?? '');
  const address = useAddressForm(saved ?? { label: t('addresses.homeLabel') }, phone);
  const { form } = address;
  const onSuccess = (reply: Address): void => {
    onSaved?.(reply);
    onClose();
  };
  const add = useApiAction('POST /addresses', { form, onSuccess });
  const change = useApiAction('PATCH /addresses/:id', { form, onSuccess });
  const saving = saved ? change : add;
  return (
    <FormSheet
      title={t(saved ? 'addresses.edit' : 'addresses.add')}
      saveLabel={t('addresses.save')}
      control={form.control}
      changed={address.pinMoved}
      busy={address.lookingUp || saving.isPending}
      error={saving.formError}
      onClose={onClose}
      onSave={() =>
        address.submit((body) =>
          saved ? change.mutate({ params: { id: saved.id }, body }) : add.mutate({ body }),
        )
      }
    >
      <AddressFields address={address} />
      <FormField
        control={form.control}
        name="label"
        label={t('addresses.label')}
        hint={t('addresses.labelHint')}
      />
    </FormSheet>
  );
}

export function AddressSheet({
  visible,
  ...editor
}: EditorProps & { visible: boolean }): ReactElement | null {
  return visible ? <AddressEditor {...editor} /> : null;
}
