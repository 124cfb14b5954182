import { limits } from '@marketplace/contract';
import type Sharp from 'sharp';
import { Refusal } from '../../platform/errors';

export interface Renditions {
  image: Buffer;
  thumbnail: Buffer;
}

const IMAGE_SIDE = 1280;
const THUMBNAIL_SIDE = 480;

let loaded: Promise<typeof Sharp> | undefined;

/** On first use, because it would slow the server's start. */
function loadSharp(): Promise<typeof Sharp> {
  return (loaded ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  }));
}

/** The picture as WebP, upright and within a square. Nothing of its metadata is carried over. */
export async function shrinkPicture(picture: Buffer, side: number): Promise<Buffer> {
  const sharp = await loadSharp();
  // Phones write JPEGs with harmless warnings, which would otherwise count as failures.
  return sharp(picture, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 84, effort: 2 })
    .toBuffer();
}

// Checked before sharp sees the file, which would also open SVG, TIFF and more.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function unreadable(): never {
  throw new Refusal(
    'unreadable_file',
    'This is not a photo that we can read. Use JPEG, PNG or WebP',
  );
}

async function renderChecked(file: Buffer): Promise<Renditions> {
  const sharp = await loadSharp();
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > limits.photoPixels) {
    throw new Refusal('too_large', `Use a photo of at most ${limits.photoPixels / 1e6} megapixels`);
  }
  const image = await shrinkPicture(file, IMAGE_SIDE).catch(unreadable);
  return { image, thumbnail: await shrinkPicture(image, THUMBNAIL_SIDE) };
}

let previous: Promise<unknown> = Promise.resolve();

/** Judges an upload by its content. One is decoded at a time, which bounds the memory used. */
export async function renderUpload(file: Buffer): Promise<Renditions> {
  if (!JPEG_PNG_OR_WEBP.test(file.toString('hex', 0, 12))) unreadable();
  const rendered = previous.then(() => renderChecked(file));
  previous = rendered.catch(() => undefined);
  return rendered;
}
