import { z } from '@hono/zod-openapi';

// Published as a plain object, so that the generated client types contain no `any`.
const errorDetailsSchema = z.record(z.string(), z.unknown()).openapi({ type: 'object' });

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: errorDetailsSchema.optional() })
  .openapi('ApiError');

export const errorResponseSchema = z.object({ error: errorSchema, requestId: z.string() }).openapi('ErrorResponse');

type JsonContent<Schema> = {
  'application/json': { schema: Schema };
};

type JsonResponses<Schema> = {
  200: { description: string; content: JsonContent<Schema> };
  default: { description: string; content: JsonContent<typeof errorResponseSchema> };
};

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): { required: true; content: JsonContent<Schema> } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponses<Schema extends z.ZodType>(schema: Schema): JsonResponses<Schema> {
  return {
    200: { description: 'Success', content: { 'application/json': { schema } } },
    default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
  };
}

export const emptyResponseSchema = z.object({}).openapi('EmptyResponse');
