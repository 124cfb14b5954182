import type { VendorProduct } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Button, ErrorNotice, Notice } from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { confirm, showToast } from '@/stores/overlays';

export function ArchivedNotice({ product }: { product: VendorProduct }): ReactElement {
  const restore = useApiAction('PATCH /vendor/products/:id', {
    onSuccess: ({ name }) =>
      showToast({ message: t('products.archive.restored', { name }), tone: 'success' }),
  });
  return (
    <>
      <Notice
        tone="neutral"
        icon="archive"
        title={t('products.states.archived')}
        message={t('products.archive.notice')}
        action={{
          label: t('products.archive.restore'),
          onPress: () => restore.mutate({ params: { id: product.id }, body: { archived: false } }),
        }}
      />
      <ErrorNotice error={restore.error} />
    </>
  );
}

interface ArchiveButtonProps {
  product: VendorProduct;
  onArchived: () => void;
}

export function ArchiveButton({ product, onArchived }: ArchiveButtonProps): ReactElement {
  const { id, name } = product;
  const archive = useApiAction('DELETE /vendor/products/:id', {
    onSuccess: () => {
      showToast({ message: t('products.archive.done', { name }), tone: 'success' });
      onArchived();
    },
  });
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('products.archive.question', { name }),
      message: t('products.archive.consequence'),
      confirmLabel: t('products.archive.confirm'),
      destructive: true,
    });
    if (sure) archive.mutate({ params: { id } });
  };
  return (
    <>
      <ErrorNotice error={archive.error} />
      <Button
        variant="outline"
        icon="archive-outline"
        label={t('products.archive.button')}
        busy={archive.isPending}
        onPress={() => void ask()}
      />
    </>
  );
}
