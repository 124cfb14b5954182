import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  differingFields,
  type ParsedProduct,
  type ProductForm,
  productFormSchema,
} from '@/lib/stock/product-form';

import { useMoney } from '../use-money';

interface ProductFormState {
  form: UseFormReturn<ProductForm, unknown, ParsedProduct>;
  edited: boolean;
}

/** Fields that have not been edited follow `saved` when the product changes elsewhere. */
export function useProductForm(saved: ProductForm): ProductFormState {
  const { currency } = useMoney();
  const form = useForm<ProductForm, unknown, ParsedProduct>({
    resolver: zodResolver(productFormSchema(currency)),
    defaultValues: saved,
  });

  const followed = useRef(saved);
  useEffect(() => {
    const edits = differingFields(followed.current, form.getValues());
    for (const field of differingFields(followed.current, saved)) {
      if (!edits.includes(field)) form.setValue(field, saved[field]);
    }
    followed.current = saved;
  }, [form, saved]);

  const typed = useWatch({ control: form.control }) as ProductForm;
  return { form, edited: differingFields(saved, typed).length > 0 };
}
