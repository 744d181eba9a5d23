import { createRoute } from '@hono/zod-openapi';
import type { TypedResponse } from 'hono';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses, emptyResponseSchema } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { consumeQuota } from '../auth/consumeQuota';
import { importItems } from './importItems';
import { previewImport } from './previewImport';
import { previewQuota } from './previewQuota';
import { importBatchSchema, importPreviewSchema, mappingOverridesSchema, type ImportPreview } from './schemas';

const previewImportRoute = createRoute({
  ...shopAccess,
  operationId: 'previewItemImport',
  summary: 'Reads items from an .xlsx or CSV file and compares them with the stored ones, without writing',
  method: 'post',
  path: '/item-imports/preview',
  request: {
    query: mappingOverridesSchema,
    body: { content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } } },
  },
  responses: describeJsonResponses(importPreviewSchema),
});

const importItemsRoute = createRoute({
  ...shopAccess,
  operationId: 'importItems',
  summary: "Saves a batch of a preview's items, with their opening stock and cost",
  method: 'post',
  path: '/item-imports',
  request: { body: describeJsonBody(importBatchSchema) },
  responses: describeJsonResponses(emptyResponseSchema),
});

export function registerItemImportRoutes(app: App): void {
  app.openapi(previewImportRoute, async context => {
    const { dependencies, shopId } = context.var;
    await consumeQuota(dependencies, previewQuota, shopId);
    const content = Buffer.from(await context.req.arrayBuffer());
    const json = await previewImport(dependencies, shopId, content, context.req.valid('query'));
    const response = new Response(json, { headers: { 'Content-Type': 'application/json' } });
    return response as Response & TypedResponse<ImportPreview, 200, 'json'>;
  });

  app.openapi(importItemsRoute, async context => {
    await importItems(context.var.dependencies, context.var.shopId, context.req.valid('json').items);
    return context.json({}, 200);
  });
}
