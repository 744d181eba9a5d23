import { useNavigation } from '@react-navigation/native';
import {
  convertSolarToLunar,
  formatDayAndMonth,
  getDayCanChi,
  isFortuneDate,
  type BusinessDate,
} from '@tiemloc/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Column, Gradient, gradients, occasionPictures, radius, Row, Text } from '../../../design-system';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';
import { FortuneButton } from '../../elements/FortuneButton';
import { LunarCard } from '../../elements/LunarCard';

export function SelectedDayCard({ date, today }: { date: BusinessDate; today: BusinessDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lunarDate = convertSolarToLunar(date);
  const isNearFullMoon = Math.abs(lunarDate.day - 15) <= 3;

  return (
    <LunarCard>
      <Row>
        <View aria-hidden style={styles.badge}>
          <Gradient stops={gradients.summary} />
          <Image
            source={isNearFullMoon ? occasionPictures.fullMoon : occasionPictures.crescentMoon}
            style={styles.moon}
          />
        </View>
        <Column fill>
          <Text variant="title" role="heading">
            {formatLunarDate(t, lunarDate)}
          </Text>
          <Text color="textSecondary">
            {`${formatWeekday(t, date)}, ${formatDayAndMonth(date)} · ${t('calendar.day', { name: getDayCanChi(date) })}`}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" align="stretch" stackOnLargeText>
        <Button
          label={t('prayers.title')}
          icon={BookOpen}
          variant="outlined"
          size="medium"
          fill
          onPress={() => navigation.navigate('Prayers', { date })}
        />
        {date === today && isFortuneDate(today) && <FortuneButton fill />}
      </Row>
    </LunarCard>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: 56,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
  },
  moon: { height: 40, width: 40 },
});
