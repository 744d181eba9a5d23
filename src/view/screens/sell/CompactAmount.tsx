import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { Amount, textVariants, type TextProps, type TextVariant } from '../../../design-system';

interface CompactAmountProps extends TextProps {
  valueVnd: number;
  variant: TextVariant;
  /** The characters that fit at the variant's font size, including the currency sign. */
  characterCount: number;
}

/** An amount for a narrow box. A long one shrinks, so that it keeps every digit on one line. */
export function CompactAmount({ characterCount, ...props }: CompactAmountProps): ReactElement {
  const scale = Math.min(1, characterCount / formatVnd(props.valueVnd).length);
  return <Amount {...props} style={{ fontSize: textVariants[props.variant].fontSize * scale }} />;
}
