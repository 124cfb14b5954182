import { limits } from '@marketplace/contract/limits';
import { getDocumentAsync } from 'expo-document-picker';

import { ApiError, request } from '../api';
import { t } from '../text';
import { bytesOf, handOverCsv, sizeOf, spreadsheetTypes } from './device-files';

export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

export type ExportName = 'products' | 'stock-moves' | 'template';

export const mostMegabytes = limits.importBytes / 1024 / 1024;

/** Null when the person backs out. A file over the limit is refused before it is read. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: spreadsheetTypes, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  if (sizeOf(picked) > limits.importBytes) {
    throw new ApiError('too_large', t('imports.tooLarge', { megabytes: mostMegabytes }));
  }
  return { name: picked.name, bytes: await bytesOf(picked) };
}

/** The share sheet on a phone, a download on the web. */
export async function saveExport(name: ExportName): Promise<void> {
  // As bytes, because reading it as text would drop the byte order mark that Excel needs.
  const bytes = await request(`GET /exports/${name}.csv`, { responseType: 'arraybuffer' });
  await handOverCsv(`${name}.csv`, bytes as ArrayBuffer);
}
