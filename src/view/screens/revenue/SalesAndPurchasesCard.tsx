import { formatVnd, type Totals } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, chartGradients, Divider, Row, Text } from '../../../design-system';
import { AmountBar } from './AmountBar';

export function SalesAndPurchasesCard({ totals: { salesVnd, purchasesVnd } }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const maxVnd = Math.max(salesVnd, purchasesVnd);
  const differenceVnd = salesVnd - purchasesVnd;
  return (
    <Card>
      <Text variant="subtitle" role="heading">
        {t('revenue.salesAndPurchases')}
      </Text>
      <AmountBar label={t('revenue.sales')} valueVnd={salesVnd} maxVnd={maxVnd} stops={chartGradients.blue} />
      <AmountBar label={t('revenue.purchases')} valueVnd={purchasesVnd} maxVnd={maxVnd} stops={chartGradients.slate} />
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="label" weight="bold">
          {t('revenue.difference')}
        </Text>
        <Text
          variant="heading"
          color={differenceVnd < 0 ? 'warning' : 'success'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {(differenceVnd > 0 ? '+' : '') + formatVnd(differenceVnd)}
        </Text>
      </Row>
    </Card>
  );
}
