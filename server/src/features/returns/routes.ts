import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { recordReturn } from './recordReturn';
import { retryReturnAdjustments } from './returnAdjustments';
import { returnInputSchema, saleReturnListSchema } from './schemas';

const recordReturnRoute = createRoute({
  ...shopAccess,
  operationId: 'recordReturn',
  summary: "Records a return of part of a sale, idempotent by its id, and lists the sale's returns",
  method: 'post',
  path: '/sales/{id}/returns',
  request: { params: idParamsSchema, body: describeJsonBody(returnInputSchema) },
  responses: describeJsonResponses(saleReturnListSchema),
});

const retryAdjustmentsRoute = createRoute({
  ...shopAccess,
  operationId: 'retryReturnAdjustments',
  summary: "Starts the missing and rejected adjustment invoices of the sale's returns",
  method: 'post',
  path: '/sales/{id}/return-adjustments',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(saleReturnListSchema),
});

export function registerReturnRoutes(app: App): void {
  app.openapi(recordReturnRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json({ returns: await recordReturn(dependencies, shopId, id, context.req.valid('json')) }, 200);
  });

  app.openapi(retryAdjustmentsRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json({ returns: await retryReturnAdjustments(dependencies, shopId, id) }, 200);
  });
}
