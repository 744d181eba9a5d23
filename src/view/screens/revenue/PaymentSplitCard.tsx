import { formatVnd, sumRefunds, type Totals } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, chartGradients, DetailRow, gradients, Row, Text } from '../../../design-system';
import { AmountBar } from './AmountBar';

export function PaymentSplitCard({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { saleCount, salesVnd, cashVnd, transferVnd, creditVnd } = totals;
  const refundsVnd = sumRefunds(totals);
  const maxVnd = salesVnd + refundsVnd;
  return (
    <Card>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="subtitle" role="heading">
          {t('revenue.paymentSplit')}
        </Text>
        <Text variant="small" color="textTertiary">
          {t('sales.count', { count: saleCount })}
        </Text>
      </Row>
      <AmountBar label={t('revenue.cash')} valueVnd={cashVnd} maxVnd={maxVnd} stops={chartGradients.green} />
      <AmountBar label={t('revenue.transfer')} valueVnd={transferVnd} maxVnd={maxVnd} stops={chartGradients.blue} />
      {creditVnd !== 0 && (
        <AmountBar label={t('revenue.credit')} valueVnd={creditVnd} maxVnd={maxVnd} stops={gradients.gold} />
      )}
      {refundsVnd > 0 && <DetailRow label={t('revenue.refunds')} value={formatVnd(-refundsVnd)} />}
    </Card>
  );
}
