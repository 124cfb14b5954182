import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChoiceCard, ErrorNotice, SearchPill, Sheet, Text } from '@/components/kit';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import type { CodeLookup } from '@/hooks/stock/use-code-lookup';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { confirm, showToast } from '@/stores/overlays';

import { ProductChoices } from '../ProductChoices';

interface CodeProps {
  code: string;
  lookup: CodeLookup;
}

function AttachCode({ code, lookup }: CodeProps): ReactElement {
  const { text, setText, q } = useSearchText();
  const attach = useApiAction('PATCH /vendor/products/:id', {
    onSuccess: (product) => {
      showToast({
        message: t('stock.scan.attached', { code, name: product.name }),
        tone: 'success',
      });
      lookup.attached(product);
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
  );
}

function Offer({ code, lookup }: CodeProps): ReactElement {
  const [attaching, setAttaching] = useState(false);
  const title = t(attaching ? 'stock.scan.attach' : 'stock.scan.unknownTitle');
  return (
    <Sheet visible title={title} scroll={!attaching} onClose={lookup.dismiss}>
      {attaching ? (
        <AttachCode code={code} lookup={lookup} />
      ) : (
        <>
          <Text>{t('stock.scan.unknown', { code })}</Text>
          <ChoiceCard
            icon="add"
            title={t('stock.scan.create')}
            detail={t('stock.scan.createHint')}
            onPress={lookup.create}
          />
          <ChoiceCard
            icon="link"
            title={t('stock.scan.attach')}
            detail={t('stock.scan.attachHint')}
            onPress={() => setAttaching(true)}
          />
        </>
      )}
    </Sheet>
  );
}

export function UnknownCodeSheet({ lookup }: { lookup: CodeLookup }): ReactElement | null {
  return lookup.unknown === null ? null : <Offer code={lookup.unknown} lookup={lookup} />;
}
