import { formatDateTime, type DebtEntry, type DebtKind } from '@tiemloc/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, spacing, StatusPill, Text, type IconComponent, type Tone } from '../../../design-system';
import { HistoryRow } from '../../elements/HistoryRow';
import { SyncBadge } from '../../elements/SyncBadge';
import { formatEntryAmount, formatEntryTitle } from './formatDebtEntry';

const badges: Record<DebtKind, { icon: IconComponent; tone: Tone }> = {
  opening: { icon: NotebookPen, tone: 'warning' },
  sale: { icon: ShoppingBasket, tone: 'primary' },
  repayment: { icon: HandCoins, tone: 'success' },
  return: { icon: Undo2, tone: 'success' },
};

export function DebtEntryCard({ entry, onPress }: { entry: DebtEntry; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const amountColor = entry.amountVnd < 0 ? 'success' : 'text';
  const amount = (
    <Text
      variant="label"
      weight="bold"
      color={entry.voided ? 'textTertiary' : amountColor}
      maxFontSizeMultiplier={1.6}
      style={entry.voided && styles.voided}
    >
      {formatEntryAmount(entry)}
    </Text>
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <HistoryRow badge={badges[entry.kind]} figures={amount}>
        <Text variant="label">{formatEntryTitle(t, entry)}</Text>
        {entry.saleId === null && entry.note !== null && <Text color="textSecondary">{entry.note}</Text>}
        <Text variant="small" color="textTertiary">
          {formatDateTime(entry.createdAt)}
        </Text>
        {entry.voided && <StatusPill tone="danger" label={t('debts.voided')} />}
        <SyncBadge collection={entry.kind === 'sale' ? 'sales' : 'debtEntries'} id={entry.id} />
      </HistoryRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  voided: { textDecorationLine: 'line-through' },
});
