import type { ReactElement } from 'react';
import type { ViewProps } from './element-props';
import { View } from './elements';

/** expo-linear-gradient measures itself and draws again, for an angle that never changes here. */
export function Gradient({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`bg-header-start bg-header ${className}`} {...props} />;
}
