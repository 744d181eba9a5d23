import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { operationsAccess } from '../operations/operationsAccess';
import {
  messageInputSchema,
  ticketDetailSchema,
  ticketNumberParamsSchema,
  ticketQueueQuerySchema,
  ticketQueueSchema,
} from './schemas';
import { answerTicket, closeTicket, getTicketDetail, listTickets } from './ticketQueue';

const listTicketsRoute = createRoute({
  ...operationsAccess,
  operationId: 'listTickets',
  summary: 'Lists the tickets of all shops that have a status, oldest first',
  method: 'get',
  path: '/operations/tickets',
  request: { query: ticketQueueQuerySchema },
  responses: describeJsonResponses(ticketQueueSchema),
});

const getTicketDetailRoute = createRoute({
  ...operationsAccess,
  operationId: 'getTicketDetail',
  summary: 'Returns a ticket with its shop and messages',
  method: 'get',
  path: '/operations/tickets/{number}',
  request: { params: ticketNumberParamsSchema },
  responses: describeJsonResponses(ticketDetailSchema),
});

const answerTicketRoute = createRoute({
  ...operationsAccess,
  operationId: 'answerTicket',
  summary: "Adds an agent's reply; idempotent by the message's id",
  method: 'post',
  path: '/operations/tickets/{number}/messages',
  request: { params: ticketNumberParamsSchema, body: describeJsonBody(messageInputSchema) },
  responses: describeJsonResponses(ticketDetailSchema),
});

const closeTicketRoute = createRoute({
  ...operationsAccess,
  operationId: 'closeTicket',
  summary: 'Closes a ticket',
  method: 'post',
  path: '/operations/tickets/{number}/close',
  request: { params: ticketNumberParamsSchema },
  responses: describeJsonResponses(ticketDetailSchema),
});

export function registerSupportOperationsRoutes(app: App): void {
  app.openapi(listTicketsRoute, async context =>
    context.json(await listTickets(context.var.dependencies.database, context.req.valid('query')), 200),
  );

  app.openapi(getTicketDetailRoute, async context =>
    context.json(await getTicketDetail(context.var.dependencies.database, context.req.valid('param').number), 200),
  );

  app.openapi(answerTicketRoute, async context => {
    const { number } = context.req.valid('param');
    return context.json(await answerTicket(context.var.dependencies, number, context.req.valid('json')), 200);
  });

  app.openapi(closeTicketRoute, async context =>
    context.json(await closeTicket(context.var.dependencies, context.req.valid('param').number), 200),
  );
}
