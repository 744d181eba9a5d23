import { useIsFocused } from '@react-navigation/native';
import {
  convertFromThousandths,
  formatQuantity,
  getOldestDeviceSaleDate,
  type BusinessDate,
  type ItemSales,
  type RevenuePeriod,
} from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, Notice, Row, SkeletonList, Text } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { useRankBestSellersQuery } from '../../../shared/redux/revenue/bestSellersApi';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

interface BestSellersProps {
  period: RevenuePeriod;
  today: BusinessDate;
  salesVnd: number;
}

export function BestSellersCard(props: BestSellersProps): ReactElement {
  const { t } = useTranslation();
  const isOnDevice = props.period.from >= getOldestDeviceSaleDate(props.today);
  return (
    <Card>
      <Text variant="subtitle" role="heading">
        {t('revenue.bestSellers')}
      </Text>
      {isOnDevice ? <BestSellerList {...props} /> : <Text color="textSecondary">{t('revenue.bestSellersTooOld')}</Text>}
    </Card>
  );
}

function BestSellerList({ period: { from, to }, salesVnd }: BestSellersProps): ReactElement {
  const { t } = useTranslation();
  // The screen stays mounted behind Sell, where a ranking after each sale would slow the counter.
  const isFocused = useIsFocused();
  const hasAllSales = useAppSelector(selectHasCompletedFirstSync);
  const query = useRankBestSellersQuery({ from, to, salesVnd }, { skip: !isFocused || !hasAllSales });

  if (query.isError) {
    return <Notice tone="danger" message={t('revenue.bestSellersFailed')} onPress={() => void query.refetch()} />;
  }
  if (!query.currentData) {
    return isFocused ? <SkeletonList count={3} /> : <></>;
  }
  return (
    <>
      {query.currentData.map(itemSales => (
        <BestSellerRow key={itemSales.itemId ?? itemSales.name} {...itemSales} />
      ))}
    </>
  );
}

function BestSellerRow({ itemId, name, qtyThousandths, revenueVnd }: ItemSales): ReactElement {
  const { t } = useTranslation();
  const unit = useAppSelector(state => selectItem(state, itemId ?? '')?.unit ?? '');
  const qty = formatQuantity(convertFromThousandths(qtyThousandths));
  return (
    <Row accessible>
      <ItemThumbnail itemId={itemId} name={name} size={48} />
      <Column fill>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Row justify="space-between" gap="xs" wrap>
          <Text color="textSecondary">{t('revenue.soldQty', { qty, unit }).trim()}</Text>
          <Amount color="link" valueVnd={revenueVnd} />
        </Row>
      </Column>
    </Row>
  );
}
