import { type ReactElement, useState } from 'react';

import { IconButton, Sheet } from '@/components/kit';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/text';

import { CameraScanner, hasCamera } from './CameraScanner';

/** Fills a field with one code from the camera. */
export function ScanButton({ onCode }: { onCode: (code: string) => void }): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (!hasCamera) return null;
  const take = (code: string): void => {
    tick();
    setOpen(false);
    onCode(code);
  };
  return (
    <>
      <IconButton
        icon="barcode-outline"
        color="brand"
        label={t('stock.scan.useCamera')}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('stock.scan.title')} visible={open} onClose={() => setOpen(false)}>
        <CameraScanner onCode={take} />
      </Sheet>
    </>
  );
}
