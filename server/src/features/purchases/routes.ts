import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { recordPurchase } from './recordPurchase';
import { purchaseInputSchema, purchaseSchema, purchaseVoidSchema } from './schemas';
import { voidPurchase } from './voidPurchase';

const recordPurchaseRoute = createRoute({
  ...shopAccess,
  operationId: 'recordPurchase',
  summary: 'Records goods bought outside the catalog; idempotent by its id',
  method: 'post',
  path: '/purchases',
  request: { body: describeJsonBody(purchaseInputSchema) },
  responses: describeJsonResponses(purchaseSchema),
});

const voidPurchaseRoute = createRoute({
  ...shopAccess,
  operationId: 'voidPurchase',
  summary: 'Voids a purchase; idempotent',
  method: 'post',
  path: '/purchases/{id}/void',
  request: { params: idParamsSchema, body: describeJsonBody(purchaseVoidSchema) },
  responses: describeJsonResponses(purchaseSchema),
});

export function registerPurchaseRoutes(app: App): void {
  app.openapi(recordPurchaseRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await recordPurchase(dependencies, shopId, context.req.valid('json')), 200);
  });

  app.openapi(voidPurchaseRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await voidPurchase(dependencies, shopId, id, context.req.valid('json')), 200);
  });
}
