import { expect, test } from 'vitest';
import { isDateFormatCode } from './isDateFormat';

test.each(['dd/mm/yyyy', '[$-42A]d/m/yy;@', '"Ngày" d "tháng" m', 'h:mm\\ AM/PM', '[h]', 'mm:ss.000'])(
  '%s is a date format',
  formatCode => {
    expect(isDateFormatCode(formatCode)).toBe(true);
  },
);

test.each(['General', '@', '#,##0 d', '#,##0 "đ"', '0\\d', '[Red]0.0', '"a;d"0', '0.00E+00'])(
  '%s is not a date format',
  formatCode => {
    expect(isDateFormatCode(formatCode)).toBe(false);
  },
);

test('the letters that pad an accounting format are not date tokens', () => {
  expect(isDateFormatCode('_-* #,##0\\ _D_M_-;\\-* #,##0\\ _D_M_-;_-* "-"\\ _D_M_-;_-@_-')).toBe(false);
});
