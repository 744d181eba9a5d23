import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../tokens';

/** Fades and raises its content when it mounts. The content accepts touches from the first frame. */
export function Entrance({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.entranceOffset }],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: motion.entranceDurationMs })), [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
