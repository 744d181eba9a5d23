import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../../hooks/useDependencies';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { markTicketRead } from '../../../shared/redux/support/ticketOperations';
import type { Conversation } from '../../../shared/redux/support/ticketSelectors';

/** Marks replies as read while the chat is the focused screen. */
export function useMarkTicketRead(conversation: Conversation | undefined): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const isFocused = useIsFocused();
  const { id, subject } = conversation?.ticket ?? {};
  const lastUnreadSequence = conversation?.unreadReplies.at(-1)?.sequence;

  useEffect(() => {
    if (isFocused && id && subject && lastUnreadSequence) {
      dispatch(markTicketRead(id, subject, lastUnreadSequence)).catch((error: unknown) => crashReporter.report(error));
    }
  }, [dispatch, crashReporter, isFocused, id, subject, lastUnreadSequence]);
}
