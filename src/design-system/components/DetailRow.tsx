import type { ReactElement } from 'react';
import type { ColorName } from '../tokens';
import { Row } from './Row';
import { Text } from './Text';

/** A label and its value, as on a receipt. */
export function DetailRow({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <Row align="flex-start">
      <Text variant="label" weight="medium" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" weight="bold" color={color} align="right" fill>
        {value}
      </Text>
    </Row>
  );
}
