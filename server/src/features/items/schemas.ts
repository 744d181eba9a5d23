import { z } from '@hono/zod-openapi';
import { limits, vatRates } from '@tiemloc/domain';
import { createListSchema, createTextSchema, decimalSchema, priceSchema } from '../../http/schemas';

// Without the explicit enum, OpenAPI would list only the first rate. A union of literals parses more slowly.
export const vatRateSchema = z
  .literal(vatRates, `Expected one of ${vatRates.join(', ')}`)
  .openapi('VatRate', { type: 'number', enum: [...vatRates] });

export const factorSchema = decimalSchema.positive().max(limits.unitFactor);

const barcodesSchema = createListSchema(createTextSchema(limits.barcodeLength), limits.barcodesPerUnit);

const sellingUnitSchema = z
  .object({
    unit: createTextSchema(limits.unitLength),
    factor: factorSchema,
    sellPriceVnd: priceSchema,
    barcodes: barcodesSchema,
  })
  .openapi('SellingUnit');

const requiredFields = {
  name: createTextSchema(limits.nameLength),
  unit: createTextSchema(limits.unitLength),
  sellPriceVnd: priceSchema,
  vatRate: vatRateSchema,
};

const optionalFieldsSchema = z.object({
  category: createTextSchema(limits.categoryLength).nullable(),
  picture: createTextSchema(limits.nameLength).nullable(),
  barcodes: barcodesSchema,
  sellingUnits: createListSchema(sellingUnitSchema, limits.sellingUnitsPerItem),
});

export const itemInputSchema = z
  .object({ ...requiredFields, ...optionalFieldsSchema.partial().shape })
  .openapi('ItemInput');

export const itemSchema = z
  .object({
    id: z.string(),
    ...requiredFields,
    ...optionalFieldsSchema.shape,
    needsPrice: z.boolean(),
    deleted: z.boolean(),
  })
  .openapi('Item');

export const shopItemSchema = itemSchema.extend({ shopId: z.string(), stock: z.number() }).openapi('ShopItem');

export type SellingUnit = z.infer<typeof sellingUnitSchema>;
export type ItemInput = z.infer<typeof itemInputSchema>;
export type Item = z.infer<typeof itemSchema>;
export type ShopItem = z.infer<typeof shopItemSchema>;
