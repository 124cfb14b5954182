import type { Notice, Role } from '@marketplace/contract';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { pushService } from '@/lib/push';
import { askToNotify, notify, onNotificationTap } from '@/lib/push/system-notifications';
import { installId } from '@/lib/storage/token';
import { t } from '@/lib/text';
import { showNews } from '@/stores/overlays';
import { useSession } from '@/stores/session';

function screenFor({ orderId, productId }: Notice, role: Role): Href | null {
  if (role === 'partner') return '/deliver';
  if (orderId) return `/${role === 'vendor' ? 'sell' : 'shop'}/order/${orderId}` as Href;
  return productId ? (`/sell/stock/${productId}` as Href) : null;
}

async function show(notice: Notice, role: Role): Promise<void> {
  if (await notify(notice).catch(() => false)) return;
  const screen = screenFor(notice, role);
  const action = screen && { label: t('account.view'), onPress: () => router.navigate(screen) };
  showNews({ message: notice.message, action: action || undefined });
}

// Push is optional: without it the notices still arrive as banners.
const ignore = (): void => {};

/** Shows the server's notices to a user who wants them, and opens what a tapped one is about. */
export function useNotices(): void {
  const role = useSession((session) => session.user?.role);
  const wanted = useSession((session) => session.user?.notificationsEnabled);
  const approved = useSession((session) => session.user?.status === 'approved');

  useEffect(() => {
    if (!approved) return;
    if (wanted) {
      askToNotify().catch(ignore);
      installId().then(pushService.register).catch(ignore);
    } else {
      pushService.unregister().catch(ignore);
    }
  }, [approved, wanted]);

  useEffect(() => {
    if (role && wanted) return pushService.onMessage((notice) => void show(notice, role));
  }, [role, wanted]);

  useEffect(() => {
    if (!role) return;
    return onNotificationTap((notice) => {
      const screen = screenFor(notice, role);
      if (screen) router.navigate(screen);
    });
  }, [role]);
}
