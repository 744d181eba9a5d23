import {
  addMonths,
  FIRST_CALENDAR_YEAR,
  getYear,
  getYearCanChi,
  isInCalendarRange,
  LAST_CALENDAR_YEAR,
  type BusinessDate,
} from '@tiemloc/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconButton, Row, Sheet, sizes, Text, TextField, useIsLargeText } from '../../../design-system';

interface MonthSheetProps {
  monthStart: BusinessDate;
  onSelect: (monthStart: BusinessDate) => void;
  onClose: () => void;
}

export function MonthSheet({ onClose, ...props }: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <MonthChoices {...props} />
    </Sheet>
  );
}

function MonthChoices({ monthStart, onSelect }: Omit<MonthSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [yearText, setYearText] = useState(String(getYear(monthStart)));
  const year = Number(yearText);
  const yearStart = `${yearText}-01-01`;
  const isYearValid = /^\d{4}$/.test(yearText) && isInCalendarRange(yearStart);

  return (
    <>
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={Minus}
          variant="tonal"
          size={sizes.control}
          label={t('calendar.previousYear')}
          isDisabled={!isYearValid || year === FIRST_CALENDAR_YEAR}
          onPress={() => setYearText(String(year - 1))}
        />
        <Column fill>
          <TextField
            label={t('calendar.yearLabel')}
            value={yearText}
            onChangeText={setYearText}
            inputMode="numeric"
            maxLength={4}
            selectTextOnFocus
          />
        </Column>
        <IconButton
          icon={Plus}
          variant="tonal"
          size={sizes.control}
          label={t('calendar.nextYear')}
          isDisabled={!isYearValid || year === LAST_CALENDAR_YEAR}
          onPress={() => setYearText(String(year + 1))}
        />
      </Row>
      <Text weight="semibold" color={isYearValid ? 'textSecondary' : 'danger'} align="center" aria-live="polite">
        {isYearValid
          ? t('calendar.year', { name: getYearCanChi(year) })
          : t('calendar.yearRange', { firstYear: FIRST_CALENDAR_YEAR, lastYear: LAST_CALENDAR_YEAR })}
      </Text>
      <Row gap="sm" wrap>
        {t('calendar.monthNames')
          .split(', ')
          .map((name, index) => (
            <View key={name} style={[styles.month, isLargeText && styles.halfWidth]}>
              <Button
                label={name}
                size="medium"
                variant={isYearValid && addMonths(yearStart, index) === monthStart ? 'primary' : 'neutral'}
                isDisabled={!isYearValid}
                onPress={() => onSelect(addMonths(yearStart, index))}
              />
            </View>
          ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', flexGrow: 1 }, halfWidth: { flexBasis: '45%' } });
