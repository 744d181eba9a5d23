import { v4 as createUuid } from 'uuid';
import type { Ticket, TicketInput, TicketMessage } from '../../api/generated';
import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';
import { draftChanged } from './ticketDraftsSlice';

/** Resolves to the id of the new ticket. */
export function createTicket(fields: Omit<TicketInput, 'id'> & { text: string }): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { dependencies }) => {
    const { subject, text, orderId = null } = fields;
    const id = createUuid();
    const at = dependencies.clock.now().toISOString();
    const ticket: Ticket = { id, subject, orderId, status: 'open', readSequence: 0, createdAt: at, updatedAt: at };
    await dispatch(
      recordOperation({
        request: { endpoint: 'createTicket', args: { ticketInput: { id, ...fields } } },
        patches: [
          { collection: 'ticketMessages', id, initial: { id, ticketId: id, from: 'shop', text, at } },
          { collection: 'tickets', id, initial: ticket },
        ],
        label: subject,
      }),
    );
    return id;
  };
}

/** Stores the message and clears the ticket's draft in one write. */
export function sendTicketMessage({ id: ticketId, subject }: Ticket, text: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { dependencies }) => {
    const id = createUuid();
    const message: TicketMessage = { id, ticketId, from: 'shop', text, at: dependencies.clock.now().toISOString() };
    return dispatch(
      recordOperation(
        {
          request: { endpoint: 'sendTicketMessage', args: { id: ticketId, ticketMessageInput: { id, text } } },
          patches: [
            { collection: 'ticketMessages', id, initial: message },
            { collection: 'tickets', id: ticketId, set: { status: 'open', updatedAt: message.at } },
          ],
          label: subject,
        },
        { localAction: draftChanged({ ticketId, text: '' }) },
      ),
    );
  };
}

export function markTicketRead(id: string, subject: string, readSequence: number): AppThunk<Promise<void>> {
  return recordOperation({
    request: { endpoint: 'markTicketRead', args: { id, ticketReadMark: { readSequence } } },
    patches: [{ collection: 'tickets', id, set: { readSequence } }],
    label: subject,
  });
}
