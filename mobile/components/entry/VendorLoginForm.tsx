import { zodResolver } from '@hookform/resolvers/zod';
import { vendorLogin } from '@marketplace/contract/schemas/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { emailInput } from '@/components/account/email-input';
import { Button, ErrorNotice, Text } from '@/components/kit';
import { FormField } from '@/components/kit/forms';
import { useApiAction } from '@/hooks/use-api-action';
import { completeSignIn } from '@/hooks/use-sign-in';
import { t } from '@/lib/text';

export function VendorLoginForm(): ReactElement {
  const form = useForm({
    resolver: zodResolver(vendorLogin),
    defaultValues: { email: '', password: '' },
  });
  const { control } = form;
  const login = useApiAction('POST /auth/vendor/login', { form, onSuccess: completeSignIn });
  const submit = (): void => void form.handleSubmit((body) => login.mutate({ body }))();
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        variant="filled"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...emailInput}
      />
      <FormField
        control={control}
        name="password"
        label={t('entry.password')}
        variant="filled"
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={login.formError} />
      {login.error?.code === 'wrong_password' && (
        <Text variant="caption">{t('entry.lostPassword')}</Text>
      )}
      <Button label={t('entry.signIn')} busy={login.isPending} onPress={submit} />
      <Button
        label={t('entry.register')}
        variant="outline"
        onPress={() => router.navigate('/register')}
      />
    </>
  );
}
