import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { elevation, gradients, radius, spacing } from '../tokens';
import { Gradient } from './Gradient';

/** The navy card that leads a screen. Its text uses the `gold` and `onPrimary` colors. */
export function SummaryCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Gradient stops={gradients.summary} />
      <View style={styles.circle} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...elevation.summary,
    borderColor: colors.goldBorder,
    borderRadius: radius.floating,
    borderWidth: 1,
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.lg,
  },
  circle: {
    backgroundColor: colors.onPrimaryFaint,
    borderRadius: radius.pill,
    height: 170,
    position: 'absolute',
    right: -46,
    top: -70,
    width: 170,
  },
}));
