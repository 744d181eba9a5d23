import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, occasionPictures, Thumbnail } from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import { getEntryTitle } from './getEntryTitle';
import type { CalendarEntry } from './useCalendarEntries';

interface EntryRowProps {
  entry: CalendarEntry;
  subtitle: string;
  trailing?: ReactNode;
}

export function EntryRow({ entry, ...props }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = { ...props, title: getEntryTitle(t, useLanguage(), entry) };

  switch (entry.kind) {
    case 'holiday':
      return (
        <ListRow
          {...rowProps}
          leading={<Thumbnail name={rowProps.title} source={occasionPictures[entry.holiday.picture]} size={44} />}
        />
      );
    case 'tax':
      return (
        <ListRow
          {...rowProps}
          leading={<IconBadge icon={Landmark} tone="success" />}
          onPress={() => navigation.navigate('Tabs', { screen: 'TaxHelp' })}
        />
      );
    case 'event':
      return (
        <ListRow
          {...rowProps}
          leading={<IconBadge icon={entry.event.repeatLunarYearly ? Repeat : CalendarClock} tone="info" />}
          onPress={() => navigation.navigate('EventForm', { eventId: entry.event.id, date: entry.date })}
        />
      );
  }
}
