import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

interface AboveKeyboardProps {
  /** The content's own padding for the home bar, which the keyboard may cover. */
  inset: number;
  backgroundColor?: string;
  children: ReactNode;
}

/** Fills the window down to the keyboard. Edge to edge, Android no longer does this by itself. */
export function AboveKeyboard({
  inset,
  backgroundColor,
  children,
}: AboveKeyboardProps): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android reports a closed keyboard as tall as the system bars, which would leave a gap.
      enabled={keyboardOpen || Platform.OS === 'ios'}
      keyboardVerticalOffset={-inset}
      style={{ flex: 1, backgroundColor }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
