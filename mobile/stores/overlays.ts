import { create } from 'zustand';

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

interface OverlayState {
  toast: Toast | null;
  heldNews: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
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

/** Asks in the app's own dialog. Dismissing it, or asking something else, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useOverlayStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlayStore.setState({ question: null });
      resolve(confirmed);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });
}
