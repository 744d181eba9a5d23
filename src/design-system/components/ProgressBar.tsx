import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '../surfaces/Gradient';
import { createThemedStyles } from '../theme/createThemedStyles';
import { gradients, radius, type GradientStops } from '../tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  stops?: GradientStops;
  isOnNavy?: boolean;
}

export function ProgressBar({ label, fraction, stops = gradients.gold, isOnNavy }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnNavy && styles.onNavy]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]}>
        <Gradient stops={stops} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.track, borderRadius: radius.pill, height: 10 },
  onNavy: { backgroundColor: colors.onPrimaryFill },
  bar: { borderRadius: radius.pill, height: '100%', overflow: 'hidden' },
}));
