import { formatVnd } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Amount, Card, DetailRow, Divider, IconBadge, ListRow, spacing } from '../../../design-system';
import type { DaySection } from './listDaySections';

const badges = {
  cash: { icon: Banknote, tone: 'success' },
  transfer: { icon: QrCode, tone: 'info' },
  debt: { icon: NotebookPen, tone: 'warning' },
} as const;

export function DaySectionCard({ section: { kind, title, totalVnd, rows } }: { section: DaySection }): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconBadge {...badges[kind]} size={40} />}
        title={title}
        trailing={
          <Amount variant="heading" color="link" valueVnd={totalVnd} aria-label={`${title}: ${formatVnd(totalVnd)}`} />
        }
      />
      <Divider />
      {rows.map(({ label, amountVnd }) => (
        <DetailRow
          key={label}
          label={label}
          value={formatVnd(amountVnd)}
          color={amountVnd === 0 ? 'textTertiary' : 'text'}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.sm } });
