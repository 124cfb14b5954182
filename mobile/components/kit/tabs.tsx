import type {
  BottomTabBarButtonProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, TAB_BAR_HEIGHT } from '@/constants/tokens';
import { fontFamily } from '@/lib/fonts';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { TabButton } from './TabButton';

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
  };
}

/** The navigator's own badge is an option, and a changed option renders all of its screens. */
export function CountedTab({
  count,
  children,
  ...button
}: BottomTabBarButtonProps & { count: number }): ReactElement {
  const title = button['aria-label'];
  return (
    <TabButton {...button} aria-label={count > 0 ? `${title}, ${count}` : title}>
      {children}
      <CountBadge count={count} className="left-1/2 top-0.5 ml-0.5" />
    </TabButton>
  );
}

/** One tab: its icon is filled while chosen, and a count above zero shows as a badge. */
export function tabOptions(
  title: string,
  icon: WithOutline<IconName>,
  count = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarButton: (button) => <CountedTab {...button} count={count} />,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'brand' : 'ink-soft'}
      />
    ),
  };
}
