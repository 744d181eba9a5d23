import { isOrderTransitionAllowed, orderStatuses, type OrderActor } from './orderStatus';

function listAllowedTransitions(actor: OrderActor): string[] {
  return orderStatuses.flatMap(from =>
    orderStatuses.filter(to => isOrderTransitionAllowed(from, to, actor)).map(to => `${from} > ${to}`),
  );
}

test('the owner can only cancel a placed order and receive a delivered one', () => {
  expect(listAllowedTransitions('owner')).toEqual(['placed > cancelled', 'delivered > received']);
});

test('operations advances one step at a time and cancels before receipt', () => {
  expect(listAllowedTransitions('operations')).toEqual([
    'placed > confirmed',
    'placed > cancelled',
    'confirmed > shipping',
    'confirmed > cancelled',
    'shipping > delivered',
    'shipping > cancelled',
    'delivered > cancelled',
  ]);
});
