import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { deleteItem } from './deleteItem';
import { getShopItem } from './findItems';
import { saveItem } from './saveItem';
import { itemInputSchema, shopItemSchema } from './schemas';

const saveItemRoute = createRoute({
  ...shopAccess,
  operationId: 'saveItem',
  summary: 'Creates or edits an item; omitted fields are unchanged',
  method: 'put',
  path: '/items/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(itemInputSchema) },
  responses: describeJsonResponses(shopItemSchema),
});

const getItemRoute = createRoute({
  ...shopAccess,
  operationId: 'getItem',
  summary: 'Returns an item with its stock',
  method: 'get',
  path: '/items/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(shopItemSchema),
});

const deleteItemRoute = createRoute({
  ...shopAccess,
  operationId: 'deleteItem',
  summary: 'Marks an item as deleted',
  method: 'delete',
  path: '/items/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(shopItemSchema),
});

export function registerItemRoutes(app: App): void {
  app.openapi(saveItemRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(
      await saveItem(dependencies, shopId, context.req.valid('param').id, context.req.valid('json')),
      200,
    );
  });

  app.openapi(getItemRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await getShopItem(dependencies.database, shopId, context.req.valid('param').id), 200);
  });

  app.openapi(deleteItemRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await deleteItem(dependencies, shopId, context.req.valid('param').id), 200);
  });
}
