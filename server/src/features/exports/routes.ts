import { createRoute, z } from '@hono/zod-openapi';
import { countDaysBetween } from '@tiemloc/domain';
import pLimit from 'p-limit';
import type { App } from '../../http/createHttpApp';
import { createFileResponse, describeFileResponses, mimeTypes } from '../../http/fileResponse';
import { dateSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { exportDebts } from './exportDebts';
import { exportItems } from './exportItems';
import { exportSales } from './exportSales';

const MAX_RANGE_DAYS = 31;

const rangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['to'],
    message: `Must be on or after from, and within ${MAX_RANGE_DAYS} days of it`,
  });

const exportItemsRoute = createRoute({
  ...shopAccess,
  operationId: 'exportItems',
  summary: 'Returns the items as a workbook that the item import reads',
  method: 'get',
  path: '/exports/items',
  responses: describeFileResponses(mimeTypes.xlsx),
});

const exportSalesRoute = createRoute({
  ...shopAccess,
  operationId: 'exportSales',
  summary: 'Returns the sales of an inclusive date range as a workbook',
  method: 'get',
  path: '/exports/sales',
  request: { query: rangeSchema },
  responses: describeFileResponses(mimeTypes.xlsx),
});

const exportDebtsRoute = createRoute({
  ...shopAccess,
  operationId: 'exportDebts',
  summary: "Returns each customer's debt and its history as a workbook",
  method: 'get',
  path: '/exports/debts',
  responses: describeFileResponses(mimeTypes.xlsx),
});

/** An export holds its rows in memory, some 50 MB for a large shop, so further ones wait. */
const runExport = pLimit(2);

async function createWorkbookResponse(name: string, renderWorkbook: () => Promise<Buffer>): Promise<Response> {
  return createFileResponse({ name, mimeType: mimeTypes.xlsx, content: await runExport(renderWorkbook) });
}

export function registerExportRoutes(app: App): void {
  app.openapi(exportItemsRoute, context =>
    createWorkbookResponse('hang-hoa.xlsx', () => exportItems(context.var.dependencies, context.var.shopId)),
  );

  app.openapi(exportSalesRoute, context =>
    createWorkbookResponse('ban-hang.xlsx', () =>
      exportSales(context.var.dependencies, context.var.shopId, context.req.valid('query')),
    ),
  );

  app.openapi(exportDebtsRoute, context =>
    createWorkbookResponse('so-no.xlsx', () => exportDebts(context.var.dependencies, context.var.shopId)),
  );
}
