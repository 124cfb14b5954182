import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useOverlayStore } from '@/stores/overlays';
import { Button } from './Button';
import { View } from './elements';
import { Heading, Text } from './Text';

/** Stands in for the system's alert in a browser. */
export function QuestionDialog(): ReactElement | null {
  const question = useOverlayStore((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="w-full max-w-sm gap-2 rounded-2xl bg-surface p-5">
          <Heading variant="subtitle">{title}</Heading>
          {message ? <Text>{message}</Text> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? 'outline' : 'primary'}
            className="mt-3"
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
        </View>
      </View>
    </Modal>
  );
}
