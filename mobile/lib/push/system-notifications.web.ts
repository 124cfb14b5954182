// In a browser, every notice is shown as the app's own banner.

export async function askToNotify(): Promise<void> {}

export async function notify(): Promise<boolean> {
  return false;
}

export function onNotificationTap(): () => void {
  return () => {};
}
