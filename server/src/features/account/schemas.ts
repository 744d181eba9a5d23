import { z } from '@hono/zod-openapi';
import { codeRequestSchema } from '../auth/schemas';

export const deletionPolicySchema = z.object({ windowDays: z.int() }).openapi('DeletionPolicy');

const deletionRequestSchema = z
  .object({
    userId: z.string(),
    phone: z.string(),
    shopName: z.string().nullable(),
    requestedAt: z.iso.datetime(),
    dueAt: z.iso.datetime(),
  })
  .openapi('DeletionRequest');

/** A header, because a proxy's access log would record a phone number in the URL. */
export const deletionRequestHeadersSchema = z.object({ 'Account-Phone': codeRequestSchema.shape.phone.optional() });

export const deletionRequestListSchema = z
  .object({ requests: z.array(deletionRequestSchema) })
  .openapi('DeletionRequestList');

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type DeletionRequestList = z.infer<typeof deletionRequestListSchema>;
