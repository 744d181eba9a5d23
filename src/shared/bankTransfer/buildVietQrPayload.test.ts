import { buildVietQrPayload, formatTransferNote } from './buildVietQrPayload';

test('encodes the bank, account, amount and note', () => {
  const transfer = { bankBin: '970422', accountNumber: '0000123456789', amountVnd: 150_000, note: 'DH000123' };

  expect(buildVietQrPayload(transfer)).toBe(
    '00020101021238570010A00000072701270006970422011300001234567890208QRIBFTTA530370454061500005802VN62120808DH0001236304AC0A',
  );
});

test('keeps the leading zeros of the checksum', () => {
  const transfer = { bankBin: '970415', accountNumber: '100000000001', amountVnd: 876_000, note: 'Thanh toan don 42' };

  expect(buildVietQrPayload(transfer)).toBe(
    '00020101021238560010A0000007270126000697041501121000000000010208QRIBFTTA530370454068760005802VN62210817Thanh toan don 42630400AE',
  );
});

test('a note is reduced to 25 ASCII characters', () => {
  expect(formatTransferNote('Chị Đào trả nợ tháng Chạp năm nay')).toBe('Chi Dao tra no thang Chap');
});
