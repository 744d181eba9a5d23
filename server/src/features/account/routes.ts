import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { createFileResponse, describeFileResponses } from '../../http/fileResponse';
import { describeJsonResponses, emptyResponseSchema } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess, userAccess } from '../auth/authenticate';
import { operationsAccess } from '../operations/operationsAccess';
import { consumeExportQuota } from './consumeExportQuota';
import { cancelDeletion, listDeletionRequests, requestDeletion } from './deletionRequests';
import { exportAccount } from './exportAccount';
import { deletionPolicySchema, deletionRequestListSchema, deletionRequestHeadersSchema } from './schemas';

const ZIP_MIME_TYPE = 'application/zip';

const exportAccountRoute = createRoute({
  ...shopAccess,
  operationId: 'exportAccount',
  summary: "Returns all of the account's data as a ZIP archive",
  method: 'get',
  path: '/account/export',
  responses: describeFileResponses(ZIP_MIME_TYPE),
});

const getDeletionPolicyRoute = createRoute({
  ...userAccess,
  operationId: 'getDeletionPolicy',
  summary: 'Returns the number of days between a deletion request and the removal of the data',
  method: 'get',
  path: '/account/deletion-policy',
  responses: describeJsonResponses(deletionPolicySchema),
});

const requestDeletionRoute = createRoute({
  ...userAccess,
  operationId: 'requestAccountDeletion',
  summary: 'Locks the account, revokes the tokens of all its devices and schedules its deletion',
  method: 'post',
  path: '/account/deletion',
  responses: describeJsonResponses(emptyResponseSchema),
});

const listDeletionRequestsRoute = createRoute({
  ...operationsAccess,
  operationId: 'listDeletionRequests',
  summary: 'Lists the locked accounts, earliest deletion first',
  method: 'get',
  path: '/operations/account-deletions',
  request: { headers: deletionRequestHeadersSchema },
  responses: describeJsonResponses(deletionRequestListSchema),
});

const cancelDeletionRoute = createRoute({
  ...operationsAccess,
  operationId: 'cancelAccountDeletion',
  summary: "Cancels a user's deletion request within the window, and unlocks the account",
  method: 'post',
  path: '/operations/account-deletions/{id}/cancel',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(emptyResponseSchema),
});

export function registerAccountRoutes(app: App): void {
  app.openapi(exportAccountRoute, async context => {
    await consumeExportQuota(context.var.dependencies, context.var.shopId);
    const content = await exportAccount(context.var.dependencies, context.var.shopId);
    return createFileResponse({ name: 'tiem-loc.zip', mimeType: ZIP_MIME_TYPE, content });
  });

  app.openapi(getDeletionPolicyRoute, context =>
    context.json({ windowDays: context.var.dependencies.settings.deletionWindowDays }, 200),
  );

  app.openapi(requestDeletionRoute, async context => {
    await requestDeletion(context.var.dependencies, context.var.userId);
    return context.json({}, 200);
  });

  app.openapi(listDeletionRequestsRoute, async context => {
    const phone = context.req.valid('header')['Account-Phone'];
    return context.json({ requests: await listDeletionRequests(context.var.dependencies, phone) }, 200);
  });

  app.openapi(cancelDeletionRoute, async context => {
    await cancelDeletion(context.var.dependencies, context.req.valid('param').id);
    return context.json({}, 200);
  });
}
