import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { saveOutsideRevenue } from './outsideRevenues';
import { outsideRevenueInputSchema, outsideRevenueSchema, quarterParamsSchema, taxRulesSchema } from './schemas';
import { taxRules } from './taxRules';

const getTaxRulesRoute = createRoute({
  ...shopAccess,
  operationId: 'getTaxRules',
  summary: 'Returns rates, thresholds and filing rules by effective date, and the support packages',
  method: 'get',
  path: '/tax/rules',
  responses: describeJsonResponses(taxRulesSchema),
});

const saveOutsideRevenueRoute = createRoute({
  ...shopAccess,
  operationId: 'saveOutsideRevenue',
  summary: "Sets a quarter's revenue from outside the app",
  method: 'put',
  path: '/tax/outside-revenues/{quarter}',
  request: { params: quarterParamsSchema, body: describeJsonBody(outsideRevenueInputSchema) },
  responses: describeJsonResponses(outsideRevenueSchema),
});

export function registerTaxRoutes(app: App): void {
  app.openapi(getTaxRulesRoute, context => context.json(taxRules, 200));

  app.openapi(saveOutsideRevenueRoute, async context => {
    const outsideRevenue = { id: context.req.valid('param').quarter, ...context.req.valid('json') };
    return context.json(await saveOutsideRevenue(context.var.dependencies, context.var.shopId, outsideRevenue), 200);
  });
}
