import type { VendorProduct } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import {
  Button,
  ErrorNotice,
  FieldError,
  goBack,
  Header,
  OfflineNotice,
  ScrollScreen,
  useLeaveGuard,
  View,
} from '@/components/kit';
import { useProductForm } from '@/hooks/stock/use-product-form';
import { useApiAction } from '@/hooks/use-api-action';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { usePhotoUploads } from '@/hooks/stock/use-photo-uploads';
import {
  blankProductForm,
  editedFields,
  type ParsedProduct,
  productFormOf,
} from '@/lib/stock/product-form';
import { randomId } from '@/lib/random-id';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { ArchiveButton, ArchivedNotice } from './ArchiveControls';
import { PhotoField } from './PhotoField';
import { ProductFields } from './ProductFields';

const LIST = '/sell/products';

interface ProductEditorProps {
  /** Left out for a new product. */
  product?: VendorProduct;
  /** A scanned code that a new product starts with. */
  barcode?: string;
}

export function ProductEditor({ product, barcode = '' }: ProductEditorProps): ReactElement {
  const { currency } = useMoney();
  const online = useOnline();
  const saved = product ? productFormOf(product, currency) : { ...blankProductForm, barcode };
  const { form, edited } = useProductForm(saved);
  const { control } = form;
  const { errors } = useFormState({ control });

  const photos = useWatch({ control, name: 'photos' });
  const setPhotos = (urls: string[]): void => form.setValue('photos', urls);
  const uploads = usePhotoUploads(product?.id, photos.length, (url) =>
    setPhotos([...form.getValues('photos'), url]),
  );
  const uploading = uploads.uploads.length > 0;

  const allowLeaving = useLeaveGuard(edited || uploading);
  const leave = (): void => {
    allowLeaving();
    goBack(LIST);
  };
  const onSuccess = ({ name }: VendorProduct): void => {
    showToast({ message: t('products.editor.saved', { name }), tone: 'success' });
    leave();
  };
  // One key whatever is typed, so editing after a save that timed out cannot add a second product.
  const [retryKey] = useState(randomId);
  const create = useApiAction('POST /vendor/products', { form, onSuccess });
  const update = useApiAction('PATCH /vendor/products/:id', { form, onSuccess });
  const { error, isPending } = product ? update : create;
  // The codes are at the far end of the form, which may be out of sight.
  const taken = errors.sku?.message ?? errors.barcode?.message;

  const save = (parsed: ParsedProduct): void => {
    if (!product) return create.mutate({ body: parsed, retryKey });
    const body = editedFields(saved, form.getValues(), parsed);
    if (Object.keys(body).length === 0) leave();
    else update.mutate({ params: { id: product.id }, body });
  };

  return (
    <ScrollScreen
      header={
        <Header
          back={LIST}
          title={t(product ? 'products.editor.editTitle' : 'products.editor.newTitle')}
          subtitle={product?.name ?? t('products.editor.newSubtitle')}
        />
      }
      footer={
        <>
          <OfflineNotice />
          {Object.keys(errors).length > 0 ? (
            <FieldError message={taken ?? t('products.editor.checkFields')} />
          ) : (
            online && <ErrorNotice error={error} />
          )}
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              label={t('common.cancel')}
              className="flex-1"
              onPress={() => goBack(LIST)}
            />
            <Button
              label={t(uploading ? 'products.photos.waiting' : 'common.save')}
              className="flex-1"
              busy={isPending}
              disabled={!online || uploading}
              onPress={() => void form.handleSubmit(save)()}
            />
          </View>
        </>
      }
    >
      {product?.archived && <ArchivedNotice product={product} />}
      <PhotoField photos={photos} onChange={setPhotos} uploads={uploads} />
      <ProductFields form={form} product={product} />
      {product && !product.archived && <ArchiveButton product={product} onArchived={leave} />}
    </ScrollScreen>
  );
}
