import { calculateTaxSummary, findYearRules, getYear, type TaxContext, type TaxPeriod } from '@tiemloc/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Row, sizes, spacing, Text, Touchable } from '../../../design-system';
import { formatTaxPeriod } from '../../../shared/redux/tax/describeTaxDeadline';
import { BookSheet } from './BookSheet';
import { CalculationSheet } from './CalculationSheet';
import { PeriodFigures } from './PeriodFigures';
import { TaxPeriodSheet } from './TaxPeriodSheet';
import { getDefaultQuarter, listRecentQuarters, listRecentYears } from './taxPeriods';

export function PeriodCard({ context }: { context: TaxContext }): ReactElement {
  const { t } = useTranslation();
  const [chosenPeriod, setChosenPeriod] = useState<TaxPeriod>();
  const [openSheet, setOpenSheet] = useState<'period' | 'calculation' | 'book'>();
  const period = chosenPeriod ?? getDefaultQuarter(context);
  const summary = calculateTaxSummary(context, period);
  const { estimate } = summary;
  const yearRules = findYearRules(context.rules, getYear(period));
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="subtitle" role="heading">
          {formatTaxPeriod(t, period)}
        </Text>
        <Touchable onPress={() => setOpenSheet('period')} style={styles.periodButton}>
          <Text weight="bold" color="link">
            {t('tax.changePeriod')}
          </Text>
          <Icon icon={ChevronDown} size={18} color="link" />
        </Touchable>
      </Row>
      <PeriodFigures summary={summary} taxRegime={context.shop.taxRegime} />
      {estimate && (
        <Row gap="sm" align="stretch" stackOnLargeText>
          <Button
            label={t('tax.calculation')}
            icon={Calculator}
            variant="outlined"
            size="medium"
            fill
            onPress={() => setOpenSheet('calculation')}
          />
          <Button
            label={t('tax.exportBook')}
            icon={Download}
            variant="tonal"
            size="medium"
            fill
            onPress={() => setOpenSheet('book')}
          />
        </Row>
      )}
      {openSheet === 'period' && (
        <TaxPeriodSheet
          context={context}
          periods={[...listRecentQuarters(context.today), ...listRecentYears(context.today)]}
          value={period}
          onSelect={setChosenPeriod}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'calculation' && estimate && yearRules && (
        <CalculationSheet
          summary={summary}
          estimate={estimate}
          yearRules={yearRules}
          activityGroup={context.shop.activityGroup}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'book' && estimate && <BookSheet period={period} estimate={estimate} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  periodButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    minHeight: sizes.touchTarget,
  },
});
