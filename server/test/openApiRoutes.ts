import type { App } from '../src/http/createHttpApp';

/** The OpenAPI 3.0 keywords that the input generator reads. */
export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export interface RouteParameter {
  name: string;
  in: 'path' | 'query' | 'header';
  schema: JsonSchema;
}

interface Operation {
  security?: Record<string, unknown>[];
  parameters?: RouteParameter[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

export interface Route {
  /** Such as "PUT /items/{id}". */
  name: string;
  method: string;
  path: string;
  securityScheme: string | undefined;
  parameters: RouteParameter[];
  jsonBodySchema: JsonSchema | undefined;
  schemasByName: Record<string, JsonSchema>;
}

export function listRoutes(app: App): Route[] {
  const document: unknown = app.getOpenAPIDocument({ openapi: '3.0.3', info: { title: '', version: '' } });
  const { paths, components } = document as OpenApiDocument;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      securityScheme: Object.keys(operation.security?.[0] ?? {})[0],
      parameters: operation.parameters ?? [],
      jsonBodySchema: operation.requestBody?.content['application/json']?.schema,
      schemasByName: components.schemas,
    })),
  );
}
