import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Amount, Card, Column, Divider, Row, spacing } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import type { CartGroup } from '../../../shared/redux/checkout/checkoutSelectors';
import { SupplierName } from '../../elements/SupplierName';
import { CartLine } from './CartLine';

interface SupplierCardProps {
  group: CartGroup;
  onEditQuantity: (product: CatalogProduct) => void;
}

export function SupplierCard({ group, onEditQuantity }: SupplierCardProps): ReactElement {
  const { supplierName, supplierVerified } = group.lines[0].product;
  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="space-between" wrap style={styles.header}>
        <SupplierName name={supplierName} isVerified={supplierVerified} variant="label" weight="bold" />
        <Amount valueVnd={group.subtotalVnd} />
      </Row>
      <Divider />
      <Column gap="xs" style={styles.lines}>
        {group.lines.map(line => (
          <CartLine key={line.product.id} line={line} onEditQuantity={() => onEditQuantity(line.product)} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { padding: spacing.md },

  lines: { padding: spacing.xs },
});
