import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { operationsAccess } from '../operations/operationsAccess';
import { advanceOrder, cancelOrderAsAgent, getOrderPage } from './orderOperations';
import {
  operationsOrderPageSchema,
  operationsOrderQuerySchema,
  orderAdvanceSchema,
  orderCancellationSchema,
  purchaseOrderSchema,
} from './schemas';

const listOrdersRoute = createRoute({
  ...operationsAccess,
  operationId: 'listOperationsOrders',
  summary: 'Lists the orders of all shops, newest first',
  method: 'get',
  path: '/operations/orders',
  request: { query: operationsOrderQuerySchema },
  responses: describeJsonResponses(operationsOrderPageSchema),
});

const advanceOrderRoute = createRoute({
  ...operationsAccess,
  operationId: 'advanceOrder',
  summary: 'Moves an order to the given status, which must be its next one',
  method: 'post',
  path: '/operations/orders/{id}/advance',
  request: { params: idParamsSchema, body: describeJsonBody(orderAdvanceSchema) },
  responses: describeJsonResponses(purchaseOrderSchema),
});

const cancelOrderRoute = createRoute({
  ...operationsAccess,
  operationId: 'cancelOrderAsAgent',
  summary: 'Cancels an order before receipt, with a reason that the owner sees',
  method: 'post',
  path: '/operations/orders/{id}/cancel',
  request: { params: idParamsSchema, body: describeJsonBody(orderCancellationSchema) },
  responses: describeJsonResponses(purchaseOrderSchema),
});

export function registerOrderOperationsRoutes(app: App): void {
  app.openapi(listOrdersRoute, async context =>
    context.json(await getOrderPage(context.var.dependencies.database, context.req.valid('query')), 200),
  );

  app.openapi(advanceOrderRoute, async context => {
    const { id } = context.req.valid('param');
    return context.json(await advanceOrder(context.var.dependencies, id, context.req.valid('json').status), 200);
  });

  app.openapi(cancelOrderRoute, async context => {
    const { id } = context.req.valid('param');
    return context.json(await cancelOrderAsAgent(context.var.dependencies, id, context.req.valid('json').reason), 200);
  });
}
