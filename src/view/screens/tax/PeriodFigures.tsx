import { formatVnd, type TaxRegime, type TaxSummary } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../design-system';
import { FigureRow } from './FigureRow';

/** A household sees collected VAT only in a sentence that says it is not owed. */
export function PeriodFigures({ summary, taxRegime }: { summary: TaxSummary; taxRegime: TaxRegime }): ReactElement {
  const { t } = useTranslation();
  const { outsideVnd, revenueVnd, collectedVatVnd, estimate } = summary;
  return (
    <Column gap="xs">
      <FigureRow label={t('tax.revenue')} valueVnd={revenueVnd} />
      {outsideVnd > 0 && (
        <Text variant="small" color="textTertiary">
          {t('tax.revenueSplit', { outside: formatVnd(outsideVnd) })}
        </Text>
      )}
      {estimate && (
        <FigureRow
          label={t(estimate.pit ? 'tax.taxDue' : 'tax.vatDue')}
          valueVnd={estimate.totalVnd}
          color={estimate.totalVnd > 0 ? 'warning' : 'success'}
        />
      )}
      {taxRegime === 'company' && <FigureRow label={t('tax.collectedVat')} valueVnd={collectedVatVnd} />}
      <Text variant="small" color="textTertiary">
        {t(`tax.collectedVatNotes.${taxRegime}`, { amount: formatVnd(collectedVatVnd) })}
      </Text>
    </Column>
  );
}
