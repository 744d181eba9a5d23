import {
  decrementOrderQuantity,
  findOrderQuantityError,
  incrementOrderQuantity,
  roundUpOrderQuantity,
} from './orderQuantity';

const rules = { packSize: 12, minQty: 20 };

test.each([
  [24, null],
  [36, null],
  [10, 'not_pack_multiple'],
  [25, 'not_pack_multiple'],
  [24.5, 'not_pack_multiple'],
  [12, 'below_minimum'],
  [0, 'below_minimum'],
])('qty %d in packs of 12 with a minimum of 20 has the error %s', (qty, expectedError) => {
  expect(findOrderQuantityError(qty, rules)).toBe(expectedError);
});

test.each([
  [0, 24],
  [24, 24],
  [25, 36],
])('qty %d rounds up to %d', (qty, expectedQty) => {
  expect(roundUpOrderQuantity(qty, rules)).toBe(expectedQty);
});

test.each([
  [0, 24],
  [24, 36],
  [35.5, 36],
])('qty %d increments to %d', (qty, expectedQty) => {
  expect(incrementOrderQuantity(qty, rules)).toBe(expectedQty);
});

test.each([
  [36, 24],
  [25, 24],
  [24, 0],
  [0, 0],
])('qty %d decrements to %d', (qty, expectedQty) => {
  expect(decrementOrderQuantity(qty, rules)).toBe(expectedQty);
});
