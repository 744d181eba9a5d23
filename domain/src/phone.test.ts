import { normalizePhone } from './phone';

test.each(['0912345678', '84912345678', '+84 912 345 678', '0912.345.678', '+84 (0)912-345-678', '912345678'])(
  'normalizes %s to E.164',
  text => {
    expect(normalizePhone(text)).toBe('+84912345678');
  },
);

test.each(['0842345678', '842345678', '84842345678'])('keeps the carrier prefix 84 in %s', text => {
  expect(normalizePhone(text)).toBe('+84842345678');
});

test.each(['', '091234567', '09123456789', '0212345678', '+1 912 345 678'])('rejects "%s"', text => {
  expect(normalizePhone(text)).toBeNull();
});
