import type { Totals } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, chartGradients, gradients, Row, Text } from '../../../design-system';
import { AmountBar } from './AmountBar';

export function PaymentSplitCard({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { saleCount, salesVnd, cashVnd, transferVnd, creditVnd } = totals;
  return (
    <Card>
      <Row>
        <Text variant="subtitle" role="heading" fill>
          {t('revenue.paymentSplit')}
        </Text>
        <Text variant="small" color="textTertiary">
          {t('sales.count', { count: saleCount })}
        </Text>
      </Row>
      <AmountBar label={t('revenue.cash')} valueVnd={cashVnd} maxVnd={salesVnd} stops={chartGradients.green} />
      <AmountBar label={t('revenue.transfer')} valueVnd={transferVnd} maxVnd={salesVnd} stops={chartGradients.blue} />
      {creditVnd !== 0 && (
        <AmountBar label={t('revenue.credit')} valueVnd={creditVnd} maxVnd={salesVnd} stops={gradients.gold} />
      )}
    </Card>
  );
}
