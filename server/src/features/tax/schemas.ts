import { z } from '@hono/zod-openapi';
import {
  activityGroups,
  bookFormats,
  filingKinds,
  QUARTER_PATTERN,
  TAX_PERIOD_PATTERN,
  TAX_REQUEST_NOTE_LENGTH,
  taxServiceTypes,
} from '@tiemloc/domain';
import { amountSchema, createTextSchema, idSchema } from '../../http/schemas';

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

const periodSchema = z.string().regex(TAX_PERIOD_PATTERN, 'Expected a year such as 2027 or a quarter such as 2027-Q1');

export const summaryQuerySchema = z.object({ period: periodSchema });

const estimateSchema = z.object({
  isExempt: z.boolean(),
  vatBaseVnd: z.int(),
  vatVnd: z.int(),
  possibleVatVnd: z.int(),
  pit: z
    .object({ baseVnd: z.int(), beforeReductionVnd: z.int(), reductionVnd: z.int(), payableVnd: z.int() })
    .nullable()
    .describe('Null when personal income tax is assessed on profit'),
  totalVnd: z.int(),
});

export const taxSummarySchema = z
  .object({
    period: z.string(),
    salesVnd: z.int(),
    outsideVnd: z.int(),
    revenueVnd: z.int(),
    collectedVatVnd: z.int().describe('The VAT included in sale prices, which a household does not owe'),
    estimate: estimateSchema.nullable().describe('Null for a company and for a year without rules'),
  })
  .openapi('TaxSummary');

export const bookQuerySchema = z.object({ period: periodSchema, format: z.enum(bookFormats) });

export const serviceRequestInputSchema = z
  .object({
    id: idSchema,
    type: z.enum(taxServiceTypes),
    period: periodSchema,
    note: createTextSchema(TAX_REQUEST_NOTE_LENGTH).optional(),
  })
  .refine(({ type, period }) => QUARTER_PATTERN.test(period) === (type === 'declaration'), {
    path: ['period'],
    message: 'A declaration needs a quarter, and a finalization needs a year',
  })
  .openapi('TaxServiceRequestInput');

export const serviceRequestSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    type: z.enum(taxServiceTypes),
    period: z.string(),
    ticketId: z.string(),
  })
  .openapi('TaxServiceRequest');

export type BookQuery = z.infer<typeof bookQuerySchema>;
export type ServiceRequestInput = z.infer<typeof serviceRequestInputSchema>;
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;
export type OutsideRevenue = z.infer<typeof outsideRevenueSchema>;
