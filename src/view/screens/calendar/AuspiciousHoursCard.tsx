import {
  convertSolarToLunar,
  getDayCanChi,
  getMonthCanChi,
  getYearCanChi,
  listAuspiciousHours,
  type BusinessDate,
} from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, createThemedStyles, radius, Row, spacing, Text, useIsLargeText } from '../../../design-system';

export function AuspiciousHoursCard({ date }: { date: BusinessDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const lunarDate = convertSolarToLunar(date);

  return (
    <Card>
      <Column>
        <Text variant="subtitle" role="heading">
          {t('calendar.auspiciousHours')}
        </Text>
        <Text color="textSecondary">
          {t('calendar.canChi', {
            day: getDayCanChi(date),
            month: getMonthCanChi(lunarDate),
            year: getYearCanChi(lunarDate.year),
          })}
        </Text>
      </Column>
      <Row gap="sm" align="stretch" wrap>
        {listAuspiciousHours(date).map(({ branch, startHour, endHour }) => (
          <View key={branch} accessible style={[styles.hour, isLargeText && styles.halfWidth]}>
            <Text variant="label" weight="bold" color="warning">
              {branch}
            </Text>
            <Text variant="small" color="textSecondary" align="center">
              {t('calendar.hourRange', { startHour, endHour })}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  halfWidth: { flexBasis: '45%' },
  hour: {
    alignItems: 'center',
    backgroundColor: isDark ? colors.tint : colors.warningFill,
    borderRadius: radius.control,
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: spacing.sm,
  },
}));
