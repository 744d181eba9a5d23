import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { createFileResponse, describeFileResponses } from '../../http/fileResponse';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { operationsAccess } from '../operations/operationsAccess';
import { getApplicationByNumber, getPhoto } from './findApplications';
import { decideApplication, listApplications } from './reviewApplications';
import {
  applicationInputSchema,
  applicationNumberParamsSchema,
  applicationQueueQuerySchema,
  applicationQueueSchema,
  decisionSchema,
  displayApplicationSchema,
  photoSchema,
} from './schemas';
import { submitApplication } from './submitApplication';

const PHOTO_MIME_TYPE = 'image/jpeg';

const submitApplicationRoute = createRoute({
  ...shopAccess,
  operationId: 'submitDisplayApplication',
  summary: 'Applies to the display partner program; idempotent by its id',
  method: 'post',
  path: '/display-applications',
  request: { body: describeJsonBody(applicationInputSchema) },
  responses: describeJsonResponses(displayApplicationSchema),
});

const getPhotoRoute = createRoute({
  ...shopAccess,
  operationId: 'getDisplayPhoto',
  summary: "Returns the shelf photo of one of the shop's applications",
  method: 'get',
  path: '/display-applications/{id}/photo',
  request: { params: idParamsSchema },
  responses: describeFileResponses(PHOTO_MIME_TYPE),
});

const listApplicationsRoute = createRoute({
  ...operationsAccess,
  operationId: 'listDisplayApplications',
  summary: 'Lists the display applications that have a status, oldest first',
  method: 'get',
  path: '/operations/display-applications',
  request: { query: applicationQueueQuerySchema },
  responses: describeJsonResponses(applicationQueueSchema),
});

const getPhotoForReviewRoute = createRoute({
  ...operationsAccess,
  operationId: 'getDisplayPhotoForReview',
  summary: "Returns an application's shelf photo",
  method: 'get',
  path: '/operations/display-applications/{number}/photo',
  request: { params: applicationNumberParamsSchema },
  responses: describeJsonResponses(photoSchema),
});

const decideApplicationRoute = createRoute({
  ...operationsAccess,
  operationId: 'decideDisplayApplication',
  summary: 'Approves, activates or rejects a display application',
  method: 'post',
  path: '/operations/display-applications/{number}/decision',
  request: { params: applicationNumberParamsSchema, body: describeJsonBody(decisionSchema) },
  responses: describeJsonResponses(displayApplicationSchema),
});

export function registerDisplayPartnerRoutes(app: App): void {
  app.openapi(submitApplicationRoute, async context =>
    context.json(await submitApplication(context.var.dependencies, context.var.shopId, context.req.valid('json')), 200),
  );

  app.openapi(getPhotoRoute, async context => {
    const { dependencies, shopId } = context.var;
    const content = await getPhoto(dependencies.database, shopId, context.req.valid('param').id);
    return createFileResponse({ name: 'shelf.jpg', mimeType: PHOTO_MIME_TYPE, content });
  });

  app.openapi(listApplicationsRoute, async context =>
    context.json(await listApplications(context.var.dependencies.database, context.req.valid('query')), 200),
  );

  app.openapi(getPhotoForReviewRoute, async context => {
    const { database } = context.var.dependencies;
    const { shopId, id } = await getApplicationByNumber(database, context.req.valid('param').number);
    return context.json({ jpegBase64: (await getPhoto(database, shopId, id)).toString('base64') }, 200);
  });

  app.openapi(decideApplicationRoute, async context => {
    const { number } = context.req.valid('param');
    return context.json(await decideApplication(context.var.dependencies, number, context.req.valid('json')), 200);
  });
}
