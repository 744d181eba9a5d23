import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { elevation, gradients, radius, spacing } from '../tokens';
import { Gradient } from './Gradient';

/** Floats at the bottom of a screen and holds its main action. The navy variant is the cart bar. */
export function ActionBar({
  variant = 'card',
  children,
}: PropsWithChildren<{ variant?: 'card' | 'navy' }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, variant === 'card' && styles.card]}>
      {variant === 'navy' && <Gradient stops={gradients.summary} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    ...elevation.summary,
    borderColor: colors.border,
    borderRadius: radius.header,
    borderWidth: 1,
    gap: spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
    padding: 9,
  },
  card: { backgroundColor: colors.card, padding: spacing.md },
}));
