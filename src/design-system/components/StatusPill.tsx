import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing, tones, type Tone } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[tones[tone].fill] }]}>
      {icon && <Icon icon={icon} size={14} color={tones[tone].text} />}
      <Text variant="small" weight="bold" color={tones[tone].text} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  pill: { borderRadius: radius.pill, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs },
});
