import { calculateAverageCost, convertPurchaseToGoods, findPurchaseError, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Column, DetailRow, Notice } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectStockLevel } from '../../../shared/redux/items/itemSelectors';
import { formatStock } from '../../../shared/redux/stock/formatStock';

interface PurchasePreviewProps {
  item: Item;
  factor: number;
  /** Null while the field holds no valid number. */
  qty: number | null;
  amountVnd: number | null;
}

/** Shows what saving would do, so that a wrong unit or a missing zero is easy to see. */
export function PurchasePreview({ item, factor, qty, amountVnd }: PurchasePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const level = useAppSelector(state => selectStockLevel(state, item.id), shallowEqual);
  if (qty === null || amountVnd === null || findPurchaseError({ qty, factor, amountVnd })) {
    return null;
  }
  const goods = convertPurchaseToGoods({ qty, factor, amountVnd });
  const unitPriceVnd = calculateAverageCost({ stockThousandths: 0, costVnd: null }, goods);
  const formatCost = (costVnd: number): string => `${formatVnd(costVnd)}/${item.unit}`;
  return (
    <Column gap="sm">
      <DetailRow label={t('stock.purchase.unitPrice')} value={formatCost(unitPriceVnd)} />
      <DetailRow label={t('stock.purchase.newCost')} value={formatCost(calculateAverageCost(level, goods))} />
      <DetailRow
        label={t('stock.purchase.newStock')}
        value={formatStock(level.stockThousandths + goods.stockThousandths, item.unit)}
        color="success"
      />
      {!item.needsPrice && unitPriceVnd > item.sellPriceVnd && (
        <Notice tone="warning" message={t('stock.purchase.aboveSellPrice', { price: formatCost(item.sellPriceVnd) })} />
      )}
    </Column>
  );
}
