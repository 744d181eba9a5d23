import { z } from '@hono/zod-openapi';
import { limits } from '@tiemloc/domain';
import { createListSchema, createTextSchema, priceSchema } from '../../http/schemas';

export const MAX_BATCH_SIZE = 500;
const MAX_CODE_LENGTH = 64;
const MAX_URL_LENGTH = 1000;
const MAX_QUERY_LENGTH = 200;

const codeSchema = createTextSchema(MAX_CODE_LENGTH);

export const supplierInputSchema = z
  .object({ code: codeSchema, name: createTextSchema(limits.nameLength), verified: z.boolean().default(false) })
  .openapi('SupplierInput');

export const supplierSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    name: z.string(),
    verified: z.boolean(),
    categories: z.array(z.string()),
  })
  .openapi('Supplier');

export const productInputSchema = z
  .object({
    supplierCode: codeSchema,
    sku: codeSchema,
    name: createTextSchema(limits.nameLength),
    category: createTextSchema(limits.categoryLength),
    unit: createTextSchema(limits.unitLength),
    packName: createTextSchema(limits.unitLength).default('thùng'),
    packSize: z.int().min(1).max(limits.unitFactor),
    priceVnd: priceSchema.min(1),
    minQty: z.int().min(1).max(limits.qty).default(1),
    barcode: createTextSchema(limits.barcodeLength).nullable().default(null),
    imageUrl: createTextSchema(MAX_URL_LENGTH)
      .regex(/^(https:\/\/|\/)\S+$/, 'Must be an https URL or a path on the API server')
      .nullable()
      .default(null),
    active: z.boolean().default(true),
    popularity: z.int32().min(0).default(0),
  })
  .openapi('CatalogProductInput');

export const catalogProductSchema = z
  .object({
    id: z.string(),
    supplierId: z.string(),
    supplierName: z.string(),
    supplierVerified: z.boolean(),
    name: z.string(),
    category: z.string(),
    unit: z.string(),
    packName: z.string(),
    packSize: z.int(),
    priceVnd: z.int(),
    minQty: z.int(),
    barcode: z.string().nullable(),
    imageUrl: z.string().nullable(),
    active: z.boolean(),
    popularity: z.int(),
    createdAt: z.string(),
  })
  .openapi('CatalogProduct');

export const supplierBatchSchema = z
  .object({ suppliers: createListSchema(supplierInputSchema, MAX_BATCH_SIZE) })
  .openapi('SupplierBatch');
export const supplierQuerySchema = z.object({ code: codeSchema.optional() });
export const supplierListSchema = z.object({ suppliers: z.array(supplierSchema) }).openapi('SupplierList');

export const productBatchSchema = z
  .object({ products: createListSchema(productInputSchema, MAX_BATCH_SIZE) })
  .openapi('CatalogProductBatch');
export const productListSchema = z.object({ products: z.array(catalogProductSchema) }).openapi('CatalogProductList');

export const productDetailSchema = z
  .object({ product: catalogProductSchema, otherOffers: z.array(catalogProductSchema) })
  .openapi('CatalogProductDetail');

export const catalogQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).optional(),
  category: createTextSchema(limits.categoryLength).or(z.literal('')).optional(),
  cursor: z.string().max(MAX_QUERY_LENGTH).optional(),
});

export const catalogPageSchema = z
  .object({ products: z.array(catalogProductSchema), nextCursor: z.string().nullable() })
  .openapi('CatalogPage');

const categorySchema = z.object({ name: z.string(), imageUrl: z.string().nullable() }).openapi('CatalogCategory');

export const catalogOverviewSchema = z
  .object({ categories: z.array(categorySchema), supplierCount: z.int() })
  .openapi('CatalogOverview');

export type CatalogQuery = z.infer<typeof catalogQuerySchema>;
export type CatalogPage = z.infer<typeof catalogPageSchema>;
export type CatalogOverview = z.infer<typeof catalogOverviewSchema>;
export type SupplierInput = z.infer<typeof supplierInputSchema>;
export type Supplier = z.infer<typeof supplierSchema>;
export type ProductInput = z.infer<typeof productInputSchema>;
export type CatalogProduct = z.infer<typeof catalogProductSchema>;
