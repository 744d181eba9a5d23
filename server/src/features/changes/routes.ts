import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { getChangePage } from './getChangePage';
import { changePageSchema, changesQuerySchema } from './schemas';

const getChangesRoute = createRoute({
  ...shopAccess,
  operationId: 'getChanges',
  summary: 'Returns the records that changed after the cursors',
  method: 'get',
  path: '/changes',
  request: { query: changesQuerySchema },
  responses: describeJsonResponses(changePageSchema),
});

export function registerChangeRoutes(app: App): void {
  app.openapi(getChangesRoute, async context =>
    context.json(await getChangePage(context.var.dependencies, context.var.shopId, context.req.valid('query')), 200),
  );
}
