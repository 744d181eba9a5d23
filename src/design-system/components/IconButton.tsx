import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radius, sizes, type ColorName } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const appearances = {
  neutral: { icon: 'text', fill: 'neutralFill' },
  tonal: { icon: 'link', fill: 'tint' },
  primary: { icon: 'onPrimary', fill: 'primary' },
  plain: { icon: 'link', fill: 'transparent' },
  onNavy: { icon: 'onPrimary', fill: 'onPrimaryFill' },
} satisfies Record<string, { icon: ColorName; fill: ColorName }>;

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof appearances;
  size?: number;
  isRound?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.touchTarget,
  isRound,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const appearance = appearances[variant];
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.button };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, shape, { backgroundColor: colors[appearance.fill] }, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={appearance.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
