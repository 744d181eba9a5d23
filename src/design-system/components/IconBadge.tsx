import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radius, tones, type Tone } from '../tokens';
import { Icon, type IconComponent } from './Icon';

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tone = 'primary', size = 44, isRound }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.control };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[tones[tone].fill] }]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
