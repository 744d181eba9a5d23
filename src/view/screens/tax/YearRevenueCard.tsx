import { formatVnd, getYear, sumPeriodRevenue, type TaxContext } from '@tiemloc/domain';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Row, SummaryCard, Text } from '../../../design-system';

export function YearRevenueCard({
  context,
  badge,
  children,
}: PropsWithChildren<{ context: TaxContext; badge?: ReactNode }>): ReactElement {
  const { t } = useTranslation();
  const { revenueVnd } = sumPeriodRevenue(context.totalsByQuarter, String(getYear(context.today)));
  return (
    <SummaryCard>
      <Row justify="space-between" gap="xs" wrap>
        <Text weight="bold" color="gold">
          {t('tax.yearToDate')}
        </Text>
        {badge}
      </Row>
      <Amount
        variant="display"
        color="onPrimary"
        valueVnd={revenueVnd}
        aria-label={`${t('tax.yearToDate')}: ${formatVnd(revenueVnd)}`}
      />
      {children}
    </SummaryCard>
  );
}
