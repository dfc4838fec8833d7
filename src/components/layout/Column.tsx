import { space } from '@/theme/metrics';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function Column({ gap = 's', children }: PropsWithChildren<{ gap?: keyof typeof space }>) {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}
