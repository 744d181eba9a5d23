import { z } from '@hono/zod-openapi';
import { limits } from '@tiemloc/domain';
import { createTextSchema } from '../../http/schemas';
import { pageLimitSchema } from '../../pagination';

export const agentNameSchema = createTextSchema(limits.nameLength);

export const auditLogQuerySchema = z.object({
  agentName: agentNameSchema.optional(),
  cursor: z.coerce.number().int().min(1).optional().openapi({ type: 'integer' }),
  limit: pageLimitSchema,
});

const auditEntrySchema = z
  .object({
    id: z.int(),
    agentName: z.string(),
    requestId: z.string(),
    method: z.string(),
    path: z.string(),
    input: z.string().nullable(),
    status: z.int().nullable(),
    createdAt: z.iso.datetime(),
  })
  .openapi('AuditEntry');

export const auditLogPageSchema = z
  .object({ entries: z.array(auditEntrySchema), nextCursor: z.int().nullable() })
  .openapi('AuditLogPage');

export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;
export type AuditLogPage = z.infer<typeof auditLogPageSchema>;
