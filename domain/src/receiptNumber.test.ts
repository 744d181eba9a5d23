import { createReceiptPrefix } from './receiptNumber';

test.each([
  [1, 'A'],
  [9, 'J'],
  [24, 'Z'],
  [25, 'AA'],
  [49, 'BA'],
])('gives sign-in %d the prefix %s', (signInNumber, expectedPrefix) => {
  expect(createReceiptPrefix(signInNumber)).toBe(expectedPrefix);
});
