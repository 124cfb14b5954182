import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductEditor } from '@/components/vendor/editor/ProductEditor';

export default function NewProduct(): ReactElement {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  return <ProductEditor barcode={barcode} />;
}
