import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Gradient } from '../surfaces/Gradient';
import { useTheme } from '../theme/ThemeContext';
import { useIsLargeText } from '../theme/useIsLargeText';
import { gradients, radius, sizes, spacing, type ColorName, type GradientStops } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
  gradient?: GradientStops;
  disabled?: Appearance;
}

const appearances = {
  primary: { text: 'onPrimary', gradient: gradients.primary },
  gold: { text: 'onGold', gradient: gradients.gold },
  red: { text: 'onPrimary', gradient: gradients.red },
  tonal: { text: 'link', fill: 'tint' },
  neutral: { text: 'text', fill: 'neutralFill' },
  outlined: { text: 'text', fill: 'card', border: 'border' },
  danger: { text: 'danger', fill: 'dangerFill' },
  link: { text: 'link' },
  onNavy: {
    text: 'onPrimary',
    fill: 'onPrimaryFill',
    border: 'onPrimaryBorder',
    disabled: { text: 'onPrimaryMuted', fill: 'onPrimaryFaint' },
  },
} satisfies Record<string, Appearance>;

const disabledAppearance: Appearance = { text: 'textSecondary', fill: 'track' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof appearances;
  size?: 'large' | 'medium';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  isDisabled,
  fill,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const enabledAppearance: Appearance = appearances[variant];
  const appearance = isDisabled ? (enabledAppearance.disabled ?? disabledAppearance) : enabledAppearance;
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && styles.fill,
        { backgroundColor: colors[appearance.fill ?? 'transparent'] },
        appearance.border && { borderColor: colors[appearance.border], borderWidth: 1 },
      ]}
    >
      {appearance.gradient && <Gradient stops={appearance.gradient} />}
      {isLoading ? (
        <ActivityIndicator color={colors[appearance.text]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} size={20} color={appearance.text} />
      )}
      <Text
        variant={size === 'large' ? 'subtitle' : 'body'}
        weight="bold"
        color={appearance.text}
        align="center"
        maxFontSizeMultiplier={1.7}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
