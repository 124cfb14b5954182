// In a browser the navigator's own bar slides in by script, and draws each icon twice.
import type { BottomTabBarButtonProps, BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useLinkBuilder } from '@react-navigation/native';
import { Fragment, type MouseEvent, type ReactElement } from 'react';
import { TAB_BAR_HEIGHT } from '@/constants/tokens';
import { View } from './elements';
import { Text } from './Text';

export function TabButton(tab: BottomTabBarButtonProps): ReactElement {
  const open = (click: MouseEvent<HTMLAnchorElement>): void => {
    // These ask the browser for a new tab or window.
    if (click.metaKey || click.ctrlKey || click.shiftKey) return;
    click.preventDefault();
    tab.onPress?.(click);
  };
  return (
    <a
      role="tab"
      href={tab.href}
      aria-label={tab['aria-label']}
      aria-selected={tab['aria-selected']}
      className="view relative flex-1 items-center pt-[7px] no-underline"
      onClick={open}
    >
      {tab.children}
    </a>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { buildHref } = useLinkBuilder();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const { title, tabBarButton, tabBarIcon } = descriptors[key]?.options ?? {};
        const focused = index === state.index;
        const button = tabBarButton?.({
          href: buildHref(name, params),
          'aria-label': title,
          'aria-selected': focused,
          onPress: () => focused || navigation.navigate(name, params),
          children: (
            <>
              {tabBarIcon?.({ focused, size: 24, color: '' })}
              <Text
                variant="caption"
                weight="semibold"
                color={focused ? 'brand' : 'ink-soft'}
                numberOfLines={1}
                className="mt-0.5"
              >
                {title}
              </Text>
            </>
          ),
        });
        return <Fragment key={key}>{button}</Fragment>;
      })}
    </View>
  );
}
