import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { fonts, maxFontScales, textVariants, type ColorName, type FontWeight, type TextVariant } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      {...props}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, fill: { flex: 1 } });
