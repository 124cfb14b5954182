import type { ReactElement } from 'react';

import { StoreFinder } from '@/components/catalog/StoreFinder';
import { Header, Screen } from '@/components/kit';
import { openStore } from '@/hooks/catalog/open';
import { t } from '@/lib/text';

export default function StoresRoute(): ReactElement {
  return (
    <Screen header={<Header strip title={t('catalog.stores')} back="/shop" />}>
      <StoreFinder onChoose={openStore} />
    </Screen>
  );
}
