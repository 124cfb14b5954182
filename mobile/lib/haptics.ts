import * as Haptics from 'expo-haptics';

/** Confirms a tap or a scan to someone whose eyes are on the shelf. */
export function tick(): void {
  Haptics.selectionAsync().catch(() => undefined);
}

export function warn(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => undefined);
}
