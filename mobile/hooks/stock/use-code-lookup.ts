import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { barcodeKey } from '@marketplace/contract/matching';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { errorMessage, offlineError, request } from '@/lib/api';
import { tick } from '@/lib/haptics';
import { isOnline } from '@/lib/network';
import { looksLikeCode } from '@/lib/stock/codes';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { useScreenFocused } from '../use-screen-focused';

export interface CodeLookup {
  scan: (code: string) => void;
  /** For Enter in a search box, which may hold a code or the words of a name. */
  enter: (typed: string) => void;
  /** A code that no product has, until it is dealt with. */
  unknown: string | null;
  dismiss: () => void;
  /** Opens the editor for the unknown code, and goes on with the new product afterwards. */
  create: () => void;
  attached: (product: VendorProduct) => void;
}

async function findProducts(query: { code: string } | { q: string }): Promise<VendorProduct[]> {
  if (!isOnline()) throw offlineError();
  return (await request('GET /vendor/products', { query: { ...query, limit: 2 } })).items;
}

/** One product's SKU can be another's barcode. A scan means the barcode. */
async function findByCode(code: string): Promise<VendorProduct | undefined> {
  const found = await findProducts({ code: code.slice(0, limits.productCode) });
  return found.find(({ barcode }) => barcodeKey(barcode ?? '') === barcodeKey(code)) ?? found[0];
}

function reportFailure(code: string, error: unknown): void {
  const message = t('stock.scan.notLookedUp', { code, reason: errorMessage(error) });
  showToast({ message, tone: 'danger' });
}

export function useCodeLookup(
  setText: (text: string) => void,
  onFound: (product: VendorProduct) => void,
): CodeLookup {
  const [unknown, setUnknown] = useState<string | null>(null);
  const beingCreated = useRef<string | null>(null);

  const take = async (code: string): Promise<boolean> => {
    const product = await findByCode(code);
    if (!product) return false;
    tick();
    onFound(product);
    return true;
  };

  const enterCode = async (code: string): Promise<void> => {
    // Emptied at once: a scanner does not wait for the answer before it types the next code.
    setText('');
    if (await take(code)) return;
    const isPartOfOne = (await findProducts({ q: code })).length > 0;
    if (isPartOfOne) setText(code);
    else setUnknown(code);
  };

  const resume = useEffectEvent(() => {
    const code = beingCreated.current;
    beingCreated.current = null;
    if (code) take(code).catch((error: unknown) => reportFailure(code, error));
  });
  const focused = useScreenFocused();
  useEffect(() => {
    if (focused) resume();
  }, [focused]);

  return {
    unknown,
    scan: (code) => {
      take(code).then(
        (found) => found || setUnknown(code),
        (error: unknown) => reportFailure(code, error),
      );
    },
    enter: (typed) => {
      if (looksLikeCode(typed)) {
        enterCode(typed).catch((error: unknown) => reportFailure(typed, error));
      } else {
        // Words are a SKU now and then. Otherwise the search under the box has its own say.
        take(typed).then(
          (found) => found && setText(''),
          () => undefined,
        );
      }
    },
    dismiss: () => setUnknown(null),
    create: () => {
      if (unknown === null) return;
      beingCreated.current = unknown;
      setUnknown(null);
      router.push({ pathname: '/sell/product/new', params: { barcode: unknown } });
    },
    attached: (product) => {
      setUnknown(null);
      onFound(product);
    },
  };
}
