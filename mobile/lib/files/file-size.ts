import { File } from 'expo-file-system';

/** In bytes. For phones only: in a browser a picked file carries its size. */
export function fileSize(uri: string): number {
  return new File(uri).size;
}
