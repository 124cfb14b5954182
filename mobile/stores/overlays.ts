import { Alert, Platform } from 'react-native';
import { create } from 'zustand';

import { t } from '@/lib/text';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
  /** Its action is a chance that passes, such as Undo, so news waits until it has gone. */
  holdsNews?: boolean;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { cancelLabel: string; answer: (confirmed: boolean) => void };

interface OverlayState {
  toast: Toast | null;
  heldNews: Toast | null;
  question: OpenQuestion | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  heldNews: null,
  question: null,
}));

export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast });
}

/** For what the person did not cause just now. */
export function showNews(news: Toast): void {
  useOverlayStore.setState(({ toast }) =>
    toast?.holdsNews ? { heldNews: news } : { toast: news },
  );
}

export function hideToast(): void {
  useOverlayStore.setState(({ heldNews }) => ({ toast: heldNews, heldNews: null }));
}

/** Not a modal of our own: iOS freezes when one closes together with the sheet that it lies on. */
function askInAlert(question: OpenQuestion): void {
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  Alert.alert(
    title,
    message,
    [
      { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
      {
        text: confirmLabel,
        style: destructive ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ],
    { cancelable: true, onDismiss: () => answer(false) },
  );
}

/** Asks a question. Dismissing it answers no. */
export function confirm({
  cancelLabel = t('common.cancel'),
  ...asked
}: Question): Promise<boolean> {
  useOverlayStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlayStore.setState({ question: null });
      resolve(confirmed);
    };
    const question = { ...asked, cancelLabel, answer };
    if (Platform.OS === 'web') useOverlayStore.setState({ question });
    else askInAlert(question);
  });
}
