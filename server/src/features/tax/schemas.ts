import { z } from '@hono/zod-openapi';
import { activityGroups, filingKinds, QUARTER_PATTERN, taxServiceTypes } from '@tiemloc/domain';
import { amountSchema } from '../../http/schemas';

function createKeyedSchema<Key extends string, Value extends z.ZodType>(keys: readonly Key[], valueSchema: Value) {
  return z.object(Object.fromEntries(keys.map(key => [key, valueSchema])) as Record<Key, Value>);
}

const ratesSchema = z.object({ vatBasisPoints: z.int(), pitBasisPoints: z.int() }).openapi('HouseholdRates');
const filingRuleSchema = z.object({ form: z.string(), dueMonthCount: z.int() }).openapi('FilingRule');

const yearRulesSchema = z.object({
  effectiveFrom: z.iso.date(),
  exemptThresholdVnd: z.int(),
  revenueMethodCeilingVnd: z.int(),
  profitPitPercent: z.int(),
  rates: createKeyedSchema(activityGroups, ratesSchema),
  pitReduction: z.object({ percent: z.int(), maxRevenueVnd: z.int() }).nullable(),
  filings: createKeyedSchema(filingKinds, filingRuleSchema),
  legalReferences: z.array(z.string()),
});

export const taxRulesSchema = z
  .object({
    years: z.array(yearRulesSchema),
    nonWorkingDates: z.array(z.iso.date()),
    packages: z.array(z.object({ type: z.enum(taxServiceTypes), priceVnd: z.int() })),
  })
  .openapi('TaxRules');

export const quarterParamsSchema = z.object({
  quarter: z.string().regex(QUARTER_PATTERN, 'Expected a quarter such as 2027-Q1'),
});
export const outsideRevenueInputSchema = z.object({ revenueVnd: amountSchema }).openapi('OutsideRevenueInput');
/** `id` is the quarter. */
export const outsideRevenueSchema = z.object({ id: z.string(), revenueVnd: z.int() }).openapi('OutsideRevenue');

export type OutsideRevenue = z.infer<typeof outsideRevenueSchema>;
