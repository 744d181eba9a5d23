import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { idParamsSchema } from '../../http/schemas';
import { shopAccess } from '../auth/authenticate';
import { productListSchema } from '../catalog/schemas';
import { cancelOrder } from './cancelOrder';
import { getOrder, listOrderProducts } from './findOrders';
import { placeOrders } from './placeOrders';
import { receiveOrder } from './receiveOrder';
import { relinkOrderLine } from './relinkOrderLine';
import {
  checkoutHeadersSchema,
  checkoutSchema,
  orderLineParamsSchema,
  purchaseOrderListSchema,
  purchaseOrderSchema,
  stockTargetSchema,
} from './schemas';

const placeOrdersRoute = createRoute({
  ...shopAccess,
  operationId: 'placeOrders',
  summary: 'Creates one order for each supplier; idempotent by Idempotency-Key',
  method: 'post',
  path: '/orders',
  request: { headers: checkoutHeadersSchema, body: describeJsonBody(checkoutSchema) },
  responses: describeJsonResponses(purchaseOrderListSchema),
});

const getOrderRoute = createRoute({
  ...shopAccess,
  operationId: 'getOrder',
  summary: 'Returns an order',
  method: 'get',
  path: '/orders/{id}',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(purchaseOrderSchema),
});

const listOrderProductsRoute = createRoute({
  ...shopAccess,
  operationId: 'listOrderProducts',
  summary: "Returns an order's products as the catalog lists them now",
  method: 'get',
  path: '/orders/{id}/products',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(productListSchema),
});

const cancelOrderRoute = createRoute({
  ...shopAccess,
  operationId: 'cancelOrder',
  summary: 'Cancels a placed order and returns its voucher',
  method: 'post',
  path: '/orders/{id}/cancel',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(purchaseOrderSchema),
});

const receiveOrderRoute = createRoute({
  ...shopAccess,
  operationId: 'receiveOrder',
  summary: 'Receives a delivered order into stock and awards its stamps, once',
  method: 'post',
  path: '/orders/{id}/receive',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(purchaseOrderSchema),
});

const relinkOrderLineRoute = createRoute({
  ...shopAccess,
  operationId: 'relinkOrderLine',
  summary: "Links a line's product to a shop item, and moves any stock that the line has added",
  method: 'put',
  path: '/orders/{id}/lines/{productId}/item',
  request: { params: orderLineParamsSchema, body: describeJsonBody(stockTargetSchema) },
  responses: describeJsonResponses(purchaseOrderSchema),
});

export function registerOrderRoutes(app: App): void {
  app.openapi(placeOrdersRoute, async context => {
    const { dependencies, shopId } = context.var;
    const key = context.req.valid('header')['Idempotency-Key'];
    return context.json({ orders: await placeOrders(dependencies, shopId, context.req.valid('json'), key) }, 200);
  });

  app.openapi(getOrderRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await getOrder(dependencies.database, shopId, context.req.valid('param').id), 200);
  });

  app.openapi(listOrderProductsRoute, async context => {
    const { dependencies, shopId } = context.var;
    const products = await listOrderProducts(dependencies.database, shopId, context.req.valid('param').id);
    return context.json({ products }, 200);
  });

  app.openapi(cancelOrderRoute, async context => {
    const { dependencies, shopId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await cancelOrder(dependencies, shopId, id, { actor: 'owner' }), 200);
  });

  app.openapi(receiveOrderRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await receiveOrder(dependencies, shopId, context.req.valid('param').id), 200);
  });

  app.openapi(relinkOrderLineRoute, async context => {
    const { dependencies, shopId } = context.var;
    const order = await relinkOrderLine(dependencies, shopId, context.req.valid('param'), context.req.valid('json'));
    return context.json(order, 200);
  });
}
