import { randomUUID } from 'node:crypto';
import { limits } from '@marketplace/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import type { Vendor } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';
import { sweepPhotos } from './library';

const market = sharedMarket();

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#C62828' } });

function upload(vendor: Vendor, bytes: Buffer, field = 'file') {
  const body = new FormData();
  body.set(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return vendor.attempt('POST /photos', { body } as never);
}
const uploaded = async (vendor: Vendor) =>
  (await upload(vendor, await plain(20, 20).png().toBuffer())).body.url;
const download = async (url: string) =>
  Buffer.from(await (await fetch(market.url + url)).arrayBuffer());

test('a photo is turned upright, shrunk and stripped of where it was taken', async () => {
  const sideways = await plain(4000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { url } = (await upload(await market.vendor(), sideways)).body;

  const image = await sharp(await download(url)).metadata();
  expect(image).toMatchObject({ format: 'webp', width: 640, height: 1280 });
  expect(image.exif).toBeUndefined();
  expect(await sharp(await download(`${url}?size=thumb`)).metadata()).toMatchObject({
    width: 240,
    height: 480,
  });
});

test.each([
  ['grey', () => plain(30, 20).toColourspace('b-w').jpeg()],
  ['CMYK', () => plain(30, 20).toColourspace('cmyk').jpeg()],
  ['16-bit', () => plain(30, 20).toColourspace('rgb16').png()],
  ['see-through', () => plain(30, 20).ensureAlpha(0.5).png()],
  ['WebP', () => plain(30, 20).webp()],
])('a %s picture keeps its size and colour', async (_, picture) => {
  const original = await picture().toBuffer();
  const { url } = (await upload(await market.vendor(), original)).body;
  const pixels = (file: Buffer) => sharp(file).raw().toBuffer({ resolveWithObject: true });
  const [before, after] = [await pixels(original), await pixels(await download(url))];
  expect(after.info).toMatchObject({ width: 30, height: 20, channels: before.info.channels });
  expect(Math.abs(after.data[0]! - before.data[0]!)).toBeLessThan(6);
});

test('a photo can be cached for ever, and a missing one not at all', async () => {
  const { headers } = await fetch(market.url + (await uploaded(await market.vendor())));
  expect(headers.get('cache-control')).toContain('immutable');
  const missing = await fetch(`${market.url}/photos/${randomUUID()}`);
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('a file is judged by its content', async () => {
  const vendor = await market.vendor();
  const jpeg = await plain(600, 600).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [Buffer.from('not a picture'), Buffer.alloc(0), svg, jpeg.subarray(0, 600)]) {
    expect(await upload(vendor, file)).toMatchObject({
      status: 400,
      body: { code: 'unreadable_file' },
    });
  }
});

test('5 MB is accepted; a byte more, or too many pixels, is not', async () => {
  const vendor = await market.vendor();
  const jpeg = await plain(20, 20).jpeg().toBuffer();
  expect((await upload(vendor, Buffer.concat([jpeg], limits.photoBytes))).status).toBe(200);
  expect(await upload(vendor, Buffer.concat([jpeg], limits.photoBytes + 1))).toMatchObject({
    status: 413,
    body: { message: 'Use a photo of at most 5 MB' },
  });
  expect(await upload(vendor, await plain(8000, 6300).jpeg().toBuffer())).toMatchObject({
    status: 413,
    body: { message: 'Use a photo of at most 50 megapixels' },
  });
});

test('photos sent together, some of them bad, each get their own answer', async () => {
  const vendor = await market.vendor();
  const files = await Promise.all([11, 12, 13].map((side) => plain(side, side).png().toBuffer()));
  const [bad, ...good] = await Promise.all(
    [files[0]!.subarray(0, 40), ...files].map((file) => upload(vendor, file)),
  );
  expect(bad!.status).toBe(400);
  const sizes = good.map(
    async ({ body }) => (await sharp(await download(body.url)).metadata()).width,
  );
  expect(await Promise.all(sizes)).toEqual([11, 12, 13]);
});

test('a request with no photo in it says what to send', async () => {
  const vendor = await market.vendor();
  const refusal = { status: 400, body: { fields: { file: expect.any(String) } } };
  expect(await upload(vendor, Buffer.from('x'), 'picture')).toMatchObject(refusal);
  expect(await vendor.attempt('POST /photos', { body: {} } as never)).toMatchObject(refusal);
});

test('a pending vendor can upload a few photos, and use only their own as the logo', async () => {
  const vendor = await market.vendor({ status: 'pending' });
  const setLogo = (logoUrl: string) => vendor.attempt('PATCH /vendor/store', { body: { logoUrl } });
  const own = await uploaded(vendor);
  expect((await setLogo(own)).body.logoUrl).toBe(own);
  expect((await setLogo(await uploaded(await market.vendor()))).status).toBe(400);

  for (let count = 1; count < 10; count++) await uploaded(vendor);
  expect((await upload(vendor, await plain(9, 9).png().toBuffer())).status).toBe(409);
});

test('the sweep deletes old photos that no logo, product or order shows', async () => {
  const vendor = await market.vendor();
  const [logo, listed, ordered, unused] = [
    await uploaded(vendor),
    await uploaded(vendor),
    await uploaded(vendor),
    await uploaded(vendor),
  ];
  await vendor.call('PATCH /vendor/store', { body: { logoUrl: logo } });
  const product = await market.product(vendor, { photos: [ordered] });
  await market.order(await market.customer(), [[product, 1]]);
  await vendor.call('PATCH /vendor/products/:id', {
    params: { id: product.id },
    body: { photos: [listed] },
  });
  await market.sql(`UPDATE photos SET kept_until = now() - interval '1 s'`);
  const recent = await uploaded(vendor);

  await sweepPhotos(market.context.db);
  const answers = await Promise.all(
    [logo, listed, ordered, recent, unused].map((url) => fetch(market.url + url)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 404]);
});
