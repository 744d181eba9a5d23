import { useNavigation } from '@react-navigation/native';
import { convertSolarToLunar, formatDayAndMonth, isFortuneDate } from '@tiemloc/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  fortuneColors,
  Gradient,
  gradients,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import { listHolidays } from '../../../shared/content/holidayCatalog';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { FortuneButton } from '../../elements/FortuneButton';
import { LunarCard } from '../../elements/LunarCard';

/** Today's lunar date on Home, with the fortune button on days 1 and 15. */
export function LunarDayCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const lunarDate = convertSolarToLunar(today);
  const canDraw = isFortuneDate(today);
  const holidayName = canDraw ? undefined : listHolidays(today)[0]?.name[language];
  const solarDate = `${formatWeekday(t, today)}, ${formatDayAndMonth(today)}`;

  return (
    <LunarCard>
      <Row gap="sm" wrap>
        <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })} style={styles.link}>
          <View aria-hidden style={styles.badge}>
            <Gradient stops={gradients.red} />
            <Text variant="heading" allowFontScaling={false} style={styles.day}>
              {lunarDate.day}
            </Text>
            <Text variant="caption" weight="bold" color="onPrimary" allowFontScaling={false}>
              {t('calendar.lunar.shortMonthNames').split(', ')[lunarDate.month - 1]}
            </Text>
          </View>
          <Column fill>
            <Text variant="label" weight="bold">
              {formatLunarDate(t, lunarDate)}
            </Text>
            <Text color="textSecondary">{holidayName ? `${solarDate} · ${holidayName}` : solarDate}</Text>
          </Column>
          {!canDraw && <Icon icon={ChevronRight} size={20} color="textTertiary" />}
        </Touchable>
        {canDraw && (
          <View style={styles.action}>
            <FortuneButton />
          </View>
        )}
      </Row>
    </LunarCard>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexBasis: 180, flexDirection: 'row', flexGrow: 100, gap: spacing.md },
  // It spans the card when a narrow screen wraps it onto its own line.
  action: { flexGrow: 1 },
  badge: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: 54,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 54,
  },
  day: { color: fortuneColors.goldLight, lineHeight: 24 },
});
