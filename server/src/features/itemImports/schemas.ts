import { z } from '@hono/zod-openapi';
import { importFields, itemImportLimits, limits, NO_COLUMN, type ImportField } from '@tiemloc/domain';
import { createListSchema, decimalSchema, idSchema, priceSchema } from '../../http/schemas';
import { MAX_COLUMN_COUNT } from '../../spreadsheets/Sheet';
import { itemSchema } from '../items/schemas';

function createFieldShape<Schema>(schema: Schema): Record<ImportField, Schema> {
  return Object.fromEntries(importFields.map(field => [field, schema])) as Record<ImportField, Schema>;
}

export const stockSchema = decimalSchema.min(-limits.baseQty).max(limits.baseQty);

export const mappingOverridesSchema = z.object(
  createFieldShape(
    z.coerce
      .number()
      .int()
      .min(NO_COLUMN)
      .max(MAX_COLUMN_COUNT - 1)
      .optional()
      .describe(`A zero-based column index that replaces the detected one, or ${NO_COLUMN} for no column`),
  ),
);

export const itemFieldsSchema = itemSchema.pick({
  name: true,
  unit: true,
  sellPriceVnd: true,
  vatRate: true,
  category: true,
  barcodes: true,
  sellingUnits: true,
});

const importItemSchema = z
  .object({
    id: idSchema,
    fingerprint: z.string().regex(/^[0-9a-f]{32}$/),
    status: z.enum(['new', 'updated', 'unchanged']),
    ...itemFieldsSchema.shape,
    stock: stockSchema.describe('Applied only to an item whose stock has never moved'),
    costVnd: priceSchema.nullable().describe('Applied only to an item whose cost is unknown'),
  })
  .openapi('ImportItem');

const previewItemSchema = z
  .object({ ...importItemSchema.shape, barcode: z.string().nullable().describe('The first of barcodes') })
  .openapi('PreviewItem');

const rowErrorSchema = z
  .object({
    rowNumber: z.int(),
    column: z.string().nullable().describe('The header, or null when the error concerns the whole row'),
    code: z.string(),
    message: z.string(),
    value: z.string().optional().describe('The rejected text'),
    otherRowNumber: z.int().optional().describe('The earlier row that this one repeats'),
    otherItemName: z.string().optional().describe("The shop's item that already has the barcode"),
  })
  .openapi('ImportRowError');

export const importPreviewSchema = z
  .object({
    columns: z.array(z.object({ header: z.string(), sample: z.string() }).openapi('ImportColumn')),
    mapping: z.object(createFieldShape(z.int())).openapi('ColumnMapping'),
    missingFields: z.array(z.enum(importFields)).describe('Required fields without a column. No row is read then'),
    items: z.array(previewItemSchema),
    rowErrors: z.array(rowErrorSchema),
  })
  .openapi('ImportPreview');

export const importBatchSchema = z
  .object({
    items: createListSchema(importItemSchema, itemImportLimits.itemsPerBatch).refine(
      items => new Set(items.map(item => item.id)).size === items.length,
      'Each id must occur once',
    ),
  })
  .openapi('ImportBatch');

export type MappingOverrides = z.infer<typeof mappingOverridesSchema>;
export type ItemFields = z.infer<typeof itemFieldsSchema>;
export type ImportItem = z.infer<typeof importItemSchema>;
export type ImportRowError = z.infer<typeof rowErrorSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
