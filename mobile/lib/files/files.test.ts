import { limits } from '@marketplace/contract/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { request } from '../api';
import { pickSpreadsheet, saveExport } from '.';

const mockDisk = new Map<string, Uint8Array>();

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../api', () => ({ ...jest.requireActual('../api/api-error'), request: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return mockDisk.get(this.uri)?.length;
    }
    async arrayBuffer() {
      return mockDisk.get(this.uri)?.buffer;
    }
    create({ overwrite = false } = {}) {
      if (mockDisk.has(this.uri) && !overwrite) throw new Error('The file exists');
    }
    write(bytes: Uint8Array) {
      mockDisk.set(this.uri, bytes);
    }
  },
}));

function pick(bytes: Uint8Array) {
  const asset = { uri: 'file:///cache/picked', name: 'stock.csv', lastModified: 0 };
  mockDisk.set(asset.uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
});

it("gives a picked file's bytes untouched", async () => {
  pick(Uint8Array.of(0x43, 0xe9));
  const file = await pickSpreadsheet();
  expect([file?.name, ...new Uint8Array(file!.bytes)]).toEqual(['stock.csv', 0x43, 0xe9]);
});

it('gives nothing when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toBeNull();
});

it('refuses a file over the limit, though the picker gave no size', async () => {
  pick(new Uint8Array(limits.importBytes + 1));
  await expect(pickSpreadsheet()).rejects.toThrow('larger than 10 MB');
});

it('shares an export with its byte order mark, in place of the one before', async () => {
  const uri = 'file:///cache/products.csv';
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x4e);
  mockDisk.set(uri, Uint8Array.of(1));
  jest.mocked(request).mockResolvedValue(bytes.buffer);
  await saveExport('products');
  expect(request).toHaveBeenCalledWith('GET /exports/products.csv', {
    responseType: 'arraybuffer',
  });
  expect(mockDisk.get(uri)).toEqual(bytes);
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

it('shares nothing when the download fails', async () => {
  jest.mocked(request).mockRejectedValue(new Error('Offline'));
  await expect(saveExport('stock-moves')).rejects.toThrow('Offline');
  expect(shareAsync).not.toHaveBeenCalled();
});
