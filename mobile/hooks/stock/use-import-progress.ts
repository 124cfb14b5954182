import type { ImportProgress } from '@marketplace/contract';
import { useEffect, useState } from 'react';

import { importProgress } from '@/lib/realtime';

/** Null until the server has spoken, which it cannot while the live connection is down. */
export function useImportProgress(importId: string): ImportProgress | null {
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  useEffect(
    () => importProgress.add((heard) => heard.importId === importId && setProgress(heard)),
    [importId],
  );
  return progress;
}
