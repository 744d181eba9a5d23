import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { shopItemSchema } from '../items/schemas';
import { countStock } from './countStock';
import { getStockHistory } from './getStockHistory';
import { stockCountSchema, stockHistoryPageSchema, stockHistoryQuerySchema } from './schemas';

const countStockRoute = createRoute({
  ...shopAccess,
  operationId: 'countStock',
  summary: 'Records a stock count; idempotent by its id',
  method: 'post',
  path: '/items/{id}/stock-counts',
  request: { params: idParamsSchema, body: describeJsonBody(stockCountSchema) },
  responses: describeJsonResponses(shopItemSchema),
});

const getStockHistoryRoute = createRoute({
  ...shopAccess,
  operationId: 'getStockHistory',
  summary: "Lists an item's stock movements, newest first",
  method: 'get',
  path: '/items/{id}/stock-movements',
  request: { params: idParamsSchema, query: stockHistoryQuerySchema },
  responses: describeJsonResponses(stockHistoryPageSchema),
});

export function registerStockRoutes(app: App): void {
  app.openapi(getStockHistoryRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    const { cursor } = context.req.valid('query');
    return context.json(await getStockHistory(dependencies.database, shopId, id, cursor), 200);
  });

  app.openapi(countStockRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(
      await countStock(dependencies, shopId, context.req.valid('param').id, context.req.valid('json')),
      200,
    );
  });
}
