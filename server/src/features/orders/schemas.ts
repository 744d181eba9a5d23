import { z } from '@hono/zod-openapi';
import { deliveryStatuses, limits, MAX_LINES_PER_CHECKOUT, orderPayMethods, orderStatuses } from '@tiemloc/domain';
import { amountSchema, createListSchema, createTextSchema, idSchema, priceSchema } from '../../http/schemas';
import { pageLimitSchema } from '../../pagination';
import { catalogProductSchema } from '../catalog/schemas';
import { factorSchema } from '../items/schemas';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

const checkoutLineSchema = z.object({
  productId: idSchema,
  qty: z.int().min(1).max(limits.qty),
  /** The price that the owner saw. */
  unitPriceVnd: priceSchema.optional(),
});

export const checkoutSchema = z
  .object({
    lines: createListSchema(checkoutLineSchema, MAX_LINES_PER_CHECKOUT)
      .refine(lines => lines.length > 0, 'Expected at least 1 line')
      .refine(lines => new Set(lines.map(line => line.productId)).size === lines.length, 'A productId is repeated'),
    payMethod: z.enum(orderPayMethods).default('cash'),
    voucherId: idSchema.nullish(),
    /** Required with a voucher when the lines have several suppliers. */
    voucherSupplierId: idSchema.nullish(),
    expectedTotalVnd: amountSchema.optional(),
  })
  .openapi('Checkout');

export const checkoutHeadersSchema = z.object({
  'Idempotency-Key': createTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

export const stockTargetSchema = z.object({ itemId: idSchema, factor: factorSchema }).openapi('StockTarget');

/** Its id is the catalog product's id. */
export const productLinkSchema = z.object({ id: z.string(), ...stockTargetSchema.shape }).openapi('ProductLink');

const orderLineSchema = z
  .object({
    productId: z.string(),
    name: z.string(),
    qty: z.int(),
    unitPriceVnd: z.int(),
    /** The product at checkout. */
    product: catalogProductSchema,
    /** The item that took the line into stock, and that item's cost before and after. Null until receipt. */
    receipt: z.object({ ...stockTargetSchema.shape, previousCostVnd: z.int().nullable(), costVnd: z.int() }).nullable(),
  })
  .openapi('OrderLine');

const statusChangeSchema = z.object({ status: z.enum(orderStatuses), at: z.iso.datetime() });

export const purchaseOrderSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    number: z.int(),
    supplierId: z.string(),
    supplierName: z.string(),
    lines: z.array(orderLineSchema),
    subtotalVnd: z.int(),
    discountVnd: z.int(),
    totalVnd: z.int(),
    voucherId: z.string().nullable(),
    payMethod: z.enum(orderPayMethods),
    status: z.enum(orderStatuses),
    statusHistory: z.array(statusChangeSchema),
    cancelReason: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .openapi('PurchaseOrder');

export const purchaseOrderListSchema = z.object({ orders: z.array(purchaseOrderSchema) }).openapi('PurchaseOrderList');

export const orderLineParamsSchema = z.object({ id: idSchema, productId: idSchema });

const orderNumberSchema = z.coerce.number().int().min(1).optional().openapi({ type: 'integer' });

export const operationsOrderQuerySchema = z.object({
  status: z.enum(orderStatuses).optional(),
  shopId: idSchema.optional(),
  number: orderNumberSchema,
  cursor: orderNumberSchema,
  limit: pageLimitSchema,
});

const operationsOrderSchema = z
  .object({
    ...purchaseOrderSchema.shape,
    shop: z.object({ name: z.string(), address: z.string(), province: z.string(), phone: z.string() }),
  })
  .openapi('OperationsOrder');

export const operationsOrderPageSchema = z
  .object({ orders: z.array(operationsOrderSchema), nextCursor: z.int().nullable() })
  .openapi('OperationsOrderPage');

export const orderAdvanceSchema = z.object({ status: z.enum(deliveryStatuses) }).openapi('OrderAdvance');

export const orderCancellationSchema = z
  .object({ reason: createTextSchema(limits.reasonLength) })
  .openapi('OrderCancellation');

export type Checkout = z.infer<typeof checkoutSchema>;
export type ProductLink = z.infer<typeof productLinkSchema>;
export type OrderLine = z.infer<typeof orderLineSchema>;
export type OrderStatusChange = z.infer<typeof statusChangeSchema>;
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;
export type PurchaseOrderList = z.infer<typeof purchaseOrderListSchema>;
export type OperationsOrder = z.infer<typeof operationsOrderSchema>;
export type OperationsOrderQuery = z.infer<typeof operationsOrderQuerySchema>;
export type OperationsOrderPage = z.infer<typeof operationsOrderPageSchema>;
