import { formatVnd, sumPeriodRevenue, type TaxContext, type TaxPeriod } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTaxPeriod } from '../../../shared/redux/tax/describeTaxDeadline';
import { OptionSheet } from '../../elements/OptionSheet';

interface TaxPeriodSheetProps {
  context: TaxContext;
  periods: TaxPeriod[];
  value: TaxPeriod;
  onSelect: (period: TaxPeriod) => void;
  onClose: () => void;
}

/** Closes itself after a selection. */
export function TaxPeriodSheet({ context, periods, value, onSelect, onClose }: TaxPeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('tax.choosePeriod')}
      options={periods.map(period => ({
        value: period,
        label: formatTaxPeriod(t, period),
        description: formatVnd(sumPeriodRevenue(context.totalsByQuarter, period).revenueVnd),
      }))}
      value={value}
      onSelect={period => {
        onSelect(period);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
