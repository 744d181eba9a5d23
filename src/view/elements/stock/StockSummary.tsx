import { formatVnd } from '@tiemloc/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Row, spacing, SummaryCard, Text } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectStockLevel } from '../../../shared/redux/items/itemSelectors';
import { formatStock } from '../../../shared/redux/stock/formatStock';
import { PurchaseSheet } from './PurchaseSheet';
import { StockCountSheet } from './StockCountSheet';

/** An item's stock and cost, with the two actions that change them. `link` is shown beside the title. */
export function StockSummary({ item, link }: { item: Item; link?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { stockThousandths, costVnd } = useAppSelector(state => selectStockLevel(state, item.id), shallowEqual);
  const [openSheet, setOpenSheet] = useState<'purchase' | 'count' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <SummaryCard>
      <Row>
        <Text weight="bold" color="gold" fill>
          {t('products.stock')}
        </Text>
        {link}
      </Row>
      <Text variant="amount" color="onPrimary">
        {formatStock(stockThousandths, item.unit)}
      </Text>
      <Text variant="label" weight="medium" color="onPrimaryMuted">
        {costVnd === null ? t('stock.costUnknown') : t('stock.cost', { cost: formatVnd(costVnd), unit: item.unit })}
      </Text>
      {stockThousandths < 0 && <Text color="onPrimaryMuted">{t('products.negativeStockHint')}</Text>}
      <Row gap="sm" align="stretch" stackOnLargeText style={styles.actions}>
        <Button
          label={t('products.countStock')}
          variant="onNavy"
          size="medium"
          fill
          onPress={() => setOpenSheet('count')}
        />
        <Button
          label={t('stock.purchase.open')}
          variant="gold"
          size="medium"
          fill
          onPress={() => setOpenSheet('purchase')}
        />
      </Row>
      {openSheet === 'purchase' && <PurchaseSheet item={item} onClose={closeSheet} />}
      {openSheet === 'count' && <StockCountSheet item={item} onClose={closeSheet} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
