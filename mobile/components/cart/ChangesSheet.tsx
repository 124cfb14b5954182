import type { ReactElement } from 'react';

import { Button, Notice, OfflineNotice, Sheet } from '@/components/kit';
import type { CheckoutFlow } from '@/hooks/cart/use-checkout';
import { useOnline } from '@/hooks/use-online';
import type { CartLine } from '@/lib/cart/lines';
import { t } from '@/lib/text';

import { ChangeList } from './ChangeList';
import { CheckoutTotals } from './CheckoutSummary';

interface ChangesSheetProps {
  lines: CartLine[];
  flow: CheckoutFlow;
}

/** After a refusal: what changed, the new total, and a second confirmation. */
export function ChangesSheet({ lines, flow }: ChangesSheetProps): ReactElement | null {
  const online = useOnline();
  const { problems, tried, place, dismissProblems } = flow;
  if (problems.length === 0 || !tried) return null;

  // The harmless button lies where "Place order" was, so a second tap there confirms nothing.
  const footer = lines.length > 0 && (
    <>
      <OfflineNotice />
      <CheckoutTotals lines={lines} />
      <Button label={t('cart.checkout.confirm')} disabled={!online} onPress={() => place(tried)} />
      <Button
        variant="secondary"
        label={t('cart.checkout.reviewAgain')}
        onPress={dismissProblems}
      />
    </>
  );
  return (
    <Sheet visible title={t('cart.checkout.refused')} onClose={dismissProblems} footer={footer}>
      <Notice tone="warning" title={t('cart.checkout.mended')}>
        <ChangeList changes={problems} />
      </Notice>
    </Sheet>
  );
}
