import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Gradient, gradients, projectionColor, radius, spacing } from '../../../design-system';

function convertToPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

/** Both fractions are of the exempt threshold, which the marker at the bar's end shows. */
export function ThresholdBar({
  fraction,
  projectedFraction,
}: {
  fraction: number;
  projectedFraction: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = convertToPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('tax.thresholdBar')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.frame}
    >
      <View style={styles.track}>
        <View style={[styles.segment, styles.projection, { width: `${convertToPercent(projectedFraction)}%` }]} />
        <View style={[styles.segment, { width: `${percent}%` }]}>
          <Gradient stops={gradients.gold} />
        </View>
      </View>
      <View style={styles.marker} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', flexDirection: 'row', marginTop: spacing.xs },
  track: {
    backgroundColor: colors.onPrimaryFill,
    borderBottomLeftRadius: radius.pill,
    borderTopLeftRadius: radius.pill,
    flex: 1,
    height: 14,
    overflow: 'hidden',
  },
  segment: { height: '100%', left: 0, overflow: 'hidden', position: 'absolute' },
  projection: {
    backgroundColor: projectionColor,
    borderBottomRightRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  marker: { backgroundColor: colors.onPrimary, borderRadius: radius.pill, height: 22, width: 3 },
}));
