import { cors } from 'hono/cors';
import { registerRoutes } from '../src/app';
import { createHttpApp, type App } from '../src/http/createHttpApp';
import type { DevDependencies } from './createDevDependencies';
import { registerDevRoutes } from './devRoutes';
import { registerInvoiceDevRoutes } from './invoiceDevRoutes';

const LOCALHOST_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production routes, plus /dev/* and CORS for the browser preview. */
export function createDevApp(dependencies: DevDependencies): App {
  const app = createHttpApp(dependencies);
  app.use(cors({ origin: origin => (LOCALHOST_ORIGIN.test(origin) ? origin : null), maxAge: 600 }));
  registerRoutes(app);
  registerDevRoutes(app, dependencies);
  registerInvoiceDevRoutes(app, dependencies);
  return app;
}
