import { formatQuantity } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, SummaryCard, Text } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectStock } from '../../../shared/redux/items/itemSelectors';
import { StockCountSheet } from './StockCountSheet';

export function StockCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const stock = useAppSelector(state => selectStock(state, item.id));
  const [isCounting, setIsCounting] = useState(false);
  return (
    <SummaryCard>
      <Row>
        <Column fill>
          <Text weight="bold" color="gold">
            {t('products.stock')}
          </Text>
          <Text variant="amount" color="onPrimary">
            {`${formatQuantity(stock)} ${item.unit}`}
          </Text>
        </Column>
        <Button label={t('products.countStock')} variant="gold" size="medium" onPress={() => setIsCounting(true)} />
      </Row>
      {stock < 0 && <Text color="onPrimaryMuted">{t('products.negativeStockHint')}</Text>}
      {isCounting && <StockCountSheet item={item} stock={stock} onClose={() => setIsCounting(false)} />}
    </SummaryCard>
  );
}
