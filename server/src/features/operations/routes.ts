import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses } from '../../http/routeParts';
import { getAuditLogPage } from './auditLog';
import { operationsAccess } from './operationsAccess';
import { auditLogPageSchema, auditLogQuerySchema } from './schemas';

const getAuditLogRoute = createRoute({
  ...operationsAccess,
  operationId: 'getAuditLog',
  summary: "Lists the agents' writes, newest first",
  method: 'get',
  path: '/operations/audit-log',
  request: { query: auditLogQuerySchema },
  responses: describeJsonResponses(auditLogPageSchema),
});

export function registerOperationsRoutes(app: App): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'agentToken', { type: 'http', scheme: 'bearer' });

  app.openapi(getAuditLogRoute, async context =>
    context.json(await getAuditLogPage(context.var.dependencies.database, context.req.valid('query')), 200),
  );
}
