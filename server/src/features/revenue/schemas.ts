import { z } from '@hono/zod-openapi';
import { countDaysBetween, totalsFields, type Totals } from '@tiemloc/domain';
import { dateSchema } from '../../http/schemas';

const MAX_RANGE_DAYS = 20 * 366;

const totalsShape = Object.fromEntries(totalsFields.map(field => [field, z.int()])) as Record<keyof Totals, z.ZodInt>;

/** `id` is the business date. */
export const dailyTotalsSchema = z.object({ id: z.iso.date(), ...totalsShape }).openapi('DailyTotals');

export const revenueQuerySchema = z
  .object({ from: dateSchema, to: dateSchema, interval: z.enum(['day', 'week', 'month']).default('day') })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['to'],
    message: `Must be on or after from, and within ${MAX_RANGE_DAYS} days of it`,
  });

export const revenueSchema = z
  .object({ buckets: z.array(z.object({ startDate: z.iso.date(), ...totalsShape })) })
  .openapi('Revenue');

export type DailyTotals = z.infer<typeof dailyTotalsSchema>;
export type RevenueQuery = z.infer<typeof revenueQuerySchema>;
export type Revenue = z.infer<typeof revenueSchema>;
