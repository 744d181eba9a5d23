import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Card, Column, elevation, Logo, spacing, Text } from '../../../design-system';
import { ScreenContent } from '../../elements/ScreenContent';

export function SignInLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  return (
    <ScreenContent>
      <View style={styles.container}>
        {/* Without the logo, the card and its button fit above the keyboard. */}
        {!isKeyboardVisible && (
          <Column align="center" gap="xs">
            <Logo size={88} />
            <Text variant="amount" color="link">
              {t('common.appName')}
            </Text>
            <Text variant="label" weight="medium" color="textSecondary" align="center">
              {t('signIn.tagline')}
            </Text>
          </Column>
        )}
        <Card style={styles.card}>{children}</Card>
        {footer}
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    maxWidth: 440,
    width: '100%',
  },
  card: { ...elevation.summary, borderRadius: 28, gap: spacing.lg, padding: 20 },
});
