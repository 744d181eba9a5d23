import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { Amount, textVariants, type TextProps, type TextVariant } from '../../../design-system';

const MIN_FONT_SIZE = 11;
const WRAPPED_LINE_HEIGHT = 16;

interface CompactAmountProps extends TextProps {
  valueVnd: number;
  variant: TextVariant;
  /** The characters that fit at the variant's font size, including the currency sign. */
  characterCount: number;
}

/** An amount for a narrow box. A long one shrinks to the minimum font size and then wraps, so no digit is lost. */
export function CompactAmount({ characterCount, ...props }: CompactAmountProps): ReactElement {
  const scale = Math.min(1, characterCount / formatVnd(props.valueVnd).length);
  const fontSize = textVariants[props.variant].fontSize * scale;
  const wraps = fontSize < MIN_FONT_SIZE;
  return (
    <Amount
      {...props}
      numberOfLines={wraps ? 2 : 1}
      style={wraps ? { fontSize: MIN_FONT_SIZE, lineHeight: WRAPPED_LINE_HEIGHT } : { fontSize }}
    />
  );
}
