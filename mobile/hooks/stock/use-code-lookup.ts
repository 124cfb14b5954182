import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { barcodeKey } from '@marketplace/contract/matching';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { errorMessage, offlineError, request } from '@/lib/api';
import { tick, warn } from '@/lib/haptics';
import { isOnline } from '@/lib/network';
import { looksLikeCode } from '@/lib/stock/codes';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { useOnShown } from '../use-on-shown';

export interface CodeLookup {
  scan: (code: string) => void;
  /** For Enter in a search box, which may hold a code or the words of a name. */
  enter: (typed: string) => void;
  /** Every scan of a code that no product has, until that code is settled. */
  unknown: string[];
  /** Opens the editor for an unknown code, and settles it with the new product afterwards. */
  create: (code: string) => void;
  /** Its scans count for the product, or are dropped when there is none. */
  settle: (code: string, product?: VendorProduct) => void;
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
  warn();
  showToast({ message, tone: 'danger' });
}

export function useCodeLookup(
  setText: (text: string) => void,
  onFound: (product: VendorProduct) => void,
): CodeLookup {
  const [unknown, setUnknown] = useState<string[]>([]);
  const beingCreated = useRef<string | null>(null);

  const noteUnknown = (code: string): void => {
    warn();
    setUnknown((codes) => [...codes, code]);
  };

  const settle = (code: string, product?: VendorProduct): void => {
    setUnknown((codes) => codes.filter((other) => other !== code));
    if (product) unknown.filter((scanned) => scanned === code).forEach(() => onFound(product));
  };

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
    else noteUnknown(code);
  };

  useOnShown(() => {
    const code = beingCreated.current;
    beingCreated.current = null;
    if (!code) return;
    findByCode(code).then(
      (product) => product && settle(code, product),
      (error: unknown) => reportFailure(code, error),
    );
  });

  return {
    unknown,
    scan: (code) => {
      take(code).then(
        (found) => found || noteUnknown(code),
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
    create: (barcode) => {
      beingCreated.current = barcode;
      router.navigate({ pathname: '/sell/product/new', params: { barcode } });
    },
    settle,
  };
}
