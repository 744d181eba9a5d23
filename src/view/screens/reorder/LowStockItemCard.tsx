import { calculateStockDays } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Divider, Row, spacing, StatusPill, Text, type Tone } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  createReorderLine,
  selectCartLinesByItem,
  type LowStockItem,
} from '../../../shared/redux/reorder/reorderSelectors';
import { formatStock } from '../../../shared/redux/stock/formatStock';
import { ItemThumbnail } from '../../elements/ItemThumbnail';
import { ReorderLineRow } from './ReorderLineRow';

const URGENT_STOCK_DAYS = 3;

function describeUrgency(t: TFunction, lowStockItem: LowStockItem): { label: string; tone: Tone } {
  const stockDays = calculateStockDays(lowStockItem);
  if (stockDays === 0) {
    return { label: t('reorder.soldOut'), tone: 'danger' };
  }
  return {
    label: stockDays < 1 ? t('reorder.runsOutToday') : t('reorder.stockDays', { count: Math.floor(stockDays) }),
    tone: stockDays < URGENT_STOCK_DAYS ? 'danger' : 'warning',
  };
}

interface LowStockItemCardProps {
  lowStockItem: LowStockItem;
  onRecordPurchase: (item: Item) => void;
}

export function LowStockItemCard({ lowStockItem, onRecordPurchase }: LowStockItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { item, stockThousandths, orderedThousandths } = lowStockItem;
  const cartLine = useAppSelector(state => selectCartLinesByItem(state).get(item.id));
  const line = cartLine ?? createReorderLine(lowStockItem);

  return (
    <Card style={styles.card}>
      <Row accessible>
        <ItemThumbnail itemId={item.id} name={item.name} size={56} />
        <Column fill gap="xs">
          <Text variant="label">{item.name}</Text>
          <Row gap="sm" wrap>
            <StatusPill {...describeUrgency(t, lowStockItem)} />
            {stockThousandths > 0 && (
              <Text color="textSecondary">
                {t('reorder.stock', { stock: formatStock(stockThousandths, item.unit) })}
              </Text>
            )}
          </Row>
          {orderedThousandths > 0 && (
            <Text color="textSecondary">
              {t('reorder.ordered', { stock: formatStock(orderedThousandths, item.unit) })}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      {line ? (
        <ReorderLineRow line={line} isInCart={cartLine !== undefined} />
      ) : (
        <Row stackOnLargeText>
          <Text color="textSecondary" fill>
            {t('reorder.noOffer')}
          </Text>
          <Button
            label={t('stock.purchase.open')}
            variant="tonal"
            size="medium"
            onPress={() => onRecordPurchase(item)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
