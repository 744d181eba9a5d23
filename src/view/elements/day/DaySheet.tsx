import { addDays, addMonths, formatDayAndMonth, getYear, listDates, type BusinessDate } from '@tiemloc/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, IconButton, ListRow, Row, RowGroup, Sheet, Text } from '../../../design-system';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';

interface DaySheetProps {
  date: BusinessDate;
  today: BusinessDate;
  onSelect: (date: BusinessDate) => void;
  onClose: () => void;
}

/** Lists a month's days with their revenue, newest first. */
export function DaySheet({ date, today, onSelect, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(addMonths(date, 0));
  const nextMonthStart = addMonths(monthStart, 1);
  const dates = listDates(monthStart, addDays(nextMonthStart, -1))
    .filter(day => day <= today)
    .reverse();

  const monthControls = (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        onPress={() => setMonthStart(addMonths(monthStart, -1))}
      />
      <Text variant="subtitle" align="center" fill>
        {t('revenue.monthName', { month: Number(monthStart.slice(5, 7)), year: getYear(monthStart) })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextMonth')}
        isDisabled={nextMonthStart > today}
        onPress={() => setMonthStart(nextMonthStart)}
      />
    </Row>
  );
  return (
    <Sheet title={t('sales.chooseDay')} onClose={onClose} footer={monthControls}>
      <RowGroup>
        {dates.map(day => (
          <DayRow key={day} date={day} onPress={() => onSelect(day)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function DayRow({ date, onPress }: { date: BusinessDate; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { salesVnd, saleCount } = useAppSelector(state => selectDailyTotals(state, date));
  return (
    <ListRow
      title={`${formatWeekday(t, date)}, ${formatDayAndMonth(date)}`}
      subtitle={t('sales.count', { count: saleCount })}
      trailing={<Amount color="link" valueVnd={salesVnd} />}
      onPress={onPress}
    />
  );
}
