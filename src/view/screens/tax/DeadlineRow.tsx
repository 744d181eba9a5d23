import { countDaysBetween, formatDate, type BusinessDate, type TaxDeadline } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, createThemedStyles, radius, Row, spacing, Text } from '../../../design-system';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';
import { describeTaxDeadline } from '../../../shared/redux/tax/describeTaxDeadline';

interface DeadlineRowProps {
  deadline: TaxDeadline;
  today: BusinessDate;
  /** Adds the full date and the form. */
  isDetailed?: boolean;
}

export function DeadlineRow({ deadline, today, isDetailed }: DeadlineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date } = deadline;
  const { title, detail } = describeTaxDeadline(t, deadline);
  const dayCount = countDaysBetween(today, date);
  return (
    <Row>
      <Column align="center" style={styles.date}>
        <Text variant="heading" color="warning" maxFontSizeMultiplier={1.3}>
          {date.slice(8)}
        </Text>
        <Text variant="caption" weight="bold" color="warning" maxFontSizeMultiplier={1.3}>
          {t('tax.shortMonths').split(',')[Number(date.slice(5, 7)) - 1]}
        </Text>
      </Column>
      <Column fill>
        <Text variant="label" weight="bold">
          {title}
        </Text>
        <Text color="textSecondary">
          {`${isDetailed ? formatDate(date) : formatWeekday(t, date)} · `}
          <Text weight="bold" color="warning">
            {dayCount === 0 ? t('tax.dueToday') : t('tax.daysLeft', { count: dayCount })}
          </Text>
        </Text>
        {isDetailed && <Text color="textSecondary">{detail}</Text>}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  date: { backgroundColor: colors.warningFill, borderRadius: radius.control, minWidth: 54, padding: spacing.xs },
}));
