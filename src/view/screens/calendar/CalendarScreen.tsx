import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { convertSolarToLunar, getYearCanChi, type BusinessDate } from '@tiemloc/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../design-system';
import type { TabParamList } from '../../../navigation/routes';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ReminderPermissionNotice } from '../../elements/ReminderPermissionNotice';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { AuspiciousHoursCard } from './AuspiciousHoursCard';
import { DayEntries, NoEventsCard, UpcomingEntries } from './EntryLists';
import { MonthCard } from './MonthCard';
import { SelectedDayCard } from './SelectedDayCard';

export function CalendarScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  // The selection is a route parameter, so that a tapped reminder can set it.
  const selectedDate = route.params?.date ?? today;
  const selectDate = (date: BusinessDate): void => tabNavigation.setParams({ date });
  const addEvent = (): void => navigation.navigate('EventForm', { date: selectedDate });

  return (
    <Screen>
      <ScreenHeader
        title={t('calendar.title')}
        subtitle={t('calendar.year', { name: getYearCanChi(convertSolarToLunar(selectedDate).year) })}
        actions={<IconButton icon={Plus} variant="tonal" label={t('calendar.addEvent')} onPress={addEvent} />}
      />
      <ScreenContent>
        <MonthCard selectedDate={selectedDate} today={today} onSelect={selectDate} />
        <SelectedDayCard date={selectedDate} today={today} />
        <DayEntries date={selectedDate} />
        <AuspiciousHoursCard date={selectedDate} />
        <UpcomingEntries today={today} />
        <NoEventsCard onAdd={addEvent} />
        <ReminderPermissionNotice />
      </ScreenContent>
    </Screen>
  );
}
