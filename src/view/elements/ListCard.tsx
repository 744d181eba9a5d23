import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Amount, Card, Row, spacing, Text } from '../../design-system';

interface ListCardProps {
  title: string;
  summary: string;
  caption: string;
  totalVnd: number;
  isCancelled?: boolean;
  onPress: () => void;
}

/** A sale, an order or an invoice in a list. Its children are the status pills. */
export function ListCard({
  title,
  summary,
  caption,
  totalVnd,
  isCancelled,
  onPress,
  children,
}: PropsWithChildren<ListCardProps>): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm" wrap>
        <Text variant="subtitle" style={styles.flexible}>
          {title}
        </Text>
        {children}
      </Row>
      <Text color="textSecondary" numberOfLines={2}>
        {summary}
      </Text>
      <Row wrap style={styles.footer}>
        <Text color="textTertiary" style={styles.flexible}>
          {caption}
        </Text>
        <Amount
          variant="title"
          color={isCancelled ? 'textTertiary' : 'link'}
          valueVnd={totalVnd}
          style={isCancelled && styles.cancelled}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  flexible: { flexGrow: 1, flexShrink: 1 },
  footer: { justifyContent: 'flex-end', rowGap: 0 },
  cancelled: { textDecorationLine: 'line-through' },
});
