import {
  deliveryStatuses,
  findProvince,
  formatOrderNumber,
  formatVnd,
  getNextDeliveryStatus,
  orderStatuses,
} from '@tiemloc/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { OperationsOrder, OperationsOrderPage, PurchaseOrder } from '../../features/orders/schemas';
import type { CliContext } from '../CliContext';
import { appendNextCursor, formatInstant, formatTable } from '../formatTable';

const NUMBER_HELP = 'the order number, such as NH-0218 or 218';

function parseOrderNumber(text: string): number {
  const digits = /^(?:NH-?)?(\d+)$/i.exec(text)?.[1];
  if (digits === undefined) {
    throw new InvalidArgumentError(`Expected ${NUMBER_HELP}.`);
  }
  return Number(digits);
}

function formatOrders(orders: OperationsOrder[]): string {
  return formatTable(orders, {
    Order: order => formatOrderNumber(order.number),
    Placed: order => formatInstant(order.createdAt),
    Status: order => order.status,
    Shop: order => order.shop.name,
    Supplier: order => order.supplierName,
    Total: order => formatVnd(order.totalVnd),
    Payment: order => order.payMethod,
  });
}

function formatOrderDetail(order: OperationsOrder): string {
  const delivery = formatTable([order.shop], {
    Phone: shop => shop.phone,
    Address: shop => shop.address,
    Province: shop => findProvince(shop.province)?.name,
  });
  const lines = formatTable(order.lines, {
    Product: line => line.name,
    Quantity: line => `${line.qty} ${line.product.unit}`,
    Price: line => formatVnd(line.unitPriceVnd),
  });
  return [formatOrders([order]), delivery, lines].join('\n\n');
}

export function registerOrderCommands(program: Command, { client, printResult }: CliContext): void {
  const group = program.command('orders').description('follow and move purchase orders');

  async function getOrderByNumber(number: number): Promise<OperationsOrder> {
    const { orders } = await client.request<OperationsOrderPage>('GET', '/operations/orders', { query: { number } });
    if (!orders[0]) {
      throw new Error(`Order ${formatOrderNumber(number)} does not exist`);
    }
    return orders[0];
  }

  async function postTransition(path: string, body: object): Promise<void> {
    const order = await client.request<PurchaseOrder>('POST', path, { body });
    printResult(order, `${formatOrderNumber(order.number)} is ${order.status}.`);
  }

  group
    .command('list')
    .description('list orders, newest first')
    .addOption(new Option('--status <status>', 'only this status').choices(orderStatuses))
    .option('--shop <id>', 'only this shop')
    .option('--limit <count>', 'orders to list (default: 50)')
    .option('--cursor <number>', 'only orders older than this one', parseOrderNumber)
    .action(async ({ shop, ...query }: { status?: string; shop?: string; limit?: string; cursor?: number }) => {
      const page = await client.request<OperationsOrderPage>('GET', '/operations/orders', {
        query: { ...query, shopId: shop },
      });
      const table = formatOrders(page.orders);
      printResult(page, appendNextCursor(table, 'Older orders', page.nextCursor));
    });

  group
    .command('show')
    .description("print an order's lines and delivery address")
    .argument('<number>', NUMBER_HELP, parseOrderNumber)
    .action(async (number: number) => {
      const order = await getOrderByNumber(number);
      printResult(order, formatOrderDetail(order));
    });

  group
    .command('advance')
    .description(`move an order one step: placed, ${deliveryStatuses.join(', ')}`)
    .argument('<number>', NUMBER_HELP, parseOrderNumber)
    .addOption(
      new Option('--to <status>', 'the expected new status, which makes a repeat safe').choices(deliveryStatuses),
    )
    .action(async (number: number, { to }: { to?: string }) => {
      const order = await getOrderByNumber(number);
      const status = to ?? getNextDeliveryStatus(order.status);
      if (status === undefined) {
        throw new Error(
          `Order ${formatOrderNumber(number)} has status ${order.status}, which operations cannot advance`,
        );
      }
      await postTransition(`/operations/orders/${order.id}/advance`, { status });
    });

  group
    .command('cancel')
    .description('cancel an order that has not been received')
    .argument('<number>', NUMBER_HELP, parseOrderNumber)
    .requiredOption('--reason <text>', 'shown to the owner')
    .action(async (number: number, { reason }: { reason: string }) => {
      await postTransition(`/operations/orders/${(await getOrderByNumber(number)).id}/cancel`, { reason });
    });
}
