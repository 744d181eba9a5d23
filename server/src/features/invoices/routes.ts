import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { createFileResponse, describeFileResponses, mimeTypes } from '../../http/fileResponse';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { operationsAccess } from '../operations/operationsAccess';
import { cancelInvoice } from './cancelInvoice';
import { getInvoice, getInvoicePage } from './findInvoices';
import { getArchivedXml, getInvoicePdf, getInvoiceXml, XML_MIME_TYPE } from './invoiceFiles';
import { issueInvoice } from './issueInvoice';
import {
  archivedInvoiceSchema,
  invoiceInputSchema,
  invoiceKeySchema,
  invoicePageSchema,
  invoiceSchema,
  invoicesQuerySchema,
} from './schemas';

const issueInvoiceRoute = createRoute({
  ...shopAccess,
  operationId: 'issueInvoice',
  summary: "Starts the sale's invoice or retries its rejected one; returns a pending or issued one unchanged",
  method: 'post',
  path: '/invoices',
  request: { body: describeJsonBody(invoiceInputSchema) },
  responses: describeJsonResponses(invoiceSchema),
});

const listInvoicesRoute = createRoute({
  ...shopAccess,
  operationId: 'listInvoices',
  summary: 'Returns one page of invoices, newest first',
  method: 'get',
  path: '/invoices',
  request: { query: invoicesQuerySchema },
  responses: describeJsonResponses(invoicePageSchema),
});

const getInvoiceRoute = createRoute({
  ...shopAccess,
  operationId: 'getInvoice',
  summary: 'Returns an invoice with its lines and adjustments',
  method: 'get',
  path: '/invoices/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(invoiceSchema),
});

const cancelInvoiceRoute = createRoute({
  ...shopAccess,
  operationId: 'cancelInvoice',
  summary: 'Starts the negative adjustment that cancels an issued invoice',
  method: 'post',
  path: '/invoices/{id}/cancel',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(invoiceSchema),
});

const getPdfRoute = createRoute({
  ...shopAccess,
  operationId: 'getInvoicePdf',
  summary: 'Returns the printed form of an issued or cancelled invoice',
  method: 'get',
  path: '/invoices/{id}/pdf',
  request: { params: idParamsSchema },
  responses: describeFileResponses(mimeTypes.pdf),
});

const getXmlRoute = createRoute({
  ...shopAccess,
  operationId: 'getInvoiceXml',
  summary: 'Returns the signed XML of an issued or cancelled invoice',
  method: 'get',
  path: '/invoices/{id}/xml',
  request: { params: idParamsSchema },
  responses: describeFileResponses(XML_MIME_TYPE),
});

const getArchivedInvoiceRoute = createRoute({
  ...operationsAccess,
  operationId: 'getArchivedInvoice',
  summary: "Returns an issued invoice's XML, also after its shop was deleted",
  method: 'get',
  path: '/operations/archived-invoice',
  request: { query: invoiceKeySchema },
  responses: describeJsonResponses(archivedInvoiceSchema),
});

export function registerInvoiceRoutes(app: App): void {
  app.openapi(issueInvoiceRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await issueInvoice(dependencies, shopId, context.req.valid('json')), 200);
  });

  app.openapi(listInvoicesRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await getInvoicePage(dependencies.database, shopId, context.req.valid('query')), 200);
  });

  app.openapi(getInvoiceRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await getInvoice(dependencies.database, shopId, context.req.valid('param').id), 200);
  });

  app.openapi(cancelInvoiceRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await cancelInvoice(dependencies, shopId, context.req.valid('param').id), 200);
  });

  app.openapi(getPdfRoute, async context => {
    const { dependencies, shopId } = context.var;
    return createFileResponse(await getInvoicePdf(dependencies.database, shopId, context.req.valid('param').id));
  });

  app.openapi(getXmlRoute, async context => {
    const { dependencies, shopId } = context.var;
    return createFileResponse(await getInvoiceXml(dependencies.database, shopId, context.req.valid('param').id));
  });

  app.openapi(getArchivedInvoiceRoute, async context => {
    const xml = await getArchivedXml(context.var.dependencies.database, context.req.valid('query'));
    return context.json({ xml }, 200);
  });
}
