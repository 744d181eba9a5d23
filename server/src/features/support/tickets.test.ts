import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { createTestTicket } from '../../../test/tickets';
import type { SupportTicket, Ticket, TicketQueue } from './schemas';

const server = await createTestServer();
const agent = await createTestAgent(server);

test('a ticket opens without a client id, with its first message', async () => {
  const { client } = await createTestShop(server);

  const { body } = await client.post('/tickets', { subject: 'Giao thiếu', text: 'Thiếu 1 thùng' });

  expect(body).toMatchObject({
    subject: 'Giao thiếu',
    status: 'open',
    messages: [{ from: 'shop', text: 'Thiếu 1 thùng', at: '2027-01-10T03:00:00.000Z' }],
  });
});

test('a replayed ticket is stored once', async () => {
  const { client } = await createTestShop(server);
  const input = { id: randomUUID(), subject: 'Giao thiếu', text: 'Thiếu 1 thùng' };

  await Promise.all([client.post('/tickets', input), client.post('/tickets', input)]);

  const { records } = await pullChanges(client);
  expect([records.tickets?.length, records.ticketMessages?.length]).toEqual([1, 1]);
});

test('a known ticket id with another subject returns 409', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestTicket(client);

  expectError(await client.post('/tickets', { id, subject: 'Khác' }), 409, 'ticket_id_conflict');
});

test('a known message id with another text returns 409', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestTicket(client);

  expectError(await client.post(`/tickets/${id}/messages`, { id, text: 'Khác' }), 409, 'ticket_id_conflict');
});

test('a message of 2,001 characters returns 400', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestTicket(client);

  expectError(await client.post(`/tickets/${id}/messages`, { text: 'a'.repeat(2001) }), 400, 'validation_failed');
});

test("a shop cannot write to another shop's ticket", async () => {
  const { id } = await createTestTicket((await createTestShop(server)).client);
  const { client } = await createTestShop(server);

  expectError(await client.post(`/tickets/${id}/messages`, { text: 'Chào' }), 404, 'not_found');
});

test("an agent's reply reaches the change feed", async () => {
  const { client } = await createTestShop(server);
  const { number } = await createTestTicket(client);
  const previousPage = await pullChanges(client);

  await agent.client.post(`/operations/tickets/${number}/messages`, { text: 'Dạ em giao bù' });

  expect((await pullChanges(client, previousPage)).records).toMatchObject({
    tickets: [{ status: 'answered' }],
    ticketMessages: [{ from: 'agent', sequence: 2, text: 'Dạ em giao bù' }],
  });
});

test("a shop's message reopens a closed ticket", async () => {
  const { client } = await createTestShop(server);
  const { id, number } = await createTestTicket(client);
  await agent.client.post(`/operations/tickets/${number}/close`);

  const { body } = await client.post<SupportTicket>(`/tickets/${id}/messages`, { text: 'Vẫn chưa nhận' });

  expect(body.status).toBe('open');
});

test('a replayed message leaves a closed ticket closed', async () => {
  const { client } = await createTestShop(server);
  const { id, number } = await createTestTicket(client);
  const message = { id: randomUUID(), text: 'Cảm ơn' };
  await client.post(`/tickets/${id}/messages`, message);
  await agent.client.post(`/operations/tickets/${number}/close`);

  const { body } = await client.post<SupportTicket>(`/tickets/${id}/messages`, message);

  expect(body.status).toBe('closed');
});

test('the read mark never passes the last message', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestTicket(client);

  const { body } = await client.post<Ticket>(`/tickets/${id}/read`, { readSequence: 9 });

  expect(body.readSequence).toBe(1);
});

test('the read mark never decreases', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestTicket(client);
  await client.post(`/tickets/${id}/read`, { readSequence: 1 });

  const { body } = await client.post<Ticket>(`/tickets/${id}/read`, { readSequence: 0 });

  expect(body.readSequence).toBe(1);
});

test('the queue is paged oldest first', async () => {
  const { client } = await createTestShop(server);
  const { number: cursor } = await createTestTicket(client);
  const { number } = await createTestTicket(client, { subject: 'Thứ hai' });
  await createTestTicket(client, { subject: 'Thứ ba' });

  const { body } = await agent.client.get<TicketQueue>(`/operations/tickets?cursor=${cursor}&limit=1`);

  expect(body).toMatchObject({ tickets: [{ subject: 'Thứ hai', shopName: 'Tạp hóa Lan' }], nextCursor: number });
});
