import type { VendorProduct } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Picture } from '@/components/kit';
import { photoSource } from '@/lib/api';

export function ProductThumb({ product }: { product: VendorProduct }): ReactElement {
  const uri = photoSource(product.photos[0], 'thumb')?.uri;
  return <Picture uri={uri} icon="cube-outline" className="h-9 w-9 rounded-full" />;
}
