import { useNavigation } from '@react-navigation/native';
import { formatDateTime } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, spacing, StatusPill, Text } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { Conversation } from '../../../shared/redux/support/ticketSelectors';
import { selectSyncStatus } from '../../../shared/sync/syncSelectors';
import { SyncBadge } from '../../elements/SyncBadge';
import { UnreadBadge } from '../../elements/UnreadBadge';

const statusTones = { open: 'info', answered: 'success', closed: 'neutral' } as const;

export function TicketCard({ ticket, messages, unreadReplies }: Conversation): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastMessage = messages[messages.length - 1];
  const isUnread = unreadReplies.length > 0;
  const unsyncedMessage = useAppSelector(state =>
    messages.find(({ id }) => selectSyncStatus(state, 'ticketMessages', id) !== 'synced'),
  );
  return (
    <Card onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })} style={styles.card}>
      <Row>
        <Text variant="subtitle" numberOfLines={2} fill>
          {ticket.subject}
        </Text>
        <UnreadBadge count={unreadReplies.length} />
      </Row>
      {lastMessage && (
        <Text color={isUnread ? 'text' : 'textSecondary'} weight={isUnread ? 'semibold' : 'medium'} numberOfLines={2}>
          {`${t(`support.senders.${lastMessage.from}`)}: ${lastMessage.text}`}
        </Text>
      )}
      <Row gap="sm" wrap style={styles.footer}>
        <Text color="textTertiary" style={styles.time}>
          {formatDateTime(ticket.updatedAt)}
        </Text>
        {unsyncedMessage ? (
          <SyncBadge collection="ticketMessages" id={unsyncedMessage.id} />
        ) : (
          <StatusPill tone={statusTones[ticket.status]} label={t(`support.statuses.${ticket.status}`)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  footer: { marginTop: spacing.xs },
  time: { flexGrow: 1 },
});
