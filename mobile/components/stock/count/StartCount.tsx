import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  Button,
  ErrorNotice,
  Header,
  Notice,
  OfflineNotice,
  ScrollScreen,
  type Option,
  Select,
} from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';
import { useOnline } from '@/hooks/use-online';
import { downloadSheet } from '@/lib/stock/count-sheet';
import { t } from '@/lib/text';
import { startCount } from '@/stores/count-draft';

export function StartCount(): ReactElement {
  const wholeStore: Option = { value: '', label: t('stock.count.wholeStore') };
  const scopes = [
    wholeStore,
    ...useCategories().map(({ id, name }) => ({ value: id, label: name })),
  ];
  const [scope, setScope] = useState(wholeStore);
  const online = useOnline();
  const start = useMutation({
    mutationFn: async () => startCount(scope.label, await downloadSheet(scope.value || undefined)),
  });
  return (
    <ScrollScreen
      header={<Header title={t('stock.count.title')} back="/sell/stock" />}
      footer={
        <>
          {online ? <ErrorNotice error={start.error} /> : <OfflineNotice />}
          <Button
            label={t('stock.count.start')}
            busy={start.isPending}
            disabled={!online}
            onPress={() => start.mutate()}
          />
        </>
      }
    >
      <Notice
        icon="clipboard"
        title={t('stock.count.introTitle')}
        message={t('stock.count.intro')}
      />
      <Select
        label={t('stock.count.scope')}
        options={scopes}
        value={scope.value}
        onChange={(value) => setScope(scopes.find((one) => one.value === value) ?? wholeStore)}
      />
    </ScrollScreen>
  );
}
