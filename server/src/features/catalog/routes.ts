import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { getProductDetail } from './findProducts';
import { productDetailSchema } from './schemas';

const getProductRoute = createRoute({
  ...shopAccess,
  operationId: 'getCatalogProduct',
  summary: "Returns a product with other suppliers' offers for its barcode, cheapest first",
  method: 'get',
  path: '/catalog/products/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(productDetailSchema),
});

export function registerCatalogRoutes(app: App): void {
  app.openapi(getProductRoute, async context =>
    context.json(await getProductDetail(context.var.dependencies.database, context.req.valid('param').id), 200),
  );
}
