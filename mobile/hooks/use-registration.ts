import { zodResolver } from '@hookform/resolvers/zod';
import { vendorRegistration } from '@marketplace/contract/schemas/accounts';
import { useState } from 'react';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import type * as z from 'zod';

import { type ApiError, errorMessage } from '@/lib/api';
import type { PickedPhoto } from '@/lib/photos';
import { saveLogo } from '@/lib/photos/logo';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { type AddressForm, useAddressForm } from './use-address-form';
import { markFields, useApiAction } from './use-api-action';
import { completeSignIn } from './use-sign-in';

export const registrationSteps = ['owner', 'store', 'pickup'] as const;
type Step = (typeof registrationSteps)[number];

const ownerStep = vendorRegistration.pick({
  ownerName: true,
  phone: true,
  email: true,
  password: true,
});
const storeStep = vendorRegistration.pick({ storeName: true, category: true });

export interface RegistrationState {
  step: Step;
  owner: UseFormReturn<z.output<typeof ownerStep>>;
  store: UseFormReturn<z.output<typeof storeStep>>;
  pickup: AddressForm;
  logo: PickedPhoto | null;
  started: boolean;
  busy: boolean;
  error: ApiError | null;
  setLogo: (logo: PickedPhoto | null) => void;
  goTo: (step: Step) => void;
  /** Checks this step, then shows the next or sends the registration. */
  advance: () => void;
}

export function useRegistration(): RegistrationState {
  const [step, goTo] = useState<Step>('owner');
  const [logo, setLogo] = useState<PickedPhoto | null>(null);
  const [error, setError] = useState<ApiError | null>(null);
  const owner = useForm({
    resolver: zodResolver(ownerStep),
    defaultValues: { ownerName: '', phone: '', email: '', password: '' },
  });
  const store = useForm({
    resolver: zodResolver(storeStep),
    defaultValues: { storeName: '', category: '' },
  });
  const phone = useWatch({ control: owner.control, name: 'phone' });
  const { isDirty } = useFormState({ control: owner.control });
  const pickup = useAddressForm({ label: t('addresses.storeLabel') }, phone);

  const register = useApiAction('POST /auth/vendor/register', {
    onSuccess: async (reply) => {
      await completeSignIn(reply);
      // Uploading needs the new account. If it fails, the next screen offers it again.
      if (!logo) return;
      await saveLogo(logo).catch((failure) =>
        showToast({
          message: t('entry.logoFailed', { reason: errorMessage(failure) }),
          tone: 'danger',
        }),
      );
    },
    onError: (refusal) => {
      const marked = {
        owner: markFields(owner, refusal),
        store: markFields(store, refusal),
        pickup: markFields(pickup.form, refusal, 'pickupAddress.'),
      };
      const firstBad = registrationSteps.find((name) => marked[name]);
      if (firstBad) goTo(firstBad);
      else setError(refusal);
    },
  });

  function advance(): void {
    setError(null);
    if (step === 'owner') void owner.handleSubmit(() => goTo('store'))();
    else if (step === 'store') void store.handleSubmit(() => goTo('pickup'))();
    else {
      pickup.submit((pickupAddress) =>
        register.mutate({ body: { ...owner.getValues(), ...store.getValues(), pickupAddress } }),
      );
    }
  }

  const busy = pickup.lookingUp || register.isPending;
  return {
    step,
    owner,
    store,
    pickup,
    logo,
    started: isDirty,
    busy,
    error,
    setLogo,
    goTo,
    advance,
  };
}
