import { createMiddleware } from 'hono/factory';
import { ApiError } from '../../http/ApiError';
import type { AppEnv } from '../../http/AppEnv';
import { getBearerToken } from '../../http/getBearerToken';
import { findAgentByToken, type Agent } from './agents';
import { finishAuditEntry, startAuditEntry } from './auditLog';

const READ_METHODS = ['GET', 'HEAD'];

const requireAgent = createMiddleware<AppEnv & { Variables: { agent: Agent } }, string, { out: { json: unknown } }>(
  async (context, next) => {
    const { database, clock } = context.var.dependencies;
    const agent = await findAgentByToken(database, getBearerToken(context));
    if (!agent) {
      throw new ApiError(401, 'unauthorized', 'The Authorization header must hold a valid bearer agent token');
    }
    context.set('agent', agent);
    if (READ_METHODS.includes(context.req.method)) {
      return next();
    }
    // The entry is committed before the handler runs, so no write exists without one.
    const { pathname, search } = new URL(context.req.url);
    const entryId = await startAuditEntry(database, {
      agentId: agent.id,
      requestId: context.var.requestId,
      method: context.req.method,
      path: pathname + search,
      createdAt: clock.now(),
    });
    await next();
    await finishAuditEntry(database, entryId, context.res.status, context.req.valid('json'));
  },
);

/** Spread into every /operations/* route. It sets `context.var.agent` and records each write in the audit log. */
export const operationsAccess = { tags: ['operations'], security: [{ agentToken: [] }], middleware: requireAgent };
