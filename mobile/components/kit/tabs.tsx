import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/tokens';
import { fontFamily } from '@/lib/fonts';
import { Icon, type IconName } from './Icon';

export const TAB_BAR_HEIGHT = 58;

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.brand,
    tabBarInactiveTintColor: colors['ink-soft'],
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderTopColor: colors.line },
    // A label may use its tab's padding, or "Dashboard" is cut short at 360 wide.
    tabBarLabelStyle: {
      fontFamily,
      fontSize: 12,
      lineHeight: 16,
      fontWeight: '600',
      marginHorizontal: -5,
      maxWidth: 120,
    },
    tabBarBadgeStyle: { fontFamily, fontSize: 12, backgroundColor: colors.brand },
  };
}

/** One tab: its icon is filled while chosen, and a count above zero shows as a badge. */
export function tabOptions(
  title: string,
  icon: WithOutline<IconName>,
  count = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: count > 0 ? `${title}, ${count}` : title,
    tabBarBadge: count > 99 ? '99+' : count || undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'brand' : 'ink-soft'}
      />
    ),
  };
}
