import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme/useIsLargeText';
import type { ColorName } from '../tokens';
import { Row } from './Row';
import { Text } from './Text';

/** A label and its value, as on a receipt. */
export function DetailRow({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row align="flex-start" wrap={isLargeText} style={styles.row}>
      <Text variant="label" weight="medium" color="textSecondary" style={!isLargeText && styles.label}>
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
  label: { maxWidth: '60%' },
  value: { flexGrow: 1, flexShrink: 1 },
});
