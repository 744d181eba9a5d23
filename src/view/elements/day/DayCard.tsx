import { addDays, formatDate, formatDayAndMonth, getYear, type BusinessDate } from '@tiemloc/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Icon, IconButton, Row, sizes, SummaryCard, Text, Touchable } from '../../../design-system';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { DaySheet } from './DaySheet';
import { RevenueParts } from './RevenueParts';

interface DayCardProps {
  date: BusinessDate;
  today: BusinessDate;
  /** Replaces the split by payment method. */
  caption?: string;
  onChange: (date: BusinessDate) => void;
}

export function DayCard({ date, today, caption, onChange }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const totals = useAppSelector(state => selectDailyTotals(state, date));
  const [isChoosing, setIsChoosing] = useState(false);
  const dayName = date === today ? t('common.today') : formatWeekday(t, date);
  const isCurrentYear = getYear(date) === getYear(today);

  function selectDate(nextDate: BusinessDate): void {
    setIsChoosing(false);
    onChange(nextDate);
  }

  return (
    <SummaryCard>
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          label={t('sales.previousDay')}
          variant="onNavy"
          onPress={() => onChange(addDays(date, -1))}
        />
        <Touchable accessibilityHint={t('sales.chooseDay')} onPress={() => setIsChoosing(true)} style={styles.summary}>
          <Row gap="xs">
            <Text weight="bold" color="gold" align="center" maxFontSizeMultiplier={1.4} style={styles.date}>
              {`${dayName}, ${isCurrentYear ? formatDayAndMonth(date) : formatDate(date)}`}
            </Text>
            <Icon icon={ChevronDown} size={16} color="gold" />
          </Row>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t('sales.nextDay')}
          variant="onNavy"
          isDisabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
      <Amount variant="amount" color="onPrimary" align="center" valueVnd={totals.salesVnd} />
      {caption ? (
        <Text variant="small" color="onPrimaryMuted" align="center">
          {caption}
        </Text>
      ) : (
        <RevenueParts totals={totals} />
      )}
      {isChoosing && <DaySheet date={date} today={today} onSelect={selectDate} onClose={() => setIsChoosing(false)} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },

  summary: { alignItems: 'center', flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
