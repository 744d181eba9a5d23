import { OpenAPIHono } from '@hono/zod-openapi';
import { writeFile } from 'node:fs/promises';
import { registerRoutes } from '../src/app';
import type { AppEnv } from '../src/http/AppEnv';

const app = new OpenAPIHono<AppEnv>();
registerRoutes(app);
const document = app.getOpenAPIDocument({ openapi: '3.0.3', info: { title: 'Tiệm Lộc API', version: '1.0.0' } });
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
