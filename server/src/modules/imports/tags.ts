/** A product's tags share one cell. */
export function joinTags(tags: string[]): string {
  return tags.join(', ');
}

export function splitTags(text: string): string[] {
  return [...new Set(text.split(',').map((tag) => tag.trim()))].filter(Boolean);
}
