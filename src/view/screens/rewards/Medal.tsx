import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Gradient,
  Icon,
  radius,
  type GradientStops,
  type IconComponent,
} from '../../../design-system';

interface MedalProps {
  stops: GradientStops;
  icon: IconComponent;
  size: number;
}

/** A coin with a rim, for a tier or a stamp. */
export function Medal({ stops, icon, size }: MedalProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.coin, { height: size, width: size }]}>
      <Gradient stops={stops} />
      <View style={styles.rim} />
      <Icon icon={icon} size={size * 0.46} color="onGold" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  coin: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center', overflow: 'hidden' },
  rim: {
    borderColor: colors.onGold,
    borderRadius: radius.pill,
    borderWidth: 1,
    bottom: 4,
    left: 4,
    opacity: 0.16,
    position: 'absolute',
    right: 4,
    top: 4,
  },
}));
