import { router, useLocalSearchParams } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Opens the keyboard for an input each time its screen is reached with `?typing=1`. */
export function useFocusOnRequest(): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const { typing } = useLocalSearchParams<{ typing?: string }>();
  useEffect(() => {
    if (!typing) return;
    input.current?.focus();
    router.setParams({ typing: undefined });
  }, [typing]);
  return input;
}
