import { z } from '@hono/zod-openapi';

/** Its id is the order's id. */
export const stampEventSchema = z
  .object({ id: z.string(), orderId: z.string(), stamps: z.int(), at: z.iso.datetime() })
  .openapi('StampEvent');

export type StampEvent = z.infer<typeof stampEventSchema>;
