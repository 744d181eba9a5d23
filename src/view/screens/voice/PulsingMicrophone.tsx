import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createThemedStyles, Gradient, gradients, Icon, motion, radius } from '../../../design-system';

const HALO_SIZE = 144;
const CIRCLE_SIZE = 88;
const MIN_HALO_SCALE = 0.8;

export function PulsingMicrophone(): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(MIN_HALO_SCALE, { duration: motion.pulseDurationMs }), -1, true));
  }, [scale]);

  return (
    <View style={styles.container} aria-hidden>
      <Animated.View style={[styles.halo, haloStyle]} />
      <View style={styles.circle}>
        <Gradient stops={gradients.primary} />
        <Icon icon={Mic} size={40} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', height: HALO_SIZE, justifyContent: 'center' },
  halo: {
    backgroundColor: colors.tint,
    borderRadius: radius.pill,
    height: HALO_SIZE,
    position: 'absolute',
    width: HALO_SIZE,
  },
  circle: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: CIRCLE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: CIRCLE_SIZE,
  },
}));
