import type { DocumentPickerAsset } from 'expo-document-picker';

export const spreadsheetTypes = ['.csv', '.tsv', '.txt', '.xlsx'];

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** The web picker always gives the browser's own File. */
const blobOf = (picked: DocumentPickerAsset): Blob => picked.file as Blob;

export function sizeOf(picked: DocumentPickerAsset): number {
  return blobOf(picked).size;
}

export function bytesOf(picked: DocumentPickerAsset): Promise<ArrayBuffer> {
  return blobOf(picked).arrayBuffer();
}

export async function handOverCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}
