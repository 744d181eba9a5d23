import { addMonths, getIntervalStart, getYear, isInCalendarRange, type BusinessDate } from '@tiemloc/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, Icon, IconButton, Row, sizes, spacing, Text, Touchable } from '../../../design-system';
import { EntryDot } from './EntryDot';
import { MonthGrid } from './MonthGrid';
import { MonthSheet } from './MonthSheet';

interface MonthCardProps {
  selectedDate: BusinessDate;
  today: BusinessDate;
  onSelect: (date: BusinessDate) => void;
}

const entryKinds = ['holiday', 'event', 'tax'] as const;
/** Below this width the card's margin and padding shrink, to keep each day as wide as a touch target. */
const MIN_PADDED_WINDOW_WIDTH = 386;

export function MonthCard({ selectedDate, today, onSelect }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WINDOW_WIDTH;
  const monthStart = getIntervalStart(selectedDate, 'month');
  const todayMonthStart = getIntervalStart(today, 'month');
  const previousMonthStart = addMonths(monthStart, -1);
  const nextMonthStart = addMonths(monthStart, 1);
  const monthName = t('calendar.monthNames').split(', ')[Number(monthStart.slice(5, 7)) - 1];
  const title = t('calendar.monthTitle', { month: monthName, year: getYear(monthStart) });

  function selectMonth(firstDate: BusinessDate): void {
    setIsSheetOpen(false);
    onSelect(firstDate === todayMonthStart ? today : firstDate);
  }

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('common.previousMonth')}
          isDisabled={!isInCalendarRange(previousMonthStart)}
          onPress={() => selectMonth(previousMonthStart)}
        />
        <Touchable
          aria-label={`${t('calendar.chooseMonth')}: ${title}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.title}
        >
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('common.nextMonth')}
          isDisabled={!isInCalendarRange(nextMonthStart)}
          onPress={() => selectMonth(nextMonthStart)}
        />
      </Row>
      <MonthGrid monthStart={monthStart} selectedDate={selectedDate} today={today} onSelect={onSelect} />
      <Row justify="center" wrap style={styles.legend}>
        {entryKinds.map(kind => (
          <Row key={kind} gap="xs">
            <EntryDot kind={kind} />
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {t(`calendar.legend.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
      {monthStart !== todayMonthStart && (
        <Button label={t('calendar.backToToday')} variant="tonal" size="medium" onPress={() => onSelect(today)} />
      )}
      {isSheetOpen && (
        <MonthSheet monthStart={monthStart} onSelect={selectMonth} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingTop: spacing.xs },
  wideCard: { marginHorizontal: -spacing.sm, paddingHorizontal: 3 },
  title: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  legend: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, rowGap: 0 },
});
