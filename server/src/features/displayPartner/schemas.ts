import { z } from '@hono/zod-openapi';
import { displayLimits, displayStatuses } from '@tiemloc/domain';
import { createTextSchema, idSchema } from '../../http/schemas';
import { pageLimitSchema } from '../../pagination';

const noteSchema = createTextSchema(displayLimits.noteLength);
const numberSchema = z.coerce.number().pipe(z.int32().min(1)).openapi({ type: 'integer' });

export const applicationInputSchema = z
  .object({
    id: idSchema.optional(),
    placement: createTextSchema(displayLimits.placementLength),
    photoBase64: z.string().openapi({ description: `JPEG, PNG or WebP, at most ${displayLimits.photoMegabytes} MiB` }),
  })
  .openapi('DisplayApplicationInput');

export const displayApplicationSchema = z
  .object({
    id: z.string(),
    number: z.int(),
    shopId: z.string(),
    photoUrl: z.string().openapi({ description: "A path on this server that needs the shop's token" }),
    placement: z.string(),
    status: z.enum(displayStatuses),
    benefitNote: z.string().nullable(),
    rejectionReason: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .openapi('DisplayApplication');

export const applicationNumberParamsSchema = z.object({ number: numberSchema });

export const applicationQueueQuerySchema = z.object({
  status: z.enum(displayStatuses).default('submitted'),
  cursor: numberSchema.optional(),
  limit: pageLimitSchema,
});

export const applicationQueueSchema = z
  .object({
    applications: z.array(
      z.object({ ...displayApplicationSchema.shape, shopName: z.string(), address: z.string(), phone: z.string() }),
    ),
    nextCursor: z.int().nullable(),
  })
  .openapi('DisplayApplicationQueue');

export const decisionSchema = z
  .union([
    z.object({ status: z.enum(['approved', 'active']), benefitNote: noteSchema.optional() }),
    z.object({ status: z.literal('rejected'), rejectionReason: noteSchema }),
  ])
  .openapi('DisplayDecision');

export const photoSchema = z.object({ jpegBase64: z.string() }).openapi('DisplayPhoto');

export type ApplicationInput = z.infer<typeof applicationInputSchema>;
export type DisplayApplication = z.infer<typeof displayApplicationSchema>;
export type ApplicationQueueQuery = z.infer<typeof applicationQueueQuerySchema>;
export type ApplicationQueue = z.infer<typeof applicationQueueSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type DisplayPhoto = z.infer<typeof photoSchema>;
