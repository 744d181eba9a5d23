import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { drawFortune } from './drawFortune';
import { fortuneDrawInputSchema, fortuneDrawSchema } from './schemas';

const drawFortuneRoute = createRoute({
  ...shopAccess,
  operationId: 'drawFortune',
  summary: "Records the shop's draw for a lunar day 1 or 15; a repeat returns the first draw",
  method: 'post',
  path: '/fortune-draws',
  request: { body: describeJsonBody(fortuneDrawInputSchema) },
  responses: describeJsonResponses(fortuneDrawSchema),
});

export function registerFortuneRoutes(app: App): void {
  app.openapi(drawFortuneRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await drawFortune(dependencies, shopId, context.req.valid('json').drawnAt), 200);
  });
}
