import { expect, test } from 'vitest';
import { parseAmountVnd, parseCode, parseFlag, parseQuantity, parseText } from './cellParsers';

test.each([
  ['38.000 đ', 38_000],
  ['38,000', 38_000],
  ['38\u00a0000 ₫', 38_000],
  ['VND 38,000', 38_000],
  ['38k', 38_000],
  ['38.000,00', 38_000],
  ['1,000,000.0', 1_000_000],
  [7700.000000000001, 7700],
])('the amount %s is %d VND', (cell, expectedVnd) => {
  expect(parseAmountVnd(cell)).toBe(expectedVnd);
});

test.each([
  ['38,5', 'not a whole number'],
  [38.5, 'not a whole number'],
  ['1.000.00', 'not a number'],
  ['$38', 'not a number'],
  ['liên hệ', 'not a number'],
])('the amount %s is rejected as %s', (cell, expectedMessage) => {
  expect(() => parseAmountVnd(cell)).toThrow(expectedMessage);
});

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['0,125', 0.125],
  ['-3', -3],
  ['1.234,5', 1234.5],
  ['1,234,567', 1_234_567],
  [1.234, 1.234],
])('the quantity %s is %d', (cell, expectedQty) => {
  expect(parseQuantity(cell)).toBe(expectedQty);
});

test.each(['1.500', '1,500'])('the quantity %s is rejected with both readings', cell => {
  expect(() => parseQuantity(cell)).toThrow('can mean 1500 or 1.5');
});

test.each([
  ['0012345678905', '0012345678905'],
  ['="0012345678905"', '0012345678905'],
  ["'0012345678905", '0012345678905'],
  [8934563138165, '8934563138165'],
])('the code %s is %s', (cell, expectedCode) => {
  expect(parseCode(cell)).toBe(expectedCode);
});

test.each(['8.93456E+12', '8,93456E+12', 1e17])('the code %s is rejected as rounded', cell => {
  expect(() => parseCode(cell)).toThrow('has lost digits');
});

test.each([
  ['Có', true],
  ['Y', true],
  [1, true],
  ['KHÔNG', false],
  [false, false],
])('the flag %s is %s', (cell, expectedFlag) => {
  expect(parseFlag(cell)).toBe(expectedFlag);
});

test('an unknown flag is rejected', () => {
  expect(() => parseFlag('maybe')).toThrow('"maybe" is not one of');
});

test('text is composed and its white space collapsed', () => {
  expect(parseText(' Đường\n cát '.normalize('NFD'))).toBe('Đường cát');
});
