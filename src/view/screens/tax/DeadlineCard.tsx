import type { BusinessDate } from '@tiemloc/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Sheet, spacing, Text } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectTaxDeadlines } from '../../../shared/redux/tax/taxSelectors';
import { DeadlineRow } from './DeadlineRow';

/** Shows the next deadline, and opens the list of all upcoming ones. */
export function DeadlineCard({ today }: { today: BusinessDate }): ReactElement | null {
  const { t } = useTranslation();
  const deadlines = useAppSelector(selectTaxDeadlines);
  const [isListOpen, setIsListOpen] = useState(false);
  const [nextDeadline] = deadlines;
  if (!nextDeadline) {
    return null;
  }
  return (
    <>
      <Card onPress={() => setIsListOpen(true)} style={styles.card}>
        <Column fill>
          <DeadlineRow deadline={nextDeadline} today={today} />
        </Column>
        <Icon icon={ChevronRight} size={20} color="textTertiary" />
      </Card>
      {isListOpen && (
        <Sheet title={t('tax.upcomingDeadlines')} onClose={() => setIsListOpen(false)}>
          {deadlines.map(deadline => (
            <DeadlineRow key={deadline.period} deadline={deadline} today={today} isDetailed />
          ))}
          <Text variant="small" color="textTertiary">
            {t('tax.deadlineHint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', flexDirection: 'row', padding: spacing.md } });
