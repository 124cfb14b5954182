import type { ReactElement } from 'react';

import { useLeaveGuard } from '@/components/kit';
import { ColumnsStep } from '@/components/stock/import/ColumnsStep';
import { FileStep } from '@/components/stock/import/FileStep';
import { PreviewStep } from '@/components/stock/import/PreviewStep';
import { ResultStep } from '@/components/stock/import/ResultStep';
import { useImport } from '@/hooks/stock/use-import';

export default function ImportRoute(): ReactElement {
  const flow = useImport();
  const { draft, result } = flow;
  useLeaveGuard(draft !== null && result === null);

  if (result) return <ResultStep result={result} onAnother={flow.startOver} />;
  if (!draft) return <FileStep flow={flow} />;
  if (draft.step === 'columns') return <ColumnsStep flow={flow} draft={draft} />;
  return <PreviewStep key={draft.preview.id} flow={flow} draft={draft} />;
}
