import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { getRevenue } from './getRevenue';
import { revenueQuerySchema, revenueSchema } from './schemas';

const getRevenueRoute = createRoute({
  ...shopAccess,
  operationId: 'getRevenue',
  summary: 'Returns totals by day, week or month for an inclusive range of UTC+7 dates',
  method: 'get',
  path: '/revenue',
  request: { query: revenueQuerySchema },
  responses: describeJsonResponses(revenueSchema),
});

export function registerRevenueRoutes(app: App): void {
  app.openapi(getRevenueRoute, async context =>
    context.json(await getRevenue(context.var.dependencies, context.var.shopId, context.req.valid('query')), 200),
  );
}
