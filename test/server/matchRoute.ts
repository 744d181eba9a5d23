import type { InternalAxiosRequestConfig } from 'axios';
import openApi from '../../server/openapi.json';
import { HttpError, type EndpointName } from './types';

interface Operation {
  operationId: string;
  security?: unknown;
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: { $ref?: string } } | undefined> };
}

const routes = Object.entries(openApi.paths as Record<string, Record<string, Operation>>).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method,
      operation,
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
);

/** The code generator names a JSON body after its schema, in camel case. */
function readBodyArgs({ requestBody }: Operation, data: unknown): object {
  const schemaName = requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1);
  return schemaName
    ? { [schemaName.charAt(0).toLowerCase() + schemaName.slice(1)]: JSON.parse(data as string) as unknown }
    : { body: data };
}

/** Finds the request's operation in the server's OpenAPI document, and rebuilds the endpoint's arguments. */
export function matchRoute(request: InternalAxiosRequestConfig): {
  endpoint: EndpointName;
  requiresToken: boolean;
  args: object;
} {
  const url = request.url ?? '';
  const route = routes.find(({ method, pattern }) => method === request.method && pattern.test(url));
  if (!route) {
    throw new HttpError(404, 'route_not_found');
  }
  const { operation, pattern } = route;
  const headerArgs = (operation.parameters ?? [])
    .filter(parameter => parameter.in === 'header')
    .map(({ name }) => [name, request.headers.get(name)] as const);
  return {
    endpoint: operation.operationId as EndpointName,
    requiresToken: operation.security !== undefined,
    args: {
      ...pattern.exec(url)?.groups,
      ...(request.params as object),
      ...Object.fromEntries(headerArgs),
      ...readBodyArgs(operation, request.data),
    },
  };
}
