import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { getProductDetail } from './findProducts';
import { getCatalogOverview } from './getCatalogOverview';
import { catalogOverviewSchema, catalogPageSchema, catalogQuerySchema, productDetailSchema } from './schemas';
import { searchCatalog } from './searchCatalog';

export const searchCatalogRoute = createRoute({
  ...shopAccess,
  operationId: 'searchCatalog',
  summary: 'Lists active products, filtered by category and by q: a barcode, or words of product and supplier names',
  method: 'get',
  path: '/catalog',
  request: { query: catalogQuerySchema },
  responses: describeJsonResponses(catalogPageSchema),
});

const getOverviewRoute = createRoute({
  ...shopAccess,
  operationId: 'getCatalogOverview',
  summary: 'Returns the categories and the number of suppliers that have active products',
  method: 'get',
  path: '/catalog/overview',
  responses: describeJsonResponses(catalogOverviewSchema),
});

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
  app.openapi(searchCatalogRoute, async context =>
    context.json(await searchCatalog(context.var.dependencies.database, context.req.valid('query')), 200),
  );

  app.openapi(getOverviewRoute, async context =>
    context.json(await getCatalogOverview(context.var.dependencies.database), 200),
  );

  app.openapi(getProductRoute, async context =>
    context.json(await getProductDetail(context.var.dependencies.database, context.req.valid('param').id), 200),
  );
}
