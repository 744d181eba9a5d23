import { findOrderQuantityError } from '@tiemloc/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { CatalogProduct } from '../catalog/schemas';
import type { Checkout, OrderLine } from './schemas';

/** `changedLines` holds the current products, so that the device can update its cart. */
export function createCartChangedError(message: string, lines: OrderLine[]): ApiError {
  const changedLines = lines.map(({ productId, product }) => ({ productId, product }));
  return new ApiError(409, 'cart_changed', message, { changedLines });
}

function assertProductsUnchanged(lines: OrderLine[], checkout: Checkout): void {
  const changedLines = lines.filter(({ product }, index) => {
    const expectedPriceVnd = checkout.lines[index]?.unitPriceVnd ?? product.priceVnd;
    return !product.active || product.priceVnd !== expectedPriceVnd;
  });
  if (changedLines.length > 0) {
    const productIds = changedLines.map(line => line.productId).join(', ');
    throw createCartChangedError(`These products are inactive or have a new price: ${productIds}`, changedLines);
  }
}

function assertQuantitiesValid(lines: OrderLine[]): void {
  const invalidLines = lines.filter(({ qty, product }) => findOrderQuantityError(qty, product) !== null);
  if (invalidLines.length > 0) {
    const messages = invalidLines.map(
      ({ qty, product: { id, packSize, minQty } }) =>
        `qty ${qty} of product ${id} must be a multiple of packSize ${packSize} and at least minQty ${minQty}`,
    );
    const changedLines = invalidLines.map(({ productId, product }) => ({ productId, product }));
    throw new ApiError(422, 'order_quantity_invalid', messages.join('; '), { changedLines });
  }
}

/** Prices the checkout's lines from `products`, and throws when one of them cannot be ordered as sent. */
export function createOrderLines(checkout: Checkout, products: CatalogProduct[]): OrderLine[] {
  const productsById = new Map(products.map(product => [product.id, product]));
  const lines = checkout.lines.map(({ productId, qty }): OrderLine => {
    const product = productsById.get(productId);
    if (!product) {
      throw createNotFoundError('CatalogProduct', productId);
    }
    return { productId, name: product.name, qty, unitPriceVnd: product.priceVnd, product, receipt: null };
  });
  assertProductsUnchanged(lines, checkout);
  assertQuantitiesValid(lines);
  return lines;
}
