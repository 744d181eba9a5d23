import {
  formatBasisPoints,
  formatVnd,
  type ActivityGroup,
  type TaxEstimate,
  type TaxSummary,
  type TaxYearRules,
} from '@tiemloc/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Divider, Notice, Row, Sheet, Text } from '../../../design-system';
import { formatTaxPeriod } from '../../../shared/redux/tax/describeTaxDeadline';
import { FigureRow } from './FigureRow';

interface CalculationProps {
  estimate: TaxEstimate;
  yearRules: TaxYearRules;
  activityGroup: ActivityGroup;
}

export function CalculationSheet({
  summary,
  onClose,
  ...props
}: CalculationProps & { summary: TaxSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { estimate, yearRules, activityGroup } = props;
  const { vatBasisPoints, pitBasisPoints } = yearRules.rates[activityGroup];
  const threshold = formatVnd(yearRules.exemptThresholdVnd);
  return (
    <Sheet title={t('tax.calculationTitle')} onClose={onClose}>
      <FigureRow
        label={t('tax.revenue')}
        detail={`${formatTaxPeriod(t, summary.period)} · ${t(`tax.activityGroups.${activityGroup}`)}`}
        valueVnd={summary.revenueVnd}
      />
      <Divider />
      {estimate.isExempt ? (
        <>
          <Notice tone="success" icon={ShieldCheck} message={t('tax.exemptExplanation', { threshold })} />
          <Text color="textSecondary">
            {t('tax.ratesAboveThreshold', {
              vatRate: formatBasisPoints(vatBasisPoints),
              pitRate: formatBasisPoints(pitBasisPoints),
            })}
          </Text>
        </>
      ) : (
        <TaxSteps {...props} />
      )}
      {estimate.possibleVatVnd > 0 && (
        <Notice tone="warning" message={t('tax.possibleVat', { amount: formatVnd(estimate.possibleVatVnd) })} />
      )}
      <Text variant="small" color="textTertiary">
        {t('tax.legalBasis', { references: yearRules.legalReferences.join('; ') })}
      </Text>
    </Sheet>
  );
}

function TaxSteps({ estimate, yearRules, activityGroup }: CalculationProps): ReactElement {
  const { t } = useTranslation();
  const { vatBasisPoints, pitBasisPoints } = yearRules.rates[activityGroup];
  const { vatBaseVnd, vatVnd, pit, totalVnd } = estimate;
  return (
    <>
      <FigureRow
        label={t('tax.vat')}
        detail={`${formatBasisPoints(vatBasisPoints)} × ${formatVnd(vatBaseVnd)}`}
        valueVnd={vatVnd}
      />
      {pit && (
        <FigureRow
          label={t('tax.pit')}
          detail={t('tax.pitFormula', {
            rate: formatBasisPoints(pitBasisPoints),
            base: formatVnd(pit.baseVnd),
            threshold: formatVnd(yearRules.exemptThresholdVnd),
          })}
          valueVnd={pit.beforeReductionVnd}
        />
      )}
      {pit && pit.reductionVnd > 0 && (
        <FigureRow
          label={t('tax.pitReduction', { percent: yearRules.pitReduction?.percent })}
          valueVnd={-pit.reductionVnd}
          color="success"
        />
      )}
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="subtitle">{t(pit ? 'tax.taxDue' : 'tax.vatDue')}</Text>
        <Amount variant="heading" valueVnd={totalVnd} />
      </Row>
      {!pit && (
        <Notice
          tone="warning"
          message={t('tax.profitMethod', {
            ceiling: formatVnd(yearRules.revenueMethodCeilingVnd),
            percent: yearRules.profitPitPercent,
          })}
        />
      )}
    </>
  );
}
