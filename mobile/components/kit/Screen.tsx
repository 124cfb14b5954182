import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, type ColorName } from '@/constants/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { View } from './elements';
import { PinnedFooter } from './PinnedFooter';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  background?: ColorName;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  background = 'surface',
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = aboveTabBar ? 0 : insets.bottom;
  return (
    <AboveKeyboard inset={paddingBottom} backgroundColor={colors[background]}>
      {header}
      <View className="flex-1" style={{ paddingBottom: footer ? 0 : paddingBottom }}>
        {children}
      </View>
      {footer ? <PinnedFooter paddingBottom={paddingBottom}>{footer}</PinnedFooter> : null}
    </AboveKeyboard>
  );
}

interface ScrollAreaProps {
  /** Replaces the content's usual padding and gap. */
  className?: string;
  /** The colour behind the area. A browser scrolls and repaints an opaque one with less work. */
  background?: ColorName;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function ScrollArea({
  className = 'gap-4 p-4',
  background,
  onRefresh,
  children,
}: ScrollAreaProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={background && { backgroundColor: colors[background] }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className={`grow ${className}`}>{children}</View>
    </ScrollView>
  );
}

/** For forms and detail pages. */
export function ScrollScreen({
  className,
  onRefresh,
  background = 'surface',
  children,
  ...screen
}: ScreenProps & ScrollAreaProps): ReactElement {
  return (
    <Screen background={background} {...screen}>
      <ScrollArea className={className} background={background} onRefresh={onRefresh}>
        {children}
      </ScrollArea>
    </Screen>
  );
}
