import * as Haptics from 'expo-haptics';

/** Confirms a tap or a scan to someone whose eyes are on the shelf. */
export function tick(): void {
  Haptics.selectionAsync().catch(() => undefined);
}
