import { zodResolver } from '@hookform/resolvers/zod';
import type { PayMethod } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { userChanges } from '@marketplace/contract/schemas/accounts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, ErrorNotice, Field, Notice, OfflineNotice, QueryView } from '@/components/kit';
import { FormField } from '@/components/kit/forms';
import type { CheckoutFlow } from '@/hooks/cart/use-checkout';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiList } from '@/hooks/use-api-query';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useOnline } from '@/hooks/use-online';
import type { CartLine } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';
import { useSession } from '@/stores/session';

import { AddressChoice } from './AddressChoice';
import { CheckoutFrame } from './CheckoutFrame';
import { CheckoutReview, CheckoutTotals } from './CheckoutSummary';
import { PaymentChoice } from './PaymentChoice';

const nameOnly = userChanges.pick({ name: true });

function NotesField(): ReactElement {
  const notes = useCartStore((cart) => cart.notes);
  return (
    <Field
      multiline
      label={t('cart.checkout.notes')}
      placeholder={t('cart.checkout.notesPlaceholder')}
      maxLength={limits.note}
      value={notes}
      onChangeText={(typed) => useCartStore.setState({ notes: typed })}
    />
  );
}

interface CheckoutFormProps {
  lines: CartLine[];
  flow: CheckoutFlow;
}

export function CheckoutForm({ lines, flow }: CheckoutFormProps): ReactElement {
  const online = useOnline();
  const keyboardOpen = useKeyboardOpen();
  const needsName = useSession((session) => session.user?.name === '');
  const form = useForm({ resolver: zodResolver(nameOnly), defaultValues: { name: '' } });
  const saveName = useApiAction('PATCH /me', { form });
  const addresses = useApiList('GET /addresses');
  const [addressId, setAddressId] = useState(flow.tried?.addressId);
  const [payMethod, setPayMethod] = useState<PayMethod>(flow.tried?.payMethod ?? 'cod');
  const [submitted, setSubmitted] = useState(false);
  // The default comes first. It never stands in for a chosen address that the list lacks.
  const address = addresses.items.find(({ id }) => addressId === undefined || id === addressId);

  const submit = (): void => {
    setSubmitted(true);
    const order = (): void => address && flow.place({ addressId: address.id, payMethod });
    if (!needsName) order();
    else void form.handleSubmit((body) => saveName.mutate({ body }, { onSuccess: order }))();
  };

  const footer = (
    <>
      {online ? <ErrorNotice error={saveName.error ?? flow.error} /> : <OfflineNotice />}
      {submitted && !address && <Notice tone="danger" message={t('cart.checkout.addressNeeded')} />}
      {/* On a small phone, these and the keyboard would leave no room for the field. */}
      {!keyboardOpen && <CheckoutTotals lines={lines} />}
      <Button
        label={t('cart.checkout.place')}
        busy={flow.busy || saveName.isPending}
        disabled={!online || (!address && (addresses.isFetching || !addresses.data))}
        onPress={submit}
      />
    </>
  );

  return (
    <CheckoutFrame footer={footer}>
      {needsName && (
        <FormField
          control={form.control}
          name="name"
          label={t('cart.checkout.name')}
          hint={t('cart.checkout.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <QueryView query={addresses}>
        {() => (
          <AddressChoice
            addresses={addresses.items}
            chosen={address}
            onChoose={({ id }) => setAddressId(id)}
          />
        )}
      </QueryView>
      <PaymentChoice value={payMethod} onChange={setPayMethod} />
      <NotesField />
      <CheckoutReview lines={lines} />
    </CheckoutFrame>
  );
}
