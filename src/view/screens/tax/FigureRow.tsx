import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { Amount, Column, Row, Text, type ColorName } from '../../../design-system';

interface FigureRowProps {
  label: string;
  valueVnd: number;
  /** How the amount was calculated. */
  detail?: string;
  color?: ColorName;
}

export function FigureRow({ label, valueVnd, detail, color }: FigureRowProps): ReactElement {
  return (
    <Column>
      <Row
        accessible
        role="group"
        aria-label={`${label}: ${formatVnd(valueVnd)}`}
        gap="xs"
        justify="space-between"
        wrap
      >
        <Text variant="label" weight="medium" color="textSecondary">
          {label}
        </Text>
        <Amount valueVnd={valueVnd} color={color} />
      </Row>
      {detail ? (
        <Text variant="small" color="textTertiary">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
