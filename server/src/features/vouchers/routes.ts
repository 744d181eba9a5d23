import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { operationsAccess } from '../operations/operationsAccess';
import { claimVoucher } from './claimVoucher';
import { listClaimableVouchers } from './listClaimableVouchers';
import {
  shopVoucherSchema,
  voucherClaimSchema,
  voucherCodeParamsSchema,
  voucherInputSchema,
  voucherListSchema,
  voucherSchema,
  voucherUpdateSchema,
} from './schemas';
import { createVoucher, listVouchers, updateVoucher } from './voucherOperations';

const listClaimableVouchersRoute = createRoute({
  ...shopAccess,
  operationId: 'listClaimableVouchers',
  summary: 'Lists the current vouchers that the shop has not claimed',
  method: 'get',
  path: '/vouchers',
  responses: describeJsonResponses(voucherListSchema),
});

const claimVoucherRoute = createRoute({
  ...shopAccess,
  operationId: 'claimVoucher',
  summary: 'Claims a voucher by its code, once for each shop',
  method: 'post',
  path: '/vouchers/claim',
  request: { body: describeJsonBody(voucherClaimSchema) },
  responses: describeJsonResponses(shopVoucherSchema),
});

const listVouchersRoute = createRoute({
  ...operationsAccess,
  operationId: 'listVouchers',
  summary: 'Lists all vouchers, latest end date first',
  method: 'get',
  path: '/operations/vouchers',
  responses: describeJsonResponses(voucherListSchema),
});

const createVoucherRoute = createRoute({
  ...operationsAccess,
  operationId: 'createVoucher',
  summary: 'Creates a voucher; idempotent by its code',
  method: 'post',
  path: '/operations/vouchers',
  request: { body: describeJsonBody(voucherInputSchema) },
  responses: describeJsonResponses(voucherSchema),
});

const updateVoucherRoute = createRoute({
  ...operationsAccess,
  operationId: 'updateVoucher',
  summary: "Sets a voucher's remaining claims, or whether it is listed",
  method: 'patch',
  path: '/operations/vouchers/{code}',
  request: { params: voucherCodeParamsSchema, body: describeJsonBody(voucherUpdateSchema) },
  responses: describeJsonResponses(voucherSchema),
});

export function registerVoucherRoutes(app: App): void {
  app.openapi(listClaimableVouchersRoute, async context =>
    context.json({ vouchers: await listClaimableVouchers(context.var.dependencies, context.var.shopId) }, 200),
  );

  app.openapi(claimVoucherRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await claimVoucher(dependencies, shopId, context.req.valid('json').code), 200);
  });

  app.openapi(listVouchersRoute, async context =>
    context.json({ vouchers: await listVouchers(context.var.dependencies.database) }, 200),
  );

  app.openapi(createVoucherRoute, async context =>
    context.json(await createVoucher(context.var.dependencies.database, context.req.valid('json')), 200),
  );

  app.openapi(updateVoucherRoute, async context => {
    const { database } = context.var.dependencies;
    return context.json(await updateVoucher(database, context.req.valid('param').code, context.req.valid('json')), 200);
  });
}
