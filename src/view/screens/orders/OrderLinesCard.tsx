import { calculateCheckoutLineAmount, formatInteger, formatVnd } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, DetailRow, Divider, Row, Text } from '../../../design-system';
import { useDeferredSelector } from '../../../hooks/useDeferredSelector';
import type { OrderLine, PurchaseOrder } from '../../../shared/api/generated';
import { selectItemsByBarcodeKey } from '../../../shared/redux/items/itemBarcodes';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { RelinkSheet } from './RelinkSheet';
import { StockTargetRow } from './StockTargetRow';

export function OrderLinesCard({ order }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation();
  const [relinkedLine, setRelinkedLine] = useState<OrderLine | null>(null);
  const isCancelled = order.status === 'cancelled';
  // A line without a linked item finds its item by barcode.
  const hasIndexedBarcodes = useDeferredSelector(selectItemsByBarcodeKey) !== undefined;
  const showsStockTargets = hasIndexedBarcodes && (order.status === 'delivered' || order.status === 'received');

  return (
    <Card>
      {order.lines.map(line => (
        <Column key={line.productId} gap="sm">
          <LineSummary line={line} />
          {showsStockTargets && <StockTargetRow line={line} onRelink={() => setRelinkedLine(line)} />}
        </Column>
      ))}
      <Divider />
      {order.discountVnd > 0 && (
        <Column gap="xs">
          <DetailRow label={t('orders.subtotal')} value={formatVnd(order.subtotalVnd)} />
          <DetailRow label={t('orders.discount')} value={formatVnd(-order.discountVnd)} color="success" />
        </Column>
      )}
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label" color="textSecondary">
          {isCancelled ? t('orders.cart.total') : t(`orders.payBy.${order.payMethod}`)}
        </Text>
        <Amount variant="amount" color={isCancelled ? 'textTertiary' : 'link'} valueVnd={order.totalVnd} />
      </Row>
      {relinkedLine && <RelinkSheet orderId={order.id} line={relinkedLine} onClose={() => setRelinkedLine(null)} />}
    </Card>
  );
}

function LineSummary({ line }: { line: OrderLine }): ReactElement {
  return (
    <Row>
      <ProductThumbnail product={line.product} size={48} />
      <Column fill>
        <Text variant="label">{line.name}</Text>
        <Row gap="xs" justify="space-between" wrap>
          <Text color="textSecondary">
            {`${formatInteger(line.qty)} ${line.product.unit} × ${formatVnd(line.unitPriceVnd)}`}
          </Text>
          <Amount valueVnd={calculateCheckoutLineAmount(line)} />
        </Row>
      </Column>
    </Row>
  );
}
