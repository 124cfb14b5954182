import { useIsFocused } from '@react-navigation/native';
import { router, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '@/constants/tokens';
import { t } from '@/lib/text';
import { IconButton } from './Button';
import { View } from './elements';
import { Gradient } from './Gradient';
import { Heading, Text } from './Text';

/** A handler, or the screen to show when there is no history (after a link or a reload). */
export type Back = Href | (() => void);

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({ back, color }: { back: Back; color?: ColorName }): ReactElement {
  const focused = useIsFocused();

  // A handler steps back within the screen, so Android's own back must do the same.
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || typeof back !== 'function') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => presses.remove();
  }, [back, focused]);

  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      color={color}
      onPress={typeof back === 'function' ? back : () => goBack(back)}
    />
  );
}

/** Screens stay mounted under one another, so only the one in front sets the status bar. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  back?: Back;
  action?: ReactNode;
  /** Sits under the title row: a search pill, chips or a segmented control. */
  children?: ReactNode;
}

function HeaderContent({
  title,
  subtitle,
  back,
  action,
  children,
  color,
}: HeaderProps & { color?: ColorName }): ReactElement {
  return (
    <>
      <View className={`min-h-14 flex-row items-center gap-1 py-1 pr-3 ${back ? 'pl-1' : 'pl-4'}`}>
        {back ? <BackButton back={back} color={color} /> : null}
        <View className="flex-1">
          <Heading level={1} variant="subtitle" color={color} numberOfLines={1}>
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="caption" color={color} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children ? <View className="gap-2 px-4 pb-3">{children}</View> : null}
    </>
  );
}

/** The white header. `strip` adds the gradient edge that marks a customer's screen. */
export function Header({ strip, ...props }: HeaderProps & { strip?: boolean }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-field bg-surface">
      <ScreenStatusBar style={strip ? 'light' : 'dark'} />
      {strip ? <Gradient style={{ height: Math.max(top, 8) }} /> : <View style={{ height: top }} />}
      <HeaderContent {...props} />
    </View>
  );
}

export function GradientHeader(props: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Gradient className="rounded-b-3xl" style={{ paddingTop: top }}>
      <ScreenStatusBar style="light" />
      <HeaderContent {...props} color="surface" />
    </Gradient>
  );
}
