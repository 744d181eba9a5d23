import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../tokens';
import { Row } from './Row';
import { Text } from './Text';

/** A label and its value, as on a receipt. A value that does not fit beside the label moves below it. */
export function DetailRow({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <Row align="flex-start" wrap style={styles.row}>
      <Text variant="label" weight="medium" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" weight="bold" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1 },
});
