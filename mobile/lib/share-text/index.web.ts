/** Most desktop browsers have no share sheet. */
export const sharesBy: 'sheet' | 'clipboard' = 'clipboard';

export async function shareText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
}
