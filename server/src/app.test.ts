// These tests read the routes from the OpenAPI document, so a new route is covered without a change here.
import { limits } from '@tiemloc/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestAgent } from '../test/agents';
import type { ApiClient, ApiResponse } from '../test/ApiClient';
import { createRequestArbitrary } from '../test/createRequestArbitrary';
import { createTestServer } from '../test/createTestServer';
import { expectError } from '../test/expectError';
import { createTestItem } from '../test/items';
import { listRoutes, type Route } from '../test/openApiRoutes';
import { createTestShop } from '../test/owners';
import { createTestSale } from '../test/sales';
import { errorResponseSchema } from './http/routeParts';

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/request-code', 'POST /auth/verify', 'POST /auth/refresh'];
const JSON_TYPE = 'application/json';
const NESTED_ARRAYS = '['.repeat(50_000) + ']'.repeat(50_000);

const server = await createTestServer();
const routes = listRoutes(server.app);

function isOperationsRoute(route: Route): boolean {
  return route.path.startsWith('/operations/');
}

async function createAuthorizedClient(route: Route): Promise<ApiClient> {
  return (await (isOperationsRoute(route) ? createTestAgent(server) : createTestShop(server))).client;
}

function sendRouteRequest(client: ApiClient, route: Route, init: RequestInit = {}): Promise<ApiResponse> {
  return client.sendRequest(route.path.replace(/\{\w+\}/g, randomUUID()), { ...init, method: route.method });
}

function expectClientError({ status, body }: ApiResponse): void {
  expect(String(status)).toMatch(/^4/);
  expect(errorResponseSchema.safeParse(body).error).toBeUndefined();
}

test('only the listed routes are public', () => {
  expect(routes.filter(route => !route.securityScheme).map(route => route.name)).toEqual(PUBLIC_ROUTES);
});

test('an unknown route returns 404 in the error shape', async () => {
  expectError(await server.client.get('/unknown'), 404, 'route_not_found');
});

describe.each(routes.filter(route => route.securityScheme))('access to $method $path', route => {
  test('no token returns 401', async () => {
    expectError(await sendRouteRequest(server.client, route), 401, 'unauthorized');
  });

  test("an owner's token and an agent's token are not interchangeable", async () => {
    const { client } = await (isOperationsRoute(route) ? createTestShop(server) : createTestAgent(server));

    expectError(await sendRouteRequest(client, route), 401, 'unauthorized');
  });
});

describe.each(routes.filter(route => route.jsonBodySchema))('body of $method $path', route => {
  test.each([
    ['malformed JSON', JSON_TYPE, '{"name":'],
    ['an empty body', JSON_TYPE, ''],
    ['null', JSON_TYPE, 'null'],
    ['NUL bytes', JSON_TYPE, '\0\0'],
    ['a wrong content type', 'text/plain', '{}'],
    ['deep nesting', JSON_TYPE, NESTED_ARRAYS],
    ['an oversized body', JSON_TYPE, `{"name":"${'a'.repeat(limits.bodyBytes)}"}`],
  ])('%s returns a 4xx error', async (_description, contentType, body) => {
    const client = await createAuthorizedClient(route);

    expectClientError(await sendRouteRequest(client, route, { headers: { 'Content-Type': contentType }, body }));
  });
});

test.each(routes)('generated input to $method $path succeeds or returns a 4xx error', async route => {
  const { client: ownerClient } = await createTestShop(server);
  const knownIds = [(await createTestItem(ownerClient)).id, (await createTestSale(ownerClient)).id];
  const client = isOperationsRoute(route) ? (await createTestAgent(server)).client : ownerClient;

  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(route, knownIds), async ({ path, body, headers }) => {
      const response = await client.sendJson(route.method, path, body, headers);
      if (response.status !== 200) {
        expectClientError(response);
      }
    }),
    { seed: 20270110, numRuns: Number(process.env.GENERATED_REQUEST_COUNT ?? 60) },
  );
});
