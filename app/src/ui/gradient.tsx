import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { gradients, type GradientName } from './theme.ts';

export function Gradient({ name, ...props }: ViewProps & { name: GradientName }): ReactNode {
  return <LinearGradient colors={gradients[name]} start={[0.2, 0]} end={[0.8, 1]} {...props} />;
}
