import { z } from '@hono/zod-openapi';
import { catalogProductSchema } from '../catalog/schemas';

const reorderCandidateSchema = z
  .object({
    itemId: z.string(),
    /** Sold on an average day, in thousandths of the item's base unit. */
    dailyThousandths: z.int(),
    /** The cheapest active product that restocks the item. One unit of it is `factor` base units of the item. */
    offer: z.object({ product: catalogProductSchema, factor: z.number() }).nullable(),
  })
  .openapi('ReorderCandidate');

export const reorderCandidateListSchema = z
  .object({ candidates: z.array(reorderCandidateSchema) })
  .openapi('ReorderCandidateList');

export type ReorderCandidate = z.infer<typeof reorderCandidateSchema>;
export type ReorderCandidateList = z.infer<typeof reorderCandidateListSchema>;
