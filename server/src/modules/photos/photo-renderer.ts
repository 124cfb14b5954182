// The program that renditions.ts starts to decode uploads.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Renditions } from './renditions';
import { shrinkPicture } from './shrink';

export interface RenderRequest {
  path: string;
  maxPixels: number;
}
export type RenderAnswer = Renditions | 'unreadable' | 'too many pixels';

const IMAGE_SIDE = 1280;
const THUMBNAIL_SIDE = 480;

// Checked before sharp sees the file, which would also open SVG, TIFF and more.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

async function render({ path, maxPixels }: RenderRequest): Promise<RenderAnswer> {
  const file = await readFile(path);
  if (!JPEG_PNG_OR_WEBP.test(file.toString('hex', 0, 12))) return 'unreadable';
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  if (width * height > maxPixels) return 'too many pixels';
  const image = await shrinkPicture(file, IMAGE_SIDE);
  return { image, thumbnail: await shrinkPicture(image, THUMBNAIL_SIDE) };
}

process.on('message', (request: RenderRequest) => {
  void render(request)
    .catch((): RenderAnswer => 'unreadable')
    .then((answer) => process.send?.(answer));
});
