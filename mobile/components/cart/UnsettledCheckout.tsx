import type { ReactElement } from 'react';

import { Button, ErrorNotice, Notice, OfflineNotice } from '@/components/kit';
import type { CheckoutFlow } from '@/hooks/cart/use-checkout';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import type { CheckoutAttempt } from '@/stores/cart';

import { CheckoutFrame } from './CheckoutFrame';
import { CheckoutReview, CheckoutTotals } from './CheckoutSummary';

interface UnsettledCheckoutProps {
  attempt: CheckoutAttempt;
  flow: CheckoutFlow;
}

/** Shows a checkout that got no answer exactly as it was sent, with the one way forward. */
export function UnsettledCheckout({ attempt, flow }: UnsettledCheckoutProps): ReactElement {
  const online = useOnline();
  const footer = (
    <>
      <OfflineNotice />
      <CheckoutTotals lines={attempt.lines} />
      <Button
        label={t('common.retry')}
        busy={flow.busy}
        disabled={!online}
        onPress={() => flow.place({ addressId: attempt.addressId, payMethod: attempt.payMethod })}
      />
    </>
  );
  return (
    <CheckoutFrame footer={footer}>
      <Notice
        tone="warning"
        title={t('cart.checkout.unsettled')}
        message={t('cart.checkout.unsettledHint')}
      />
      {flow.error?.code !== 'offline' && <ErrorNotice error={flow.error} />}
      <CheckoutReview lines={attempt.lines} />
    </CheckoutFrame>
  );
}
