import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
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
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, question: null }));

export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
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
