import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import { emailInput } from '@/components/account/email-input';
import { AddressFields } from '@/components/addresses/AddressFields';
import {
  Button,
  ErrorNotice,
  Header,
  ScrollScreen,
  SectionTitle,
  useLeaveGuard,
  WizardProgress,
} from '@/components/kit';
import { FormField } from '@/components/kit/forms';
import { CategoryField } from '@/components/store-profile/CategoryField';
import { LogoPicker } from '@/components/store-profile/LogoPicker';
import {
  type RegistrationState,
  registrationSteps,
  useRegistration,
} from '@/hooks/use-registration';
import { t } from '@/lib/text';

import { PhoneEntry } from './PhoneEntry';

function OwnerStep({ owner: { control }, advance }: RegistrationState): ReactElement {
  return (
    <>
      <FormField
        control={control}
        name="ownerName"
        label={t('account.store.ownerName')}
        autoComplete="name"
      />
      <PhoneEntry control={control} name="phone" />
      <FormField control={control} name="email" label={t('account.email')} {...emailInput} />
      <FormField
        control={control}
        name="password"
        label={t('entry.password')}
        hint={t('account.store.passwordHint', { count: limits.passwordMin })}
        password
        autoComplete="new-password"
        onSubmitEditing={advance}
      />
    </>
  );
}

function StoreStep({ store: { control } }: RegistrationState): ReactElement {
  return (
    <>
      <FormField
        control={control}
        name="storeName"
        label={t('account.store.storeName')}
        autoCapitalize="words"
      />
      <CategoryField control={control} name="category" />
    </>
  );
}

function PickupStep({ pickup, logo, setLogo }: RegistrationState): ReactElement {
  return (
    <>
      <AddressFields address={pickup} />
      <LogoPicker uri={logo?.uri} onChange={setLogo} />
    </>
  );
}

const STEP_FIELDS = { owner: OwnerStep, store: StoreStep, pickup: PickupStep };

export function Registration(): ReactElement {
  const registration = useRegistration();
  const { step, started, busy, error, goTo, advance } = registration;
  const index = registrationSteps.indexOf(step);
  const previous = registrationSteps[index - 1];
  const StepFields = STEP_FIELDS[step];
  useLeaveGuard(started);
  return (
    <ScrollScreen
      key={step}
      className="gap-4 p-5"
      header={
        <Header title={t('entry.register')} back={previous ? () => goTo(previous) : '/sign-in'} />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t(step === 'pickup' ? 'entry.submit' : 'common.continue')}
            busy={busy}
            onPress={advance}
          />
        </>
      }
    >
      <WizardProgress current={index + 1} total={registrationSteps.length} />
      <SectionTitle
        title={t(`entry.steps.${step}.title`)}
        subtitle={t(`entry.steps.${step}.detail`)}
      />
      <StepFields {...registration} />
    </ScrollScreen>
  );
}
