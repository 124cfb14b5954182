import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { TAB_BAR_HEIGHT } from '@/constants/tokens';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { hideToast, useOverlayStore, type Toast } from '@/stores/overlays';
import { Icon } from './Icon';
import { useFooterReach } from './PinnedFooter';
import { QuestionDialog } from './QuestionDialog';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 8000;
const TOAST_ICONS = {
  neutral: { name: 'information-circle', color: 'surface' },
  success: { name: 'checkmark-circle', color: 'progress' },
  danger: { name: 'alert-circle', color: 'ground' },
} as const;

const TOAST_MARGIN = 8;

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

function ToastBanner({ toast, inSheet }: { toast: Toast; inSheet: boolean }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const footerReach = useFooterReach((footer) => footer.reach);
  const atTop = useKeyboardOpen() || inSheet;
  const place = atTop
    ? { top: top + TOAST_MARGIN }
    : { bottom: Math.max(footerReach, bottom + TAB_BAR_HEIGHT) + TOAST_MARGIN };
  const { message, action, tone = 'neutral' } = toast;

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View className="absolute inset-x-3 items-center" style={[styles.passThrough, place]}>
      <View
        role="status"
        aria-live="polite"
        className="min-h-12 w-full max-w-lg flex-row items-center rounded-xl bg-ink px-3"
        style={styles.passThrough}
      >
        <View className="pointer-events-none flex-1 flex-row items-center gap-2 py-3">
          <Icon {...TOAST_ICONS[tone]} />
          <Text color="surface" className="flex-1">
            {message}
          </Text>
        </View>
        {action && (
          <Tappable
            className="min-h-11 min-w-11 items-center justify-center pl-3"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" color="ground">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useMountedHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and questions. The root layout mounts one and so does each open sheet, since
 * nothing outside a native modal can draw over it. The one mounted last does the showing.
 */
export function Overlays({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const id = useId();
  const inFront = useMountedHosts((state) => state.ids.at(-1) === id);
  const toast = useOverlayStore((state) => state.toast);

  useEffect(() => {
    useMountedHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useMountedHosts.setState(({ ids }) => ({ ids: ids.filter((one) => one !== id) }));
  }, [id]);

  if (!inFront) return null;
  return (
    <>
      {toast && <ToastBanner toast={toast} inSheet={inSheet} />}
      <QuestionDialog />
    </>
  );
}
