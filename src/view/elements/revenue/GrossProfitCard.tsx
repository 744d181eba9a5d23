import { calculateGrossProfit, formatVnd, type Totals } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Divider, Notice, Row, Text } from '../../../design-system';

export function GrossProfitCard({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { profitVnd, uncostedSalesVnd } = calculateGrossProfit(totals);
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="subtitle" role="heading">
          {t('revenue.grossProfit')}
        </Text>
        {profitVnd === null ? (
          <Text variant="subtitle" color="textSecondary">
            {t('revenue.unknownProfit')}
          </Text>
        ) : (
          <Amount
            variant="heading"
            color={profitVnd < 0 ? 'danger' : 'success'}
            valueVnd={profitVnd}
            aria-label={`${t('revenue.grossProfit')}: ${formatVnd(profitVnd)}`}
          />
        )}
      </Row>
      {profitVnd !== null && (
        <>
          <Divider />
          <DetailRow label={t('revenue.costedSales')} value={formatVnd(totals.costedSalesVnd)} />
          <DetailRow label={t('revenue.costOfGoods')} value={formatVnd(-totals.costOfGoodsVnd)} />
        </>
      )}
      {uncostedSalesVnd !== 0 && (
        <Notice tone="info" message={t('revenue.uncostedSales', { amount: formatVnd(uncostedSalesVnd) })} />
      )}
    </Card>
  );
}
