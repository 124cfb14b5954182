import type { ReactElement, ReactNode } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from './elements';
import { BackButton, ScreenStatusBar, type Back } from './Header';
import { ScrollScreen } from './Screen';
import { Heading, Text } from './Text';

const mark: number = require('@/assets/splash.png');

interface EntryFrameProps {
  title: string;
  subtitle?: string;
  /** A line in white under the mark. */
  greeting?: string;
  back?: Back;
  children?: ReactNode;
}

/** The sign-in frame: a crimson band with the mark, and a white sheet that overlaps it. */
export function EntryFrame({
  title,
  subtitle,
  greeting,
  back,
  children,
}: EntryFrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScrollScreen className="" header={<View className="bg-brand" style={{ height: top }} />}>
      <ScreenStatusBar style="light" />
      <View
        className="items-center justify-center gap-3 bg-brand px-6 pb-12 pt-4"
        style={{ minHeight: height * 0.28 }}
      >
        <Image source={mark} alt="" accessibilityLabel="" style={{ width: 80, height: 80 }} />
        {greeting ? (
          <Text variant="headline" color="surface" className="text-center">
            {greeting}
          </Text>
        ) : null}
      </View>
      <View className="relative -mt-8 grow gap-4 rounded-t-3xl bg-surface p-6">
        <View className="gap-1">
          <Heading level={1} variant="title" className={`text-center ${back ? 'px-8' : 'px-0'}`}>
            {title}
          </Heading>
          {subtitle ? (
            <Text color="ink-soft" className="text-center">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {back ? (
          <View className="absolute left-2 top-[18px]">
            <BackButton back={back} color="brand" />
          </View>
        ) : null}
        {children}
      </View>
    </ScrollScreen>
  );
}
