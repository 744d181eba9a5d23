import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../../hooks/useDependencies';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { markTicketRead } from '../../../shared/redux/support/ticketOperations';
import type { Conversation } from '../../../shared/redux/support/ticketSelectors';
import { selectSyncStatus } from '../../../shared/sync/syncSelectors';

/** Marks replies as read while the chat is the focused screen. */
export function useMarkTicketRead(conversation: Conversation | undefined): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const isFocused = useIsFocused();
  const { id = '', subject = '' } = conversation?.ticket ?? {};
  // A rejection restores the unread replies, so marking them again would never end.
  const isRejected = useAppSelector(state => selectSyncStatus(state, 'tickets', id) === 'rejected');
  const lastUnreadSequence = conversation?.unreadReplies.at(-1)?.sequence;

  useEffect(() => {
    if (isFocused && !isRejected && lastUnreadSequence !== undefined) {
      dispatch(markTicketRead(id, subject, lastUnreadSequence)).catch((error: unknown) => crashReporter.report(error));
    }
  }, [dispatch, crashReporter, isFocused, isRejected, id, subject, lastUnreadSequence]);
}
