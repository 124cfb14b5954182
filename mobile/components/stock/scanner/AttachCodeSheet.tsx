import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import { ErrorNotice, SearchPill, Sheet, View } from '@/components/kit';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { confirm, showToast } from '@/stores/overlays';

import { ProductChoices } from '../ProductChoices';

interface AttachCodeSheetProps {
  code: string;
  onAttached: (product: VendorProduct) => void;
  onClose: () => void;
}

export function AttachCodeSheet({ code, onAttached, onClose }: AttachCodeSheetProps): ReactElement {
  const { text, setText, q } = useSearchText();
  const attach = useApiAction('PATCH /vendor/products/:id', {
    onSuccess: (product) => {
      showToast({
        message: t('stock.scan.attached', { code, name: product.name }),
        tone: 'success',
      });
      onAttached(product);
    },
  });
  const pick = async ({ id, name, barcode }: VendorProduct): Promise<void> => {
    if (attach.isPending) return;
    const sure =
      barcode === null ||
      (await confirm({
        title: t('stock.scan.replaceQuestion', { name }),
        message: t('stock.scan.replaceMessage', { old: barcode }),
        confirmLabel: t('stock.scan.replace'),
      }));
    if (sure) attach.mutate({ params: { id }, body: { barcode: code } });
  };
  return (
    <Sheet visible scroll={false} title={t('stock.scan.attachTitle', { code })} onClose={onClose}>
      <View className="h-[480px] shrink">
        <View className="gap-2 px-4">
          <SearchPill
            label={t('products.search')}
            value={text}
            onChangeText={setText}
            maxLength={limits.searchText}
          />
          <ErrorNotice error={attach.error} />
        </View>
        <ProductChoices q={q} onPick={(product) => void pick(product)} />
      </View>
    </Sheet>
  );
}
