import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ErrorNotice, SectionTitle, Text, View } from '@/components/kit';
import type { ApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

interface DashboardPanelProps<Item> {
  title: string;
  query: ApiQuery<{ items: Item[] }>;
  renderItem: (item: Item) => ReactElement;
  empty: string;
  all: { href: Href; spokenLabel: string };
}

/** The first few rows of a list, with the way to the rest. */
export function DashboardPanel<Item>({
  title,
  query,
  renderItem,
  empty,
  all,
}: DashboardPanelProps<Item>): ReactElement {
  const seeAll = (
    <Button
      size="small"
      variant="link"
      label={t('common.seeAll')}
      spokenLabel={all.spokenLabel}
      className="-mr-3"
      onPress={() => router.navigate(all.href)}
    />
  );
  return (
    <View
      role="region"
      aria-label={title}
      className="gap-2 rounded-2xl border border-seller-line bg-seller-fill px-3 pb-3 pt-1"
    >
      <SectionTitle title={title} action={seeAll} />
      <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
      {query.data?.items.map(renderItem)}
      {query.data?.items.length === 0 && <Text>{empty}</Text>}
      {query.isLoading && <Text>{t('common.loading')}</Text>}
    </View>
  );
}
