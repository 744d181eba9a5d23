import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { runShopTransaction } from '../changes/runShopTransaction';
import { markTicketRead } from './markTicketRead';
import { openTicket } from './openTicket';
import { registerSupportOperationsRoutes } from './operationsRoutes';
import { messageInputSchema, readMarkSchema, supportTicketSchema, ticketInputSchema, ticketSchema } from './schemas';
import { sendTicketMessage } from './sendTicketMessage';

const createTicketRoute = createRoute({
  ...shopAccess,
  operationId: 'createTicket',
  summary: 'Opens a support ticket; idempotent by its id',
  method: 'post',
  path: '/tickets',
  request: { body: describeJsonBody(ticketInputSchema) },
  responses: describeJsonResponses(supportTicketSchema),
});

const sendTicketMessageRoute = createRoute({
  ...shopAccess,
  operationId: 'sendTicketMessage',
  summary: "Adds the shop's message to a ticket and reopens it; idempotent by the message's id",
  method: 'post',
  path: '/tickets/{id}/messages',
  request: { params: idParamsSchema, body: describeJsonBody(messageInputSchema) },
  responses: describeJsonResponses(supportTicketSchema),
});

const markTicketReadRoute = createRoute({
  ...shopAccess,
  operationId: 'markTicketRead',
  summary: 'Marks the messages up to readSequence as read',
  method: 'post',
  path: '/tickets/{id}/read',
  request: { params: idParamsSchema, body: describeJsonBody(readMarkSchema) },
  responses: describeJsonResponses(ticketSchema),
});

export function registerSupportRoutes(app: App): void {
  app.openapi(createTicketRoute, async context => {
    const { database, clock } = context.var.dependencies;
    const ticket = await runShopTransaction(database, context.var.shopId, shopTransaction =>
      openTicket(shopTransaction, context.req.valid('json'), clock.now()),
    );
    return context.json(ticket, 200);
  });

  app.openapi(sendTicketMessageRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await sendTicketMessage(dependencies, shopId, id, context.req.valid('json')), 200);
  });

  app.openapi(markTicketReadRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await markTicketRead(dependencies, shopId, id, context.req.valid('json').readSequence), 200);
  });

  registerSupportOperationsRoutes(app);
}
