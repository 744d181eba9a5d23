import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { savePrayerBookmark } from './savePrayerBookmark';
import { prayerBookmarkInputSchema, prayerBookmarkSchema, prayerParamsSchema } from './schemas';

const savePrayerBookmarkRoute = createRoute({
  ...shopAccess,
  operationId: 'savePrayerBookmark',
  summary: 'Sets or clears the bookmark of a prayer',
  method: 'put',
  path: '/prayer-bookmarks/{id}',
  request: { params: prayerParamsSchema, body: describeJsonBody(prayerBookmarkInputSchema) },
  responses: describeJsonResponses(prayerBookmarkSchema),
});

export function registerPrayerRoutes(app: App): void {
  app.openapi(savePrayerBookmarkRoute, async context => {
    const { dependencies, shopId } = context.var;
    const bookmark = { ...context.req.valid('param'), ...context.req.valid('json') };
    return context.json(await savePrayerBookmark(dependencies, shopId, bookmark), 200);
  });
}
