import * as ImagePicker from 'expo-image-picker';

import { fakeServer } from '@/testing/fake-server';

import { pickPhotos, recoverPickedPhotos, uploadPhoto } from './index';

const MB = 1024 * 1024;
let mockSize;

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: mockSize })) }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'camera' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
  })),
  getPendingResultAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

test.each([
  [true, 'camera'],
  [false, 'a'],
])('camera allowed: %s', async (granted, uri) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await pickPhotos('logo', 'camera')).toEqual({ photos: [{ uri }], cameraDenied: !granted });
});

test('the library gives no HEIC and no more than was asked for', async () => {
  expect((await pickPhotos('logo', 'library', 2)).photos).toHaveLength(2);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 2, preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('with no room left, the picker stays shut', async () => {
  expect((await pickPhotos('logo', 'library', 0)).photos).toEqual([]);
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  [{ assets: [{ uri: 'kept' }] }, [{ uri: 'kept' }]],
  [{ canceled: true, assets: null }, []],
  [{ code: 'E_FAILED' }, []],
  [null, []],
])(
  'a pending result of %j is recovered as %j, for its own purpose alone',
  async (pending, photos) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending);
    await pickPhotos('logo', 'library');
    expect(await recoverPickedPhotos('product milk')).toEqual([]);
    expect(await recoverPickedPhotos('logo')).toEqual(photos);
  },
);

test('the 5 MB limit applies to the file that is sent, not to its original', async () => {
  const server = fakeServer({ 'POST /photos': () => ({ url: '/photos/1' }) });
  mockSize = 5 * MB;
  expect(await uploadPhoto({ uri: 'a', fileSize: 9 * MB })).toBe('/photos/1');
  mockSize += 1;
  await expect(uploadPhoto({ uri: 'a' })).rejects.toThrow('at most 5 MB');
  expect(server.calls).toHaveLength(1);
});
