import { createRoute } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { operationsAccess } from '../operations/operationsAccess';
import { findCatalogProducts } from './findProducts';
import { saveProducts } from './saveProducts';
import { saveSuppliers } from './saveSuppliers';
import {
  productBatchSchema,
  productListSchema,
  supplierBatchSchema,
  supplierListSchema,
  supplierQuerySchema,
} from './schemas';
import { suppliers } from './tables';

const listSuppliersRoute = createRoute({
  ...operationsAccess,
  operationId: 'listSuppliers',
  summary: 'Lists all suppliers by code, or the one with the given code',
  method: 'get',
  path: '/operations/suppliers',
  request: { query: supplierQuerySchema },
  responses: describeJsonResponses(supplierListSchema),
});

const saveSuppliersRoute = createRoute({
  ...operationsAccess,
  operationId: 'saveSuppliers',
  summary: 'Creates or replaces suppliers by code',
  method: 'post',
  path: '/operations/suppliers',
  request: { body: describeJsonBody(supplierBatchSchema) },
  responses: describeJsonResponses(supplierListSchema),
});

const saveProductsRoute = createRoute({
  ...operationsAccess,
  operationId: 'saveCatalogProducts',
  summary: 'Creates or replaces catalog products by supplierCode and sku',
  method: 'post',
  path: '/operations/products',
  request: { body: describeJsonBody(productBatchSchema) },
  responses: describeJsonResponses(productListSchema),
});

export function registerCatalogOperationsRoutes(app: App): void {
  app.openapi(listSuppliersRoute, async context => {
    const { database } = context.var.dependencies;
    const { code } = context.req.valid('query');
    const condition = code === undefined ? undefined : eq(suppliers.code, code);
    return context.json(
      { suppliers: await database.select().from(suppliers).where(condition).orderBy(suppliers.code) },
      200,
    );
  });

  app.openapi(saveSuppliersRoute, async context => {
    const { dependencies } = context.var;
    return context.json({ suppliers: await saveSuppliers(dependencies, context.req.valid('json').suppliers) }, 200);
  });

  app.openapi(saveProductsRoute, async context => {
    const { dependencies } = context.var;
    const ids = await saveProducts(dependencies, context.req.valid('json').products);
    return context.json({ products: await findCatalogProducts(dependencies.database, ids) }, 200);
  });
}
