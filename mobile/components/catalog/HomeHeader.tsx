import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GradientHeader, Icon, Tappable, Text } from '@/components/kit';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

import { CategoryChips } from './CategoryChips';

export function HomeHeader(): ReactElement {
  const name = useSession((session) => session.user?.name);
  return (
    <GradientHeader title={name ? t('catalog.hello', { name }) : t('catalog.welcome')}>
      <Tappable
        onPress={() => router.navigate('/shop/search?typing=1')}
        className="min-h-11 flex-row items-center gap-2 rounded-full bg-surface px-4"
      >
        <Icon name="search" size={18} color="ink-soft" />
        <Text variant="large" color="ink-soft">
          {t('catalog.searchProducts')}
        </Text>
      </Tappable>
      <CategoryChips onChoose={(id) => router.navigate(`/shop/category/${id}`)} />
    </GradientHeader>
  );
}
