import type { ComponentType, ReactElement } from 'react';
import { Pressable, Text, View as NativeView } from 'react-native';
import { fontFamily } from '@/lib/fonts';
import type { ControlProps, LettersProps, ViewProps } from './element-props';

export const View = NativeView as ComponentType<ViewProps>;

export const Control: ComponentType<ControlProps> = Pressable;

const face = { fontFamily };

export function Letters(props: LettersProps): ReactElement {
  return <Text maxFontSizeMultiplier={2} style={face} {...props} />;
}
