import { limits } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestAgent } from '../agents';
import { listRoutes } from '../openApiRoutes';
import { createTestShop } from '../owners';
import { buildSale } from '../sales';
import { ServerProcess } from '../ServerProcess';
import { createDeployment } from './Deployment';

const HEAP_LIMIT_MB = 160;
const CONCURRENT_REQUEST_COUNT = 4;
const PAYLOAD_BYTES = limits.bodyBytes - 100;

const { server, environment } = await createDeployment();
const serverProcess = new ServerProcess({ ...environment, NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` });

beforeAll(() => serverProcess.start());
afterAll(() => serverProcess.kill());

const nestedArrays = '['.repeat(PAYLOAD_BYTES / 2) + ']'.repeat(PAYLOAD_BYTES / 2);
const nestedObjects = '{"a":'.repeat(PAYLOAD_BYTES / 6) + '1' + '}'.repeat(PAYLOAD_BYTES / 6);
const emptyObjects = `[${'{},'.repeat(PAYLOAD_BYTES / 3)}{}]`;
const zeros = `[${'0,'.repeat(PAYLOAD_BYTES / 2)}0]`;

function sendBody(path: string, token: string, body: RequestInit['body'], method = 'POST'): Promise<number> {
  return serverProcess
    .createClient(token)
    .sendRequest(path, { method, headers: { 'Content-Type': 'application/json' }, body, duplex: 'half' })
    .then(response => response.status);
}

test.each([
  { description: 'nested arrays', value: nestedArrays },
  { description: 'nested objects', value: nestedObjects },
  { description: 'empty objects', value: emptyObjects },
])('concurrent 4 MB bodies of $description return 400 within the heap limit', async ({ value }) => {
  const requests = Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
    sendBody('/auth/verify', '', `{"phone":${value}}`),
  );

  expect(await Promise.all(requests)).toEqual([400, 400, 400, 400]);
});

test('every route with a JSON body returns 400 for 4 MB of nested arrays', async () => {
  const { accessToken } = await createTestShop(server);
  const { token: agentToken } = await createTestAgent(server);

  for (const { name, path, method } of listRoutes(server.app).filter(route => route.jsonBodySchema)) {
    const token = path.startsWith('/operations/') ? agentToken : accessToken;
    expect(await sendBody(path, token, nestedArrays, method), name).toBe(400);
  }
});

test('every list in a JSON body returns 400 within the heap limit when it has two million elements', async () => {
  const { accessToken } = await createTestShop(server);
  const { token: agentToken } = await createTestAgent(server);

  for (const route of listRoutes(server.app)) {
    const token = route.path.startsWith('/operations/') ? agentToken : accessToken;
    const path = route.path.replace(/\{\w+\}/g, randomUUID());
    const { properties = {} } = route.schemasByName[route.jsonBodySchema?.$ref?.replace(/.*\//, '') ?? ''] ?? {};
    for (const [field] of Object.entries(properties).filter(([, schema]) => schema.type === 'array')) {
      expect(await sendBody(path, token, `{"${field}":${zeros}}`, route.method), `${route.name} ${field}`).toBe(400);
    }
  }
});

test('a body above the limit that declares no length returns 413', async () => {
  const body = new Blob([Buffer.alloc(limits.bodyBytes + 1, ' ')]).stream();

  expect(await sendBody('/auth/verify', '', body)).toBe(413);
});

test('a valid batch near the body limit is accepted within the heap limit', async () => {
  const { accessToken } = await createTestShop(server);
  const sales = Array.from({ length: 500 }, () => buildSale({ lines: Array.from({ length: 55 }, () => ({})) }));

  expect(await sendBody('/sales/sync', accessToken, JSON.stringify({ sales }))).toBe(200);
});
