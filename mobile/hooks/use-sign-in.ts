import type { MarketConfig, SignedIn } from '@marketplace/contract';
import type { UseFormReturn } from 'react-hook-form';

import { request } from '@/lib/api';
import { queryClient, queryKeyOf } from '@/lib/query/client';
import { useCodeRequestStore } from '@/stores/code-request';
import { signIn } from '@/stores/session';

import { type ApiAction, useApiAction } from './use-api-action';

export async function completeSignIn(reply: SignedIn): Promise<void> {
  const config = queryClient.getQueryData<MarketConfig>(queryKeyOf('GET /config'));
  await signIn(reply, config ?? (await request('GET /config')));
  useCodeRequestStore.setState({ asked: null });
}

function rememberWait(phone: string, seconds: number): void {
  useCodeRequestStore.setState({ asked: { phone, resendAt: Date.now() + seconds * 1000 } });
}

/** Asks for a code, and notes how long the server wants us to wait, also when it refuses. */
export function useCodeRequest(
  onSent: () => void,
  form?: UseFormReturn<{ phone: string }>,
): ApiAction<'POST /auth/otp/request'> {
  return useApiAction('POST /auth/otp/request', {
    form,
    onSuccess: ({ retryAfter }, { body }) => {
      rememberWait(body.phone, retryAfter);
      onSent();
    },
    onError: (error, { body }) => {
      if (error.details?.retryAfter) rememberWait(body.phone, error.details.retryAfter);
    },
  });
}
