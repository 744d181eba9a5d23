/** The path of an order that is not cancelled. */
export const orderSteps = ['placed', 'confirmed', 'shipping', 'delivered', 'received'] as const;
export const orderStatuses = [...orderSteps, 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** The statuses that operations sets, in order. */
export const deliveryStatuses = ['confirmed', 'shipping', 'delivered'] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

export type OrderActor = 'owner' | 'operations';

export function isOrderOpen(status: OrderStatus): boolean {
  return status !== 'received' && status !== 'cancelled';
}

/** Returns undefined when operations cannot advance the order. */
export function getNextDeliveryStatus(status: OrderStatus): DeliveryStatus | undefined {
  return deliveryStatuses[orderStatuses.indexOf(status)];
}

export function isOrderTransitionAllowed(from: OrderStatus, to: OrderStatus, actor: OrderActor): boolean {
  if (actor === 'owner') {
    return (from === 'placed' && to === 'cancelled') || (from === 'delivered' && to === 'received');
  }
  return to === 'cancelled' ? isOrderOpen(from) : to === getNextDeliveryStatus(from);
}

export function formatOrderNumber(number: number): string {
  return `NH-${String(number).padStart(4, '0')}`;
}
