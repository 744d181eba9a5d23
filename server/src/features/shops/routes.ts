import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess, userAccess } from '../auth/authenticate';
import { createShop } from './createShop';
import { getShop } from './findShop';
import { shopInputSchema, shopSchema, shopUpdateSchema } from './schemas';
import { updateShop } from './updateShop';

const createShopRoute = createRoute({
  ...userAccess,
  operationId: 'createShop',
  summary: "Creates the user's shop, or returns the existing one",
  method: 'post',
  path: '/shop',
  request: { body: describeJsonBody(shopInputSchema) },
  responses: describeJsonResponses(shopSchema),
});

const getShopRoute = createRoute({
  ...shopAccess,
  operationId: 'getShop',
  summary: "Returns the user's shop",
  method: 'get',
  path: '/shop',
  responses: describeJsonResponses(shopSchema),
});

const updateShopRoute = createRoute({
  ...shopAccess,
  operationId: 'updateShop',
  summary: 'Changes the given fields of the shop',
  method: 'patch',
  path: '/shop',
  request: { body: describeJsonBody(shopUpdateSchema) },
  responses: describeJsonResponses(shopSchema),
});

export function registerShopRoutes(app: App): void {
  app.openapi(createShopRoute, async context =>
    context.json(await createShop(context.var.dependencies, context.var.userId, context.req.valid('json')), 200),
  );

  app.openapi(getShopRoute, async context =>
    context.json(await getShop(context.var.dependencies.database, context.var.shopId), 200),
  );

  app.openapi(updateShopRoute, async context => {
    const { dependencies, shopId, userId } = context.var;
    return context.json(await updateShop(dependencies, { shopId, userId }, context.req.valid('json')), 200);
  });
}
