import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useScreenFocused } from '@/hooks/use-screen-focused';

/** How far the footer in front reaches up the window, so that a toast can stay clear of it. */
export const useFooterReach = create<{ reach: number }>(() => ({ reach: 0 }));

interface PinnedFooterProps {
  paddingBottom: number;
  children: ReactNode;
}

export function PinnedFooter({ paddingBottom, children }: PinnedFooterProps): ReactElement {
  const [height, setHeight] = useState(0);
  const reach = height + (useContext(BottomTabBarHeightContext) ?? 0);
  const focused = useScreenFocused();

  useEffect(() => {
    if (!focused) return;
    useFooterReach.setState({ reach });
    // The next screen's footer may have reported already.
    return () => useFooterReach.setState((now) => (now.reach === reach ? { reach: 0 } : now));
  }, [focused, reach]);

  return (
    <View
      className="border-t border-line bg-surface"
      style={{ paddingBottom }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}
