import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { headerGradient } from '@/constants/tokens';
import type { ViewProps } from './element-props';
import { View } from './elements';

export function Gradient({ className = '', children, ...props }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden bg-header-start ${className}`} {...props}>
      <LinearGradient
        colors={headerGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
