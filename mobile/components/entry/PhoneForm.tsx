import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest } from '@marketplace/contract/schemas/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, ErrorNotice } from '@/components/kit';
import { useSecondsLeft } from '@/hooks/use-now';
import { useCodeRequest } from '@/hooks/use-sign-in';
import { t } from '@/lib/text';
import { useCodeRequestStore } from '@/stores/code-request';

import { PhoneEntry } from './PhoneEntry';

const enterCode = (): void => router.navigate('/code');

export function PhoneForm(): ReactElement {
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { phone: '' } });
  const phone = useWatch({ control: form.control, name: 'phone' }).trim();
  const resendAt = useCodeRequestStore(({ asked }) =>
    asked?.phone === phone ? asked.resendAt : null,
  );
  const seconds = useSecondsLeft(resendAt);
  const ask = useCodeRequest(enterCode, form);
  const submit = (): void => {
    if (seconds === 0 && !ask.isPending) void form.handleSubmit((body) => ask.mutate({ body }))();
  };
  const waitIsOver = ask.error?.code === 'too_many_requests' && seconds === 0;
  return (
    <>
      <PhoneEntry control={form.control} name="phone" variant="filled" onSubmit={submit} />
      {!waitIsOver && <ErrorNotice error={ask.formError} />}
      <Button
        label={seconds > 0 ? t('entry.sendCodeIn', { seconds }) : t('entry.sendCode')}
        busy={ask.isPending}
        disabled={seconds > 0}
        onPress={submit}
      />
      {resendAt !== null && (
        <Button label={t('entry.haveCode')} variant="secondary" onPress={enterCode} />
      )}
    </>
  );
}
