import type { ReactElement } from 'react';
import { Amount, Column, ProgressBar, Row, Text, type GradientStops } from '../../../design-system';

interface AmountBarProps {
  label: string;
  valueVnd: number;
  /** The amount that fills the bar. */
  maxVnd: number;
  stops: GradientStops;
}

export function AmountBar({ label, valueVnd, maxVnd, stops }: AmountBarProps): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label" weight="medium" color="textSecondary">
          {label}
        </Text>
        <Amount variant="subtitle" valueVnd={valueVnd} />
      </Row>
      <ProgressBar label={label} fraction={valueVnd / Math.max(1, maxVnd)} stops={stops} />
    </Column>
  );
}
