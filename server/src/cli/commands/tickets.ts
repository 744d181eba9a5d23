import { Option, type Command } from 'commander';
import type { TicketDetail, TicketQueue } from '../../features/support/schemas';
import { ticketStatuses } from '../../features/support/tables';
import type { CliContext } from '../CliContext';
import { appendNextCursor, formatInstant, formatTable } from '../formatTable';

function createTicketPath(number: string): string {
  return `/operations/tickets/${encodeURIComponent(number)}`;
}

function formatTickets(tickets: TicketQueue['tickets']): string {
  return formatTable(tickets, {
    Number: ticket => ticket.number,
    Status: ticket => ticket.status,
    Updated: ticket => formatInstant(ticket.updatedAt),
    Shop: ticket => ticket.shopName,
    Phone: ticket => ticket.phone,
    Subject: ticket => ticket.subject,
  });
}

function formatTicketDetail(ticket: TicketDetail): string {
  const messageTable = formatTable(ticket.messages, {
    Time: message => formatInstant(message.at),
    From: message => message.from,
    Text: message => message.text,
  });
  const orderLines = ticket.orderId === null ? [] : [`Order: ${ticket.orderId}`];
  return [formatTickets([ticket]), ...orderLines, '', messageTable].join('\n');
}

export function registerTicketCommands(program: Command, { client, printResult }: CliContext): void {
  const tickets = program.command('tickets').description('read, answer and close support tickets');

  tickets
    .command('list')
    .description('list tickets, oldest first')
    .addOption(new Option('--status <status>', 'only this status').choices(ticketStatuses).default('open'))
    .option('--limit <count>', 'tickets to list (default: 50)')
    .option('--cursor <number>', 'only tickets after this one')
    .action(async (query: { status: string; limit?: string; cursor?: string }) => {
      const page = await client.request<TicketQueue>('GET', '/operations/tickets', { query });
      const table = formatTickets(page.tickets);
      printResult(page, appendNextCursor(table, 'More tickets', page.nextCursor));
    });

  tickets
    .command('show')
    .description('show a ticket and its messages')
    .argument('<number>', "the ticket's number")
    .action(async (number: string) => {
      const ticket = await client.request<TicketDetail>('GET', createTicketPath(number));
      printResult(ticket, formatTicketDetail(ticket));
    });

  tickets
    .command('answer')
    .description('send a reply to the owner')
    .argument('<number>', "the ticket's number")
    .argument('<text>', 'the reply')
    .action(async (number: string, text: string) => {
      const path = `${createTicketPath(number)}/messages`;
      const ticket = await client.request<TicketDetail>('POST', path, { body: { text } });
      printResult(ticket, `Answered ticket ${ticket.number}.`);
    });

  tickets
    .command('close')
    .description("close a ticket; the owner's next message reopens it")
    .argument('<number>', "the ticket's number")
    .action(async (number: string) => {
      const ticket = await client.request<TicketDetail>('POST', `${createTicketPath(number)}/close`);
      printResult(ticket, `Closed ticket ${ticket.number}.`);
    });
}
