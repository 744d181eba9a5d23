import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { deleteCalendarEvent } from './deleteCalendarEvent';
import { saveCalendarEvent } from './saveCalendarEvent';
import { calendarEventInputSchema, calendarEventSchema } from './schemas';

const saveCalendarEventRoute = createRoute({
  ...shopAccess,
  operationId: 'saveCalendarEvent',
  summary: 'Creates or replaces a calendar event',
  method: 'put',
  path: '/calendar-events/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(calendarEventInputSchema) },
  responses: describeJsonResponses(calendarEventSchema),
});

const deleteCalendarEventRoute = createRoute({
  ...shopAccess,
  operationId: 'deleteCalendarEvent',
  summary: 'Marks a calendar event as deleted',
  method: 'delete',
  path: '/calendar-events/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(calendarEventSchema),
});

export function registerCalendarRoutes(app: App): void {
  app.openapi(saveCalendarEventRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await saveCalendarEvent(dependencies, shopId, id, context.req.valid('json')), 200);
  });

  app.openapi(deleteCalendarEventRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await deleteCalendarEvent(dependencies, shopId, context.req.valid('param').id), 200);
  });
}
