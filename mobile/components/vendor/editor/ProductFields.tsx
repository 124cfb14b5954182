import type { VendorProduct } from '@marketplace/contract';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Heading, View } from '@/components/kit';
import { FormField, FormSelect, FormSwitch } from '@/components/kit/forms';
import { ScanButton } from '@/components/stock/scanner/ScanButton';
import { useCategories } from '@/hooks/catalog/use-categories';
import { useMoney } from '@/hooks/use-money';
import type { ParsedProduct, ProductForm } from '@/lib/stock/product-form';
import { t } from '@/lib/text';

import { StockField } from './StockField';

const CODE = { autoCapitalize: 'none', autoCorrect: false } as const;
const FIGURE = { inputMode: 'numeric', selectTextOnFocus: true, className: 'flex-1' } as const;

interface ProductFieldsProps {
  form: UseFormReturn<ProductForm, unknown, ParsedProduct>;
  product?: VendorProduct;
}

export function ProductFields({ form, product }: ProductFieldsProps): ReactElement {
  const { control } = form;
  const categories = useCategories().map(({ id, name }) => ({ value: id, label: name }));
  const amount = { control, inputMode: 'decimal', placeholder: useMoney().toText(0) } as const;
  return (
    <>
      <FormField control={control} name="name" label={t('products.editor.name')} />
      <FormSelect
        control={control}
        name="categoryId"
        label={t('products.editor.category')}
        options={categories}
      />
      <View className="flex-row gap-3">
        <FormField {...amount} name="price" label={t('products.editor.price')} className="flex-1" />
        <FormField
          {...amount}
          name="compareAt"
          label={t('products.editor.compareAt')}
          placeholder={t('products.editor.optional')}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        {product ? (
          <StockField product={product} />
        ) : (
          <FormField
            {...FIGURE}
            control={control}
            name="stock"
            label={t('products.editor.stock')}
          />
        )}
        <FormField
          {...FIGURE}
          control={control}
          name="lowStockThreshold"
          label={t('products.editor.threshold')}
        />
      </View>
      <FormField
        multiline
        control={control}
        name="description"
        label={t('products.editor.description')}
      />
      <FormField
        autoCapitalize="none"
        control={control}
        name="tags"
        label={t('products.editor.tags')}
        hint={t('products.editor.tagsHint')}
      />
      <FormSwitch
        control={control}
        name="active"
        label={t('products.states.active')}
        detail={t('products.editor.activeHint')}
      />
      <Heading className="border-t border-line pt-4">{t('products.editor.private')}</Heading>
      <View className="flex-row gap-3">
        <FormField
          {...CODE}
          control={control}
          name="sku"
          label={t('products.editor.sku')}
          className="flex-1"
        />
        <FormField
          {...amount}
          name="cost"
          label={t('products.editor.cost')}
          placeholder={t('products.editor.optional')}
          className="flex-1"
        />
      </View>
      <FormField
        {...CODE}
        control={control}
        name="barcode"
        label={t('products.editor.barcode')}
        trailing={
          <ScanButton onCode={(code) => form.setValue('barcode', code, { shouldValidate: true })} />
        }
      />
    </>
  );
}
