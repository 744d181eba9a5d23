import fc from 'fast-check';
import type { JsonSchema, Route, RouteParameter } from './openApiRoutes';

export interface GeneratedRequest {
  path: string;
  headers: Record<string, string>;
  body: unknown;
}

const invalidValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(null, true, [], {}, '', ' ', 'a\0b', '\ud800', "'; --", '%', '\\', 'a'.repeat(5000)),
  fc.constantFrom<unknown>(-1, 0.00001, 2 ** 31, 2 ** 53, 1e308, '0000-01-01', '2027-02-30', '9999-12-31T23:59:59Z'),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary({ format, maxLength = 40 }: JsonSchema, knownIds: string[]): fc.Arbitrary<string> {
  switch (format) {
    case 'uuid':
      return fc.oneof(fc.uuid(), ...knownIds.map(id => fc.constant(id)));
    case 'date':
      return fc.constantFrom('2027-01-10', '2027-03-31', '2028-02-29', '1001-01-01', '9997-12-31');
    case 'date-time':
      return fc.constantFrom('2027-01-10T03:00:00Z', '1001-01-01T00:00:00+23:59', '9997-12-31T23:59:59.9999-23:59');
    default:
      // The constants are a valid phone number, province and tax code.
      return fc.oneof(
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: Math.min(maxLength, 10) }),
        fc.constantFrom('0987654321', '79', '0199999014'),
      );
  }
}

function createNumberArbitrary({ minimum = 0, maximum = 1000 }: JsonSchema): fc.Arbitrary<number> {
  return fc.constantFrom(minimum, maximum, Math.max(minimum, 1), Math.min(maximum, 12));
}

function createValidArbitrary(schema: JsonSchema, route: Route, knownIds: string[]): fc.Arbitrary<unknown> {
  const createChild = (child: JsonSchema): fc.Arbitrary<unknown> => createValueArbitrary(child, route, knownIds);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (schema.$ref) {
    return createValidArbitrary(route.schemasByName[schema.$ref.replace(/.*\//, '')] ?? {}, route, knownIds);
  }
  if (alternatives) {
    return fc.oneof(...alternatives.map(alternative => createValidArbitrary(alternative, route, knownIds)));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([key, child]) => [key, createChild(child)] as const);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { maxLength: 3 });
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    default:
      return createStringArbitrary(schema, knownIds);
  }
}

/** Most values match the schema, so that a request with one invalid field reaches the code behind the others. */
function createValueArbitrary(schema: JsonSchema, route: Route, knownIds: string[]): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 6, arbitrary: createValidArbitrary(schema, route, knownIds) },
    { weight: 1, arbitrary: invalidValueArbitrary },
  );
}

function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // The round trip through UTF-8 replaces unpaired surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(text).toString());
}

/** `knownIds` are ids of stored records. */
export function createRequestArbitrary(route: Route, knownIds: string[]): fc.Arbitrary<GeneratedRequest> {
  const createParameters = (location: RouteParameter['in']): fc.Arbitrary<Record<string, string>> =>
    fc.record(
      Object.fromEntries(
        route.parameters
          .filter(parameter => parameter.in === location)
          .map(({ name, schema }) => [name, createValueArbitrary(schema, route, knownIds).map(encodeParameter)]),
      ),
    );
  return fc
    .record({
      pathValues: createParameters('path'),
      queryValues: createParameters('query'),
      headers: createParameters('header'),
      body: route.jsonBodySchema ? createValueArbitrary(route.jsonBodySchema, route, knownIds) : fc.constant(undefined),
    })
    .map(({ pathValues, queryValues, headers, body }) => {
      const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) => pathValues[name] ?? '');
      const query = Object.entries(queryValues).map(([name, value]) => `${name}=${value}`);
      return { path: `${path}?${query.join('&')}`, headers, body };
    });
}
