import type { Delivery } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

export function CollectNotice({ job: { collect } }: { job: Delivery }): ReactElement {
  const money = useMoney();
  if (collect === null) return <Notice tone="success" message={t('partner.active.prepaid')} />;
  return (
    <Notice
      tone="waiting"
      icon="cash"
      title={t('partner.active.collect', { amount: money.format(collect) })}
      message={t('partner.active.collectHint')}
    />
  );
}
