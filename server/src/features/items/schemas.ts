import { z } from '@hono/zod-openapi';
import { limits, vatRates } from '@tiemloc/domain';
import { createListSchema, createTextSchema, decimalSchema, priceSchema } from '../../http/schemas';

// z.literal(vatRates) would publish only the first rate in OpenAPI.
export const vatRateSchema = z
  .union(
    vatRates.map(rate => z.literal(rate)),
    `Expected one of ${vatRates.join(', ')}`,
  )
  .openapi('VatRate');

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
