import { OpenAPIHono } from '@hono/zod-openapi';
import { routePath } from 'hono/route';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { ApiError } from './ApiError';
import type { AppEnv } from './AppEnv';
import { createValidationError } from './createValidationError';
import { handleError } from './handleError';
import { limitBodySize } from './limitBodySize';
import { limitJsonStructure } from './limitJsonStructure';

export type App = OpenAPIHono<AppEnv>;

/** Creates an app with the middleware and error handling that every route shares, and no routes. */
export function createHttpApp(dependencies: Dependencies): App {
  const app = new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });

  app.use(async (context, next) => {
    const startMs = performance.now();
    const requestId = randomUUID();
    context.set('dependencies', dependencies);
    context.set('requestId', requestId);
    await next();
    // The route pattern is logged instead of the URL, whose query can hold personal data.
    dependencies.logger.info({
      requestId,
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startMs),
    });
  });
  app.use(limitBodySize);
  app.use(limitJsonStructure);
  app.notFound(context =>
    handleError(
      new ApiError(404, 'route_not_found', `No route matches ${context.req.method} ${context.req.path}`),
      context,
    ),
  );
  app.onError(handleError);
  return app;
}
