import { convertSolarToLunar, formatDayAndMonth, type BusinessDate } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  occasionPictures,
  RowGroup,
  SegmentedControl,
  StateMessage,
  Text,
} from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import { listSuggestedPrayers, prayerGroups, prayers, type Prayer } from '../../../shared/content/prayerCatalog';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectBookmarkedPrayerIds } from '../../../shared/redux/prayers/prayerBookmarks';
import { LunarCard } from '../../elements/LunarCard';
import { Screen } from '../../elements/Screen';
import { ScreenContent, ScreenToolbar } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PrayerRow } from './PrayerRow';

export function PrayersScreen({ route }: RootScreenProps<'Prayers'>): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const bookmarkedIds = useAppSelector(selectBookmarkedPrayerIds);
  const [filter, setFilter] = useState<'all' | 'bookmarked'>('all');
  const date = route.params?.date ?? today;
  const listedPrayers = filter === 'all' ? prayers : prayers.filter(prayer => bookmarkedIds.includes(prayer.id));

  return (
    <Screen>
      <ScreenHeader title={t('prayers.title')} subtitle={formatLunarDate(t, convertSolarToLunar(date))} />
      <ScreenToolbar>
        <SegmentedControl
          label={t('prayers.title')}
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'bookmarked', label: t('prayers.bookmarked') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </ScreenToolbar>
      {listedPrayers.length === 0 ? (
        <StateMessage
          illustration={occasionPictures.prayerScroll}
          title={t('prayers.emptyTitle')}
          message={t('prayers.emptyMessage')}
        >
          <Button label={t('prayers.showAll')} variant="tonal" onPress={() => setFilter('all')} />
        </StateMessage>
      ) : (
        <ScreenContent>
          {filter === 'all' && <SuggestionCard date={date} isToday={date === today} />}
          {prayerGroups.map(group => (
            <PrayerGroup
              key={group}
              title={t(`prayers.groups.${group}`)}
              groupPrayers={listedPrayers.filter(prayer => prayer.group === group)}
            />
          ))}
        </ScreenContent>
      )}
    </Screen>
  );
}

function SuggestionCard({ date, isToday }: { date: BusinessDate; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <LunarCard>
      <Column>
        <Text role="heading" weight="bold" color="warning">
          {isToday ? t('prayers.suggestedToday') : t('prayers.suggestedForDate', { date: formatDayAndMonth(date) })}
        </Text>
        {listSuggestedPrayers(date).map(prayer => (
          <PrayerRow key={prayer.id} prayer={prayer} />
        ))}
      </Column>
    </LunarCard>
  );
}

function PrayerGroup({ title, groupPrayers }: { title: string; groupPrayers: Prayer[] }): ReactElement | null {
  return groupPrayers.length === 0 ? null : (
    <RowGroup title={title}>
      {groupPrayers.map(prayer => (
        <PrayerRow key={prayer.id} prayer={prayer} hasBookmarkButton />
      ))}
    </RowGroup>
  );
}
