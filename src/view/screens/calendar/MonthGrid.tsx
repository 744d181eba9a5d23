import { addDays, addMonths, getIntervalStart, listDates, type BusinessDate } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../../design-system';
import { weekdays } from '../../../shared/i18n/formatWeekday';
import { DayCell } from './DayCell';
import { useCalendarEntries } from './useCalendarEntries';

interface MonthGridProps {
  monthStart: BusinessDate;
  selectedDate: BusinessDate;
  today: BusinessDate;
  onSelect: (date: BusinessDate) => void;
}

/** Whole weeks from Monday, including the adjacent months' days. */
export function MonthGrid({ monthStart, selectedDate, today, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const monthEnd = addDays(addMonths(monthStart, 1), -1);
  const firstDate = getIntervalStart(monthStart, 'week');
  const lastDate = addDays(getIntervalStart(monthEnd, 'week'), 6);
  const entries = useCalendarEntries(firstDate, lastDate);
  const dates = listDates(firstDate, lastDate);
  const weeks = Array.from({ length: dates.length / 7 }, (_, index) => dates.slice(index * 7, index * 7 + 7));

  return (
    <View role="radiogroup">
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdays.map(weekday => (
          <Text
            key={weekday}
            variant="small"
            weight="bold"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            fill
          >
            {t(`common.shortWeekdays.${weekday}`)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <DayCell
              key={dayIndex}
              date={date}
              entries={entries.filter(entry => entry.date === date)}
              isInMonth={date >= monthStart && date <= monthEnd}
              isSelected={date === selectedDate}
              isToday={date === today}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, weekdays: { paddingBottom: spacing.xs } });
