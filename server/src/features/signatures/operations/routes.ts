import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../../http/routeParts';
import { idParamsSchema } from '../../../http/schemas';
import { operationsAccess } from '../../operations/operationsAccess';
import { listRequestsByStatus } from '../findSignatureRequests';
import { listPackages, savePackage } from '../packages';
import {
  credentialSchema,
  packageInputSchema,
  packageListSchema,
  packageParamsSchema,
  packageSchema,
  rejectionSchema,
  signatureQuerySchema,
  signatureRequestListSchema,
  signatureRequestSchema,
  verificationSchema,
} from '../schemas';
import { activateRequest, rejectRequest, startVerification } from './reviewRequest';

const listPackagesRoute = createRoute({
  ...operationsAccess,
  operationId: 'listAllSignaturePackages',
  summary: 'Lists the signature packages, withdrawn ones included',
  method: 'get',
  path: '/operations/signature-packages',
  responses: describeJsonResponses(packageListSchema),
});

const savePackageRoute = createRoute({
  ...operationsAccess,
  operationId: 'saveSignaturePackage',
  summary: 'Creates or replaces a signature package',
  method: 'put',
  path: '/operations/signature-packages/{id}',
  request: { params: packageParamsSchema, body: describeJsonBody(packageInputSchema) },
  responses: describeJsonResponses(packageSchema),
});

const listRequestsRoute = createRoute({
  ...operationsAccess,
  operationId: 'listSignatureRequests',
  summary: 'Lists the 200 oldest signature requests with a status; by default, the open ones',
  method: 'get',
  path: '/operations/signature-requests',
  request: { query: signatureQuerySchema },
  responses: describeJsonResponses(signatureRequestListSchema),
});

const verifyRoute = createRoute({
  ...operationsAccess,
  operationId: 'verifySignatureRequest',
  summary: "Starts the verification, and returns the whole ID number and the owner's phone",
  method: 'post',
  path: '/operations/signature-requests/{id}/verify',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(verificationSchema),
});

const rejectRoute = createRoute({
  ...operationsAccess,
  operationId: 'rejectSignatureRequest',
  summary: 'Rejects an open request with a reason that the owner sees',
  method: 'post',
  path: '/operations/signature-requests/{id}/reject',
  request: { params: idParamsSchema, body: describeJsonBody(rejectionSchema) },
  responses: describeJsonResponses(signatureRequestSchema),
});

const activateRoute = createRoute({
  ...operationsAccess,
  operationId: 'activateSignatureRequest',
  summary: "Activates an open request by installing the shop's certificate and private key",
  method: 'post',
  path: '/operations/signature-requests/{id}/activate',
  request: { params: idParamsSchema, body: describeJsonBody(credentialSchema) },
  responses: describeJsonResponses(signatureRequestSchema),
});

export function registerSignatureOperationsRoutes(app: App): void {
  app.openapi(listPackagesRoute, async context =>
    context.json({ packages: await listPackages(context.var.dependencies.database) }, 200),
  );

  app.openapi(savePackageRoute, async context => {
    const signaturePackage = { ...context.req.valid('param'), ...context.req.valid('json') };
    return context.json(await savePackage(context.var.dependencies.database, signaturePackage), 200);
  });

  app.openapi(listRequestsRoute, async context => {
    const { status } = context.req.valid('query');
    const { database } = context.var.dependencies;
    const requests = await listRequestsByStatus(database, status ? [status] : ['submitted', 'verifying']);
    return context.json({ requests }, 200);
  });

  app.openapi(verifyRoute, async context =>
    context.json(await startVerification(context.var.dependencies, context.req.valid('param').id), 200),
  );

  app.openapi(rejectRoute, async context => {
    const { id } = context.req.valid('param');
    return context.json(await rejectRequest(context.var.dependencies, id, context.req.valid('json').reason), 200);
  });

  app.openapi(activateRoute, async context => {
    const { id } = context.req.valid('param');
    return context.json(await activateRequest(context.var.dependencies, id, context.req.valid('json')), 200);
  });
}
