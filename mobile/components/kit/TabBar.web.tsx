// In a browser the navigator's own bar slides in by script, and draws each icon twice.
import { useLinkBuilder } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { TAB_BAR_HEIGHT } from '@/constants/tokens';
import { View } from './elements';
import type { TabsLayout } from './navigator-layouts';
import { Text } from './Text';

type TabBarProps = Parameters<NonNullable<TabsLayout>>[0];

export function TabBar({ state, descriptors, navigation }: TabBarProps): ReactElement {
  const { buildHref } = useLinkBuilder();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{ height: TAB_BAR_HEIGHT }}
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
