import { createSelector } from '@reduxjs/toolkit';
import type { Ticket, TicketMessage } from '../../api/generated';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export interface Conversation {
  ticket: Ticket;
  messages: TicketMessage[];
  unreadReplies: TicketMessage[];
}

/** Unsynced messages have no sequence. They sort last, and keep their outbox order. */
function getSortKey({ sequence = Number.MAX_SAFE_INTEGER }: TicketMessage): number {
  return sequence;
}

function createConversation(ticket: Ticket, allMessages: TicketMessage[]): Conversation {
  const messages = allMessages
    .filter(message => message.ticketId === ticket.id)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  const unreadReplies = messages.filter(
    message => message.from === 'agent' && getSortKey(message) > ticket.readSequence,
  );
  return { ticket, messages, unreadReplies };
}

/** The most recently active conversation is first. */
export const selectConversations = createSelector(
  [createCollectionSelector('tickets'), createCollectionSelector('ticketMessages')],
  (tickets, messages) =>
    tickets
      .map(ticket => createConversation(ticket, messages))
      .sort((first, second) => Date.parse(second.ticket.updatedAt) - Date.parse(first.ticket.updatedAt)),
);

export function selectConversation(state: RootState, ticketId: string): Conversation | undefined {
  return selectConversations(state).find(({ ticket }) => ticket.id === ticketId);
}

export const selectUnreadReplyCount = createSelector([selectConversations], conversations =>
  conversations.reduce((count, { unreadReplies }) => count + unreadReplies.length, 0),
);

export function selectTicketDraft(state: RootState, ticketId: string): string {
  return state.local.ticketDrafts[ticketId] ?? '';
}
