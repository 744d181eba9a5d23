import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { registerSignatureOperationsRoutes } from './operations/routes';
import { listOfferedPackages } from './packages';
import { requestSignature } from './requestSignature';
import { packageListSchema, signatureInputSchema, signatureRequestSchema } from './schemas';

const listPackagesRoute = createRoute({
  ...shopAccess,
  operationId: 'listSignaturePackages',
  summary: 'Lists the signature packages on offer',
  method: 'get',
  path: '/signature-packages',
  responses: describeJsonResponses(packageListSchema),
});

const requestSignatureRoute = createRoute({
  ...shopAccess,
  operationId: 'requestSignature',
  summary: 'Requests a digital signature; repeating the open request returns it',
  method: 'post',
  path: '/signature-requests',
  request: { body: describeJsonBody(signatureInputSchema) },
  responses: describeJsonResponses(signatureRequestSchema),
});

export function registerSignatureRoutes(app: App): void {
  app.openapi(listPackagesRoute, async context =>
    context.json({ packages: await listOfferedPackages(context.var.dependencies.database) }, 200),
  );

  app.openapi(requestSignatureRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await requestSignature(dependencies, shopId, context.req.valid('json')), 200);
  });

  registerSignatureOperationsRoutes(app);
}
