import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/text';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { View } from './elements';
import { Overlays } from './Overlays';
import { ScrollArea } from './Screen';
import { SwipeDown } from './SwipeDown';
import { Tappable } from './Tappable';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** The modal's own slide would drag the scrim along with it. */
function Rise({ children }: { children: ReactNode }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(120));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>{children}</Animated.View>
  );
}

export function Sheet({
  title,
  visible,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to open a modal while another fades out, and one sheet can lead to the next.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard inset={bottom}>
        <View className="flex-1 bg-black/50">
          <Tappable
            role="none"
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{ minHeight: top + 48 }}
          />
          <Rise>
            <View
              className="w-full max-w-xl shrink self-center rounded-t-3xl bg-surface"
              style={{ paddingBottom: bottom }}
            >
              <SwipeDown onSwipe={onClose}>
                <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
                  <Heading variant="subtitle" numberOfLines={2} className="flex-1">
                    {title}
                  </Heading>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </SwipeDown>
              {scroll ? (
                <ScrollArea className="gap-4 px-4 pb-4 pt-1">{children}</ScrollArea>
              ) : (
                children
              )}
              {footer ? (
                <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
              ) : null}
            </View>
          </Rise>
        </View>
      </AboveKeyboard>
      <Overlays inSheet />
    </Modal>
  );
}
