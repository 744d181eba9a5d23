import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { listReorderCandidates } from './listReorderCandidates';
import { reorderCandidateListSchema } from './schemas';

const listReorderCandidatesRoute = createRoute({
  ...shopAccess,
  operationId: 'listReorderCandidates',
  summary: 'Lists the items that run out soonest, each with its rate of sale and its cheapest offer',
  method: 'get',
  path: '/reorder-candidates',
  responses: describeJsonResponses(reorderCandidateListSchema),
});

export function registerReorderRoutes(app: App): void {
  app.openapi(listReorderCandidatesRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json({ candidates: await listReorderCandidates(dependencies, shopId) }, 200);
  });
}
