import type { PropsWithChildren, ReactElement } from 'react';
import { Image, ScrollView, View, type ImageSourcePropType } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens';
import { Text } from './Text';

interface StateMessageProps {
  illustration: ImageSourcePropType;
  title: string;
  message: string;
}

/** An empty or error state. Its children are the actions. */
export function StateMessage({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<StateMessageProps>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={styles.circle}>
        <Image source={illustration} style={styles.illustration} aria-hidden />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text variant="label" weight="medium" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center', padding: spacing.xl },
  circle: { backgroundColor: colors.tint, borderRadius: radius.pill, marginBottom: spacing.sm, padding: spacing.xl },
  illustration: { height: 80, width: 80 },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.md, maxWidth: 320, width: '100%' },
}));
