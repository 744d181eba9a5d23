import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { recordDebtEntry } from './recordDebtEntry';
import { saveCustomer } from './saveCustomer';
import { customerInputSchema, customerSchema, debtEntryInputSchema, debtEntrySchema } from './schemas';
import { voidDebtEntry } from './voidDebtEntry';

const saveCustomerRoute = createRoute({
  ...shopAccess,
  operationId: 'saveCustomer',
  summary: 'Creates or replaces a customer',
  method: 'put',
  path: '/customers/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(customerInputSchema) },
  responses: describeJsonResponses(customerSchema),
});

const recordDebtEntryRoute = createRoute({
  ...shopAccess,
  operationId: 'recordDebtEntry',
  summary: 'Records an opening balance or a repayment; idempotent by its id',
  method: 'post',
  path: '/debt-entries',
  request: { body: describeJsonBody(debtEntryInputSchema) },
  responses: describeJsonResponses(debtEntrySchema),
});

const voidDebtEntryRoute = createRoute({
  ...shopAccess,
  operationId: 'voidDebtEntry',
  summary: 'Voids an opening balance or a repayment, once',
  method: 'post',
  path: '/debt-entries/{id}/void',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(debtEntrySchema),
});

export function registerCustomerRoutes(app: App): void {
  app.openapi(saveCustomerRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await saveCustomer(dependencies, shopId, id, context.req.valid('json')), 200);
  });

  app.openapi(recordDebtEntryRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await recordDebtEntry(dependencies, shopId, context.req.valid('json')), 200);
  });

  app.openapi(voidDebtEntryRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await voidDebtEntry(dependencies, shopId, context.req.valid('param').id), 200);
  });
}
