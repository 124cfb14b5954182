// The navigators' own views put a screen inside some twenty boxes, for headers and animations that
// a browser does not show. Every touch, layout and paint would pass through them all.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TAB_BAR_HEIGHT } from '@/constants/tokens';
import { View } from './elements';
import type { StackLayout, TabsLayout } from './navigator-layouts';
import { TabBar } from './TabBar.web';

/** Drawn when first shown. From then on it keeps its state and its place while out of sight. */
function Scene({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const [visited, setVisited] = useState(shown);
  if (shown && !visited) setVisited(true);
  return (
    visited && (
      <div className="view scene" aria-hidden={!shown}>
        {children}
      </div>
    )
  );
}

interface ScenesProps {
  state: Pick<NavigationState, 'routes' | 'index'>;
  descriptors: Record<string, { render: () => ReactElement }>;
}

function Scenes({ state, descriptors }: ScenesProps): ReactElement[] {
  return state.routes.map(({ key }, index) => (
    <Scene key={key} shown={index === state.index}>
      {descriptors[key]?.render()}
    </Scene>
  ));
}

export const stackLayout: StackLayout = (stack) => <Scenes {...stack} />;

export const tabsLayout: TabsLayout = (tabs) => (
  <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
    <View className="relative flex-1">
      <Scenes {...tabs} />
    </View>
    <TabBar {...tabs} />
  </BottomTabBarHeightContext>
);
