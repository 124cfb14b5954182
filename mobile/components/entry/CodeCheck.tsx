import { limits } from '@marketplace/contract/limits';
import { type ReactElement, useState } from 'react';

import {
  Button,
  CodeEntry,
  EntryFrame,
  ErrorNotice,
  goBack,
  Notice,
  OfflineNotice,
} from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { useSecondsLeft } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { completeSignIn, useCodeRequest } from '@/hooks/use-sign-in';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { DemoHint } from './DemoHint';

interface CodeCheckProps {
  role: 'customer' | 'partner';
  phone: string;
  resendAt: number;
}

export function CodeCheck({ role, phone, resendAt }: CodeCheckProps): ReactElement {
  const [code, setCode] = useState('');
  const online = useOnline();
  const seconds = useSecondsLeft(resendAt);
  const verify = useApiAction('POST /auth/otp/verify', {
    onSuccess: completeSignIn,
    onError: (error) => error.code === 'wrong_code' && setCode(''),
  });
  const resend = useCodeRequest(() => {
    setCode('');
    verify.reset();
    showToast({ message: t('entry.resent'), tone: 'success' });
  });
  const submit = (entered: string): void => verify.mutate({ body: { phone, role, code: entered } });
  const { error } = verify;
  const wrongCode = error?.code === 'wrong_code';

  if (error?.code === 'not_approved') {
    return (
      <EntryFrame title={t('entry.refusedTitle')} subtitle={phone} back="/sign-in">
        <Notice tone="danger" title={error.message} message={t('entry.refusedHelp')} />
        <Button label={t('entry.otherNumber')} onPress={() => goBack('/sign-in')} />
      </EntryFrame>
    );
  }

  return (
    <EntryFrame
      title={t('entry.codeTitle')}
      subtitle={t('entry.codeSubtitle', { phone })}
      back="/sign-in"
    >
      <CodeEntry
        label={t('entry.code')}
        length={limits.signInCodeLength}
        value={code}
        error={wrongCode ? error.message : undefined}
        disabled={!online}
        onChange={setCode}
        onComplete={submit}
      />
      <OfflineNotice />
      {online && <ErrorNotice error={(wrongCode ? null : error) ?? resend.error} />}
      <Button
        label={t('entry.verify')}
        busy={verify.isPending}
        disabled={!online || code.length < limits.signInCodeLength}
        onPress={() => submit(code)}
      />
      <Button
        label={seconds > 0 ? t('entry.resendIn', { seconds }) : t('entry.resend')}
        variant="link"
        size="small"
        busy={resend.isPending}
        disabled={seconds > 0}
        onPress={() => resend.mutate({ body: { phone } })}
      />
      <DemoHint role={role} />
    </EntryFrame>
  );
}
