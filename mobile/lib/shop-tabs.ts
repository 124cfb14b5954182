import { router } from 'expo-router';

/** Shows one of the customer's tabs, and closes any screens that lie above them. */
export function openShopTab(tab: '/shop' | '/shop/cart' | '/shop/orders'): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
