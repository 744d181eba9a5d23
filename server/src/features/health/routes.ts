import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses, emptyResponseSchema } from '../../http/routeParts';

const getHealthRoute = createRoute({
  operationId: 'getHealth',
  summary: 'Succeeds when the database answers',
  method: 'get',
  path: '/health',
  responses: describeJsonResponses(emptyResponseSchema),
});

export function registerHealthRoutes(app: App): void {
  app.openapi(getHealthRoute, async context => {
    await context.var.dependencies.database.execute(sql`select 1`);
    return context.json({}, 200);
  });
}
