import type { ColumnChoices, ImportPreview, ImportResult } from '@marketplace/contract';
import { type CodePage, importFields, type ImportField } from '@marketplace/contract/import-rules';
import { useState } from 'react';

import { type PickedFile, pickSpreadsheet } from '@/lib/files';

import { toastError, useApiAction } from '../use-api-action';

const APPLY_TIMEOUT_MS = 120_000;

interface Choices {
  /** Left out until the seller corrects one, so that the server recognises them. */
  columns?: ColumnChoices;
  categoryId?: string;
  sheet?: string;
  codePage?: CodePage;
}

export interface ImportDraft {
  file: PickedFile;
  choices: Choices;
  preview: ImportPreview;
  /** False once a choice has changed since the preview was made. */
  current: boolean;
  step: 'columns' | 'preview';
}

export interface ImportFlow {
  draft: ImportDraft | null;
  result: ImportResult | null;
  /** The name of the file that is with the server now. */
  reading: string | null;
  applying: boolean;
  error: Error | null;
  /** The preview has expired, or the store has changed under it. */
  outOfDate: boolean;
  pick: () => void;
  chooseColumn: (field: ImportField, header: string | null) => void;
  chooseCategory: (categoryId: string) => void;
  /** For the choices that change the headers themselves. */
  readAs: (choices: Pick<Choices, 'sheet' | 'codePage'>) => void;
  showPreview: () => void;
  checkAgain: () => void;
  apply: () => void;
  stepBack: () => void;
  startOver: () => void;
}

export function columnsOf({ choices, preview }: ImportDraft): ColumnChoices {
  return choices.columns ?? preview.columns;
}

/** Names every field, so that the server uses just what the seller sees. A column serves one. */
function withColumn(
  columns: ColumnChoices,
  field: ImportField,
  header: string | null,
): ColumnChoices {
  const kept = importFields.map((name) => [
    name,
    columns[name] === header ? null : (columns[name] ?? null),
  ]);
  return { ...Object.fromEntries(kept), [field]: header };
}

export function useImport(): ImportFlow {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [fileName, setFileName] = useState('');
  const upload = useApiAction('POST /imports');
  const applying = useApiAction('POST /imports/:id/apply');

  function clearOutcomes(): void {
    upload.reset();
    applying.reset();
  }

  function read(file: PickedFile, choices: Choices, step: ImportDraft['step']): void {
    const columns = choices.columns && JSON.stringify(choices.columns);
    applying.reset();
    setFileName(file.name);
    upload.mutate(
      { file: file.bytes, query: { ...choices, columns, rows: 0 } },
      { onSuccess: (preview) => setDraft({ file, choices, preview, current: true, step }) },
    );
  }

  function change(choices: Choices): void {
    if (!draft) return;
    // Drops an answer still on its way, which was made without this choice.
    clearOutcomes();
    setDraft({ ...draft, choices: { ...draft.choices, ...choices }, current: false });
  }

  function checkAgain(): void {
    if (draft) read(draft.file, draft.choices, 'preview');
  }

  function startOver(): void {
    clearOutcomes();
    setDraft(null);
  }

  return {
    draft,
    result: applying.data ?? null,
    reading: upload.isPending ? fileName : null,
    applying: applying.isPending,
    error: upload.error ?? applying.error,
    outOfDate: applying.error?.refused ?? false,
    checkAgain,
    startOver,
    pick: () =>
      void pickSpreadsheet().then((file) => file && read(file, {}, 'columns'), toastError),
    chooseColumn(field, header) {
      if (draft) change({ columns: withColumn(columnsOf(draft), field, header) });
    },
    chooseCategory: (categoryId) => change({ categoryId }),
    readAs(choices) {
      if (draft) read(draft.file, { ...draft.choices, ...choices, columns: undefined }, 'columns');
    },
    showPreview() {
      if (draft?.current) setDraft({ ...draft, step: 'preview' });
      else checkAgain();
    },
    apply() {
      if (draft)
        applying.mutate({
          params: { id: draft.preview.id },
          body: {},
          timeoutMs: APPLY_TIMEOUT_MS,
        });
    },
    stepBack() {
      clearOutcomes();
      setDraft(draft?.step === 'preview' ? { ...draft, step: 'columns' } : null);
    },
  };
}
