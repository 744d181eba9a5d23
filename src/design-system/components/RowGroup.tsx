import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../surfaces/Card';
import { spacing } from '../tokens';
import { Column } from './Column';
import { Divider } from './Divider';
import { Text } from './Text';

/** A card of rows with a divider between them, under an optional label. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" weight="bold" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: spacing.xs, marginTop: spacing.xs },
  card: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
