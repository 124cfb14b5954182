import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Android labels a CSV in many ways, and hides files of any type that is not listed. */
export const spreadsheetTypes = ['*/*'];

/** The picker's own figure is missing for some cloud drives. */
export function sizeOf(picked: DocumentPickerAsset): number {
  return new File(picked.uri).size;
}

export function bytesOf(picked: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(picked.uri).arrayBuffer();
}

/** Opens the share sheet, from which the file can be saved, mailed or opened in another app. */
export async function handOverCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}
