import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { elevation, radius, spacing } from '../tokens';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label'> {
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...props} style={[styles.card, style]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...elevation.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
