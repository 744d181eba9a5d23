import type { SupportTicket } from '../src/shared/api/generated';
import { createAgentClient } from './support/agent';
import { createOwner } from './support/apiClient';
import { expect, findText, press, signIn, test } from './support/app';

test("an agent's reply appears in the open chat through the WebSocket", async ({ page }) => {
  const { http, phone } = await createOwner();
  const { data: ticket } = await http.post<SupportTicket>('/tickets', { subject: 'Giao thiếu', text: 'Thiếu 1 thùng' });
  const frames: string[] = [];
  page.on('websocket', socket => socket.on('framereceived', frame => frames.push(String(frame.payload))));
  await signIn(page, phone);
  await press(page, 'Hỗ trợ');
  await press(page, /Giao thiếu/);
  await expect.poll(() => frames).toContain('{"type":"registered"}');

  await createAgentClient().post(`/operations/tickets/${ticket.number}/messages`, { text: 'Dạ em giao bù' });

  await expect(findText(page, 'Dạ em giao bù')).toBeVisible();
  expect(frames).toContain('{"type":"changed","collections":["tickets","ticketMessages"]}');
});
