import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { getSale, listSalesOnDate } from './findSales';
import {
  saleBatchSchema,
  saleInputSchema,
  saleListSchema,
  saleResultsSchema,
  saleSchema,
  salesQuerySchema,
  voidRequestSchema,
} from './schemas';
import { syncSales } from './syncSales';
import { voidSale } from './voidSale';

const syncSalesRoute = createRoute({
  ...shopAccess,
  operationId: 'syncSales',
  summary: 'Stores a batch of sales; idempotent by sale id, with one result per sale',
  method: 'post',
  path: '/sales/sync',
  request: { body: describeJsonBody(saleBatchSchema) },
  responses: describeJsonResponses(saleResultsSchema),
});

const listSalesRoute = createRoute({
  ...shopAccess,
  operationId: 'listSales',
  summary: 'Lists the sales of one UTC+7 date, newest first',
  method: 'get',
  path: '/sales',
  request: { query: salesQuerySchema },
  responses: describeJsonResponses(saleListSchema),
});

const getSaleRoute = createRoute({
  ...shopAccess,
  operationId: 'getSale',
  summary: 'Returns a sale',
  method: 'get',
  path: '/sales/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(saleSchema),
});

const voidSaleRoute = createRoute({
  ...shopAccess,
  operationId: 'voidSale',
  summary: 'Voids a sale and restores its stock, once',
  method: 'post',
  path: '/sales/{id}/void',
  request: { params: idParamsSchema, body: describeJsonBody(voidRequestSchema) },
  responses: describeJsonResponses(saleSchema),
});

export function registerSaleRoutes(app: App): void {
  app.openAPIRegistry.register('SaleInput', saleInputSchema);

  app.openapi(syncSalesRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json({ results: await syncSales(dependencies, shopId, context.req.valid('json').sales) }, 200);
  });

  app.openapi(listSalesRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(
      { sales: await listSalesOnDate(dependencies.database, shopId, context.req.valid('query').date) },
      200,
    );
  });

  app.openapi(getSaleRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await getSale(dependencies.database, shopId, context.req.valid('param').id), 200);
  });

  app.openapi(voidSaleRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(
      await voidSale(dependencies, shopId, context.req.valid('param').id, context.req.valid('json').reason),
      200,
    );
  });
}
