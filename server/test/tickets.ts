import type { SupportTicket, TicketInput } from '../src/features/support/schemas';
import { getSuccessBody, type ApiClient } from './ApiClient';

export async function createTestTicket(client: ApiClient, fields: Partial<TicketInput> = {}): Promise<SupportTicket> {
  const input: TicketInput = { subject: 'Giao thiếu hàng', text: 'Thiếu 1 thùng mì', ...fields };
  return getSuccessBody(await client.post<SupportTicket>('/tickets', input));
}
