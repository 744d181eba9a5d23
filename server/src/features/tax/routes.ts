import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { createFileResponse, describeFileResponses, mimeTypes } from '../../http/fileResponse';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { exportRevenueBook } from './exportRevenueBook';
import { getTaxSummary } from './getTaxSummary';
import { saveOutsideRevenue } from './outsideRevenues';
import { requestTaxService } from './requestTaxService';
import {
  bookQuerySchema,
  outsideRevenueInputSchema,
  outsideRevenueSchema,
  quarterParamsSchema,
  serviceRequestInputSchema,
  serviceRequestSchema,
  summaryQuerySchema,
  taxSummarySchema,
  taxRulesSchema,
} from './schemas';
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

const getTaxSummaryRoute = createRoute({
  ...shopAccess,
  operationId: 'getTaxSummary',
  summary: "Returns a quarter's or a year's revenue, collected VAT and estimated household tax",
  method: 'get',
  path: '/tax/summary',
  request: { query: summaryQuerySchema },
  responses: describeJsonResponses(taxSummarySchema),
});

const exportRevenueBookRoute = createRoute({
  ...shopAccess,
  operationId: 'exportRevenueBook',
  summary: "Returns a household's revenue book: S1a-HKD when the period is exempt, S2a-HKD otherwise",
  method: 'get',
  path: '/tax/book',
  request: { query: bookQuerySchema },
  responses: describeFileResponses(mimeTypes.xlsx, mimeTypes.pdf),
});

const requestTaxServiceRoute = createRoute({
  ...shopAccess,
  operationId: 'requestTaxService',
  summary: "Opens a support ticket that holds the period's figures; idempotent by id",
  method: 'post',
  path: '/tax/service-requests',
  request: { body: describeJsonBody(serviceRequestInputSchema) },
  responses: describeJsonResponses(serviceRequestSchema),
});

export function registerTaxRoutes(app: App): void {
  app.openapi(getTaxRulesRoute, context => context.json(taxRules, 200));

  app.openapi(saveOutsideRevenueRoute, async context => {
    const outsideRevenue = { id: context.req.valid('param').quarter, ...context.req.valid('json') };
    return context.json(await saveOutsideRevenue(context.var.dependencies, context.var.shopId, outsideRevenue), 200);
  });

  app.openapi(getTaxSummaryRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await getTaxSummary(dependencies, shopId, context.req.valid('query').period), 200);
  });

  app.openapi(exportRevenueBookRoute, async context => {
    const { dependencies, shopId } = context.var;
    return createFileResponse(await exportRevenueBook(dependencies, shopId, context.req.valid('query')));
  });

  app.openapi(requestTaxServiceRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await requestTaxService(dependencies, shopId, context.req.valid('json')), 200);
  });
}
