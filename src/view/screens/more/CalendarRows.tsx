import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../design-system';

export function CalendarRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('calendar.moreGroup')}>
      <ListRow
        leading={<IconBadge icon={CalendarDays} tone="info" />}
        title={t('calendar.title')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
      />
      <ListRow
        leading={<IconBadge icon={Sparkles} tone="danger" />}
        title={t('fortune.menuTitle')}
        onPress={() => navigation.navigate('Fortune')}
      />
      <ListRow
        leading={<IconBadge icon={BookOpen} tone="warning" />}
        title={t('prayers.title')}
        onPress={() => navigation.navigate('Prayers')}
      />
    </RowGroup>
  );
}
