import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress: () => void;
}

/** The base of every control. It shrinks while pressed; Reanimated skips the animation under reduced motion. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number): void => scale.set(withTiming(value, { duration: motion.pressDurationMs }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={() => onPress()}
      onPressIn={() => animateScale(motion.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
    />
  );
}
