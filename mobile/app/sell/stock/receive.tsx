import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import { Button, Header, Screen } from '@/components/kit';
import { ProductChoices } from '@/components/stock/ProductChoices';
import { DeliveryLines } from '@/components/stock/receive/DeliveryLines';
import { SaveDelivery } from '@/components/stock/receive/SaveDelivery';
import { CodeSearch } from '@/components/stock/scanner/CodeSearch';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { useCodeLookup } from '@/hooks/stock/use-code-lookup';
import { t } from '@/lib/text';
import { addToDelivery, clearDelivery, useDeliveryDraft } from '@/stores/delivery-draft';
import { confirm, showToast } from '@/stores/overlays';

function add(product: VendorProduct): void {
  if (addToDelivery(product)) return;
  showToast({ message: t('stock.receive.full', { most: limits.batchLines }), tone: 'danger' });
}

async function discard(mayBeSaved: boolean): Promise<void> {
  const sure = await confirm({
    title: t('stock.receive.discardQuestion'),
    message: t(mayBeSaved ? 'stock.receive.discardUnsure' : 'stock.receive.discardMessage'),
    confirmLabel: t('common.discard'),
    destructive: true,
  });
  if (sure) clearDelivery();
}

export default function ReceiveDelivery(): ReactElement {
  const search = useSearchText();
  const lookup = useCodeLookup(search.setText, add);
  const begun = useDeliveryDraft((draft) => draft.lines.length > 0);
  const frozen = useDeliveryDraft((draft) => draft.retryKey !== null);

  const header = (
    <Header
      title={t('stock.receive.title')}
      subtitle={t('stock.receive.subtitle')}
      back="/sell/stock"
      action={
        begun && (
          <Button
            size="small"
            variant="link"
            label={t('common.discard')}
            onPress={() => void discard(frozen)}
          />
        )
      }
    >
      {!frozen && <CodeSearch label={t('stock.scan.box')} search={search} lookup={lookup} />}
    </Header>
  );

  return (
    <Screen header={header} footer={!search.q && <SaveDelivery />}>
      {search.q ? (
        <ProductChoices
          q={search.q}
          onPick={(product) => {
            add(product);
            search.setText('');
          }}
        />
      ) : (
        <DeliveryLines />
      )}
    </Screen>
  );
}
