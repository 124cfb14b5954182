import type { Settings } from '../../platform/settings';

// Well inside the app's own 15 seconds, so that the person gets our message and not a time-out.
const TIMEOUT_MS = 8000;

/** Hands a code to the operator's SMS gateway. What it throws holds no number, code or address. */
export async function postCode(
  { codeWebhookUrl, codeWebhookSecret }: Pick<Settings, 'codeWebhookUrl' | 'codeWebhookSecret'>,
  message: { phone: string; code: string },
  timeoutMs = TIMEOUT_MS,
): Promise<void> {
  if (!codeWebhookUrl) throw new Error('CODE_WEBHOOK_URL is not set');
  const response = await fetch(codeWebhookUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(codeWebhookSecret && { authorization: `Bearer ${codeWebhookSecret}` }),
    },
    body: JSON.stringify(message),
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((error: Error) => {
    const fault = error.name === 'TimeoutError' ? 'did not answer in time' : 'could not be reached';
    throw new Error(`The code gateway ${fault}`);
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The code gateway answered ${response.status}`);
}
