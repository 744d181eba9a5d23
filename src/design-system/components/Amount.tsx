import { formatInteger } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { textVariants } from '../tokens';
import { Text, type TextProps } from './Text';

const LARGE_FONT_SIZE = 20;
const LARGE_AMOUNT_SIGN_SCALE = 0.7;
/** A large amount with more characters than this shrinks to keep its width. */
const FULL_SIZE_CHARACTER_COUNT = 10;

/** An amount of VND on one line. */
export function Amount({
  valueVnd,
  variant = 'label',
  style,
  ...props
}: TextProps & { valueVnd: number }): ReactElement {
  const digits = formatInteger(valueVnd);
  const baseFontSize = textVariants[variant].fontSize;
  const isLarge = baseFontSize >= LARGE_FONT_SIZE;
  const fontSize = isLarge ? baseFontSize * Math.min(1, FULL_SIZE_CHARACTER_COUNT / digits.length) : baseFontSize;
  return (
    <Text
      variant={variant}
      weight={isLarge ? 'extrabold' : 'bold'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
      style={[{ fontSize, maxWidth: '100%' }, style]}
    >
      {digits}
      <NativeText style={isLarge && { fontSize: fontSize * LARGE_AMOUNT_SIGN_SCALE }}>{'\u00a0₫'}</NativeText>
    </Text>
  );
}
