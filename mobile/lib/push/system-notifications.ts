import type { Notice } from '@marketplace/contract';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../text';

const CHANNEL = 'notices';

let library: typeof ExpoNotifications | null | undefined;

function load(): typeof ExpoNotifications | null {
  if (library !== undefined) return library;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing can throw in Expo Go
    library = require('expo-notifications') as typeof ExpoNotifications;
    library.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  } catch {
    library = null;
  }
  return library;
}

export async function askToNotify(): Promise<void> {
  const notifications = load();
  if (!notifications) return;
  // Android shows no prompt until a channel exists.
  if (Platform.OS === 'android') {
    await notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('account.noticeChannel'),
      importance: notifications.AndroidImportance.HIGH,
    });
  }
  // Android 13 and later say "denied" before they have asked, so the status cannot be used.
  const { granted, canAskAgain } = await notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await notifications.requestPermissionsAsync();
}

/** False when the system will not show it. */
export async function notify(notice: Notice): Promise<boolean> {
  const notifications = load();
  if (!notifications || !(await notifications.getPermissionsAsync()).granted) return false;
  await notifications.scheduleNotificationAsync({
    content: { body: notice.message, data: { ...notice }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
  return true;
}

/** Also reports the tap that launched the app. */
export function onNotificationTap(open: (notice: Notice) => void): () => void {
  const notifications = load();
  const handle = (response: ExpoNotifications.NotificationResponse | null | undefined): void => {
    if (!response) return;
    notifications?.clearLastNotificationResponse();
    open(response.notification.request.content.data as unknown as Notice);
  };
  handle(notifications?.getLastNotificationResponse());
  const subscription = notifications?.addNotificationResponseReceivedListener(handle);
  return () => subscription?.remove();
}
