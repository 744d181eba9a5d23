import { chooseSignature, isSignatureExpiring } from './signatureRules';

const TAX_CODE = '079175001234';
const signature = { status: 'active', taxCode: TAX_CODE, validUntil: '2027-02-09' } as const;

test.each([
  ['on its last day', signature, TAX_CODE, '2027-02-09', undefined],
  ['after its last day', signature, TAX_CODE, '2027-02-10', 'signature_required'],
  ['under review', { ...signature, status: 'verifying', validUntil: null }, null, '2027-01-10', 'signature_required'],
  ['for a shop without a tax code', signature, null, '2027-01-10', 'tax_code_required'],
  ['for another tax code', signature, '0312345673', '2027-01-10', 'signature_tax_code_mismatch'],
] as const)('choosing a signature %s', (_description, request, taxCode, today, expectedCode) => {
  expect(chooseSignature([request], taxCode, today).violation?.code).toBe(expectedCode);
});

test('a renewal is chosen over the signature that it replaces', () => {
  const renewal = { ...signature, validUntil: '2028-02-09' };

  expect(chooseSignature([signature, renewal], TAX_CODE, '2027-01-10').signature).toBe(renewal);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2027-02-09', true],
  ['2027-02-10', false],
])('on %s, the expiry notice of a signature valid until 2027-02-09 is due: %s', (today, expectedResult) => {
  expect(isSignatureExpiring(signature, today)).toBe(expectedResult);
});
