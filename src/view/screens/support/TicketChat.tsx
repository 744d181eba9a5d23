import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, illustrations, StateMessage } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectConversation } from '../../../shared/redux/support/ticketSelectors';
import { synchronize } from '../../../shared/sync/synchronize';
import { Screen } from '../../elements/Screen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { DeliveryNotice } from './DeliveryNotice';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { useMarkTicketRead } from './useMarkTicketRead';

export function TicketChat({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const conversation = useAppSelector(state => selectConversation(state, ticketId));
  useMarkTicketRead(conversation);

  if (!conversation) {
    return <MissingTicket />;
  }
  const { ticket, messages } = conversation;
  const status = t(`support.statuses.${ticket.status}`);
  return (
    <Screen>
      <ScreenHeader title={ticket.subject} subtitle={ticket.number ? `#${ticket.number} · ${status}` : status} />
      <DeliveryNotice />
      <MessageList ticket={ticket} messages={messages} />
      <MessageComposer ticket={ticket} />
    </Screen>
  );
}

/** The server opened the ticket, and this device has not pulled it yet. */
function MissingTicket(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(synchronize()));
  return (
    <Screen>
      <ScreenHeader title={t('support.title')} />
      <StateMessage
        illustration={illustrations.antenna}
        title={t('common.loadFailed')}
        message={t('common.offlineHint')}
      >
        <Button label={t('common.retry')} variant="tonal" isLoading={retry.isRunning} onPress={retry.run} />
      </StateMessage>
    </Screen>
  );
}
