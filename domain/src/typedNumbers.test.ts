import { formatQuantity, formatVnd } from './numberFormat';
import { parseTypedPrice, parseTypedQuantity } from './typedNumbers';

test.each([
  ['11000', 11_000],
  ['11.000', 11_000],
  ['11,000', 11_000],
  ['11 000', 11_000],
  ['11k', 11_000],
  ['11,5K', 11_500],
  ['1,5tr', 1_500_000],
  ['1.250.000 đ', 1_250_000],
  [formatVnd(38_000), 38_000],
  ['0', 0],
])('parses the price %s as %d', (text, expectedVnd) => {
  expect(parseTypedPrice(text)).toBe(expectedVnd);
});

test.each(['', '11.5', '1.000,000', '-5000', '1e5', 'mười', '11.00'])('rejects the price "%s"', text => {
  expect(parseTypedPrice(text)).toBeNull();
});

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 2 ', 2],
  ['0.125', 0.125],
  ['1,005', 1.005],
  [',5', 0.5],
  [formatQuantity(1500.25), 1500.25],
])('parses the quantity %s as %d', (text, expectedQty) => {
  expect(parseTypedQuantity(text)).toBe(expectedQty);
});

test.each(['', '1.500', '1,2345', '-1', '1,2,3', 'hai'])('rejects the quantity "%s"', text => {
  expect(parseTypedQuantity(text)).toBeNull();
});
