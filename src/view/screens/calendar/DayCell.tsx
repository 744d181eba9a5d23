import { convertSolarToLunar, formatDate, isInCalendarRange, type BusinessDate, type LunarDate } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createThemedStyles, radius, sizes, Text, type ColorName } from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { EntryDot } from './EntryDot';
import { getEntryTitle } from './getEntryTitle';
import type { CalendarEntry } from './useCalendarEntries';

interface DayCellProps {
  date: BusinessDate;
  entries: CalendarEntry[];
  isInMonth: boolean;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: BusinessDate) => void;
}

const textColors = {
  selected: { solar: 'onPrimary', lunar: 'gold' },
  outside: { solar: 'textTertiary', lunar: 'textTertiary' },
  holiday: { solar: 'danger', lunar: 'danger' },
  fortuneDay: { solar: 'text', lunar: 'danger' },
  plain: { solar: 'text', lunar: 'textSecondary' },
} satisfies Record<string, { solar: ColorName; lunar: ColorName }>;

function getAppearance({ entries, isInMonth, isSelected }: DayCellProps, lunarDay: number): keyof typeof textColors {
  if (isSelected) {
    return 'selected';
  }
  if (!isInMonth) {
    return 'outside';
  }
  if (entries.some(entry => entry.kind === 'holiday')) {
    return 'holiday';
  }
  return lunarDay === 1 || lunarDay === 15 ? 'fortuneDay' : 'plain';
}

/** The first day of a solar or lunar month also names the lunar month. */
function formatLunarLabel(t: TFunction, solarDay: number, { day, month, isLeapMonth }: LunarDate): string {
  if (solarDay === 1 || day === 1) {
    return `${day}/${month}${isLeapMonth ? t('calendar.lunar.leapMark') : ''}`;
  }
  return day === 15 ? t('calendar.lunar.fullMoonLabel') : String(day);
}

/** A plain Pressable: 42 animated Touchables would slow each month change on a cheap phone. */
export function DayCell(props: DayCellProps): ReactElement {
  const { date, entries, isInMonth, isSelected, isToday, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const solarDay = Number(date.slice(8));
  const lunarDate = convertSolarToLunar(date);
  const appearance = getAppearance(props, lunarDate.day);
  const isLunarDayBold = appearance !== 'plain' && appearance !== 'outside';
  const dotKinds = (['event', 'tax'] as const).filter(kind => entries.some(entry => entry.kind === kind));
  const entryTitles = entries.map(entry => getEntryTitle(t, language, entry));

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(date), formatLunarDate(t, lunarDate), ...entryTitles].join(', ')}
      disabled={!isInCalendarRange(date)}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [
        styles.cell,
        appearance === 'holiday' && styles.holiday,
        isToday && styles.today,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant="subtitle"
        weight={isInMonth ? 'bold' : 'medium'}
        color={textColors[appearance].solar}
        maxFontSizeMultiplier={1.4}
        style={styles.solarDay}
      >
        {solarDay}
      </Text>
      <Text
        variant="caption"
        weight={isLunarDayBold ? 'bold' : 'medium'}
        color={textColors[appearance].lunar}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatLunarLabel(t, solarDay, lunarDate)}
      </Text>
      <View style={styles.dots}>
        {dotKinds.map(kind => (
          <EntryDot key={kind} kind={kind} />
        ))}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    borderColor: colors.card,
    borderRadius: radius.control,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  holiday: { backgroundColor: colors.dangerFill },
  today: { borderColor: colors.link },
  pressed: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  solarDay: { lineHeight: 20 },
  dots: { left: '50%', marginLeft: 12, position: 'absolute', top: 4 },
}));
