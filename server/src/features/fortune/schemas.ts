import { z } from '@hono/zod-openapi';
import { instantSchema } from '../../http/schemas';

export const fortuneDrawInputSchema = z.object({ drawnAt: instantSchema }).openapi('FortuneDrawInput');

export const fortuneDrawSchema = z
  .object({ id: z.string(), lunarKey: z.string(), slipId: z.int(), drawnAt: z.string() })
  .openapi('FortuneDraw');
