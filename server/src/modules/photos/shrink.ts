/** The picture as WebP, upright and within a square. Nothing of its metadata is carried over. */
export async function shrinkPicture(picture: Buffer, side: number): Promise<Buffer> {
  // On first use, because the server itself needs it only to draw the demo's samples.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Phones write JPEGs with harmless warnings, which would otherwise count as failures.
  return sharp(picture, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 84, effort: 2 })
    .toBuffer();
}
