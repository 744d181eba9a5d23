import { z } from '@hono/zod-openapi';
import { limits } from '@tiemloc/domain';
import { createTextSchema, idSchema } from '../../http/schemas';

export const voiceTranscriptSchema = z
  .object({ transcript: z.string().max(limits.transcriptLength) })
  .openapi('VoiceTranscript');

const voiceSuggestionSchema = z.object({ itemId: z.string(), unit: z.string() }).openapi('VoiceSuggestion');

const voiceLineSchema = z
  .object({
    itemId: z.string().nullable().describe('Null when no item or several items fit'),
    name: z.string(),
    unit: z.string().nullable().describe("The item's base unit or one of its selling units"),
    qty: z.number(),
    unitPriceVnd: z.int().describe('For an unmatched line, the spoken price or 0'),
    spokenName: z.string().describe('The words of the transcript that name the item'),
    suggestions: z.array(voiceSuggestionSchema),
  })
  .openapi('VoiceLine');

export const voiceOrderSchema = z.object({ lines: z.array(voiceLineSchema) }).openapi('VoiceOrder');

export const voiceAliasSchema = z
  .object({ phrase: createTextSchema(limits.nameLength), itemId: idSchema })
  .openapi('VoiceAlias');

export type VoiceLine = z.infer<typeof voiceLineSchema>;
export type VoiceOrder = z.infer<typeof voiceOrderSchema>;
export type VoiceAlias = z.infer<typeof voiceAliasSchema>;
