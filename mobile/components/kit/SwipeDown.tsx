import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

export interface SwipeDownProps {
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeDown({ onSwipe, children }: SwipeDownProps): ReactElement {
  const swipe = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onSwipe())
    .withTestId('swipe-down');
  // A modal is a window of its own on Android, so its gestures need their own root.
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
