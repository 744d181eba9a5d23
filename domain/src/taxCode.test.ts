import { normalizeTaxCode } from './taxCode';

test.each([
  ['0199999014', '0199999014'],
  ['0199999060', '0199999060'],
  ['0199999014-001', '0199999014-001'],
  ['0199999014001', '0199999014-001'],
  ['001 400 000 001', '001400000001'],
])('accepts %s as %s', (text, expectedTaxCode) => {
  expect(normalizeTaxCode(text)).toBe(expectedTaxCode);
});

test.each(['0199999015', '0199999014-000', '019999901', ''])('rejects "%s"', text => {
  expect(normalizeTaxCode(text)).toBeNull();
});
