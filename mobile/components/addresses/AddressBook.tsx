import type { Address } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import {
  Button,
  Card,
  Header,
  IconButton,
  PagedList,
  Screen,
  StatePill,
  Text,
  View,
} from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useApiList } from '@/hooks/use-api-query';
import { addressLines } from '@/lib/address-text';
import { t } from '@/lib/text';
import { confirm } from '@/stores/overlays';

import { AddressSheet } from './AddressSheet';

function AddressEntry({ address, onEdit }: { address: Address; onEdit: () => void }): ReactElement {
  const { id, label } = address;
  const change = useApiAction('PATCH /addresses/:id', { onError: toastError });
  const remove = useApiAction('DELETE /addresses/:id', { onError: toastError });

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: t('addresses.deleteTitle', { label }),
      message: t('addresses.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) remove.mutate({ params: { id } });
  }

  return (
    <Card className="gap-1 pb-2 pl-4 pr-2 pt-4">
      <View className="flex-row items-start gap-2 pr-2">
        <Text variant="section" className="flex-1">
          {label}
        </Text>
        {address.approximate && <StatePill label={t('addresses.approximate')} tone="neutral" />}
      </View>
      <Text className="pr-2">{addressLines(address)}</Text>
      <View className="flex-row items-center">
        <View className="flex-1 flex-row items-center">
          {address.isDefault ? (
            <View>
              <StatePill label={t('addresses.default')} tone="success" />
            </View>
          ) : (
            <Button
              label={t('addresses.makeDefault')}
              spokenLabel={t('addresses.makeDefaultNamed', { label })}
              variant="soft"
              size="small"
              busy={change.isPending}
              onPress={() => change.mutate({ params: { id }, body: { isDefault: true } })}
            />
          )}
        </View>
        <IconButton
          icon="create-outline"
          label={t('addresses.editNamed', { label })}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('addresses.deleteNamed', { label })}
          disabled={remove.isPending}
          onPress={() => void askToDelete()}
        />
      </View>
    </Card>
  );
}

export function AddressBook(): ReactElement {
  const addresses = useApiList('GET /addresses');
  const [editing, setEditing] = useState<Address | 'new' | null>(null);
  return (
    <Screen
      background="canvas"
      header={<Header strip title={t('addresses.title')} back="/shop/account" />}
      footer={<Button label={t('addresses.add')} icon="add" onPress={() => setEditing('new')} />}
    >
      <PagedList
        query={addresses}
        keyOf={(address) => address.id}
        renderItem={(address) => (
          <AddressEntry address={address} onEdit={() => setEditing(address)} />
        )}
        empty={{
          icon: 'location-outline',
          title: t('addresses.emptyTitle'),
          message: t('addresses.emptyMessage'),
        }}
      />
      <AddressSheet
        visible={editing !== null}
        address={editing && editing !== 'new' ? editing : undefined}
        onClose={() => setEditing(null)}
      />
    </Screen>
  );
}
