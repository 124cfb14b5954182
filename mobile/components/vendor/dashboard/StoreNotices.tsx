import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice, OfflineNotice } from '@/components/kit';
import { RefusedTap } from '@/components/stock/QuickMoveBar';
import { OneTimePasswordNotice } from '@/components/store-profile/OneTimePasswordNotice';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { firstProduct } from '../first-product';

const openProfile = (): void => router.navigate('/sell/profile');

/** Whatever stands between the store and its next order. */
export function StoreNotices(): ReactElement {
  const store = useApiQuery('GET /vendor/store').data;
  const someProduct = useApiQuery('GET /vendor/products', { query: { limit: 1 } }).data;
  return (
    <>
      <OfflineNotice />
      <OneTimePasswordNotice onChange={openProfile} />
      <RefusedTap />
      {store?.isOpen === false && (
        <Notice
          tone="waiting"
          icon="moon"
          title={t('dashboard.closedTitle')}
          message={t('dashboard.closedMessage')}
          action={{
            label: t('dashboard.closedAction'),
            onPress: openProfile,
          }}
        />
      )}
      {someProduct?.items.length === 0 && <Notice {...firstProduct} />}
    </>
  );
}
