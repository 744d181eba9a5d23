import { QRPay } from 'vietnam-qr-pay';

const MAX_NOTE_LENGTH = 25;

interface Transfer {
  bankBin: string;
  accountNumber: string;
  amountVnd: number;
  note: string;
}

/** Banking apps accept only a short note of ASCII letters, digits and spaces. */
export function formatTransferNote(note: string): string {
  return note
    .normalize('NFD')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D')
    .replace(/[^A-Za-z0-9 ]/g, '')
    .slice(0, MAX_NOTE_LENGTH)
    .trim();
}

export function buildVietQrPayload({ bankBin, accountNumber, amountVnd, note }: Transfer): string {
  return QRPay.initVietQR({
    bankBin,
    bankNumber: accountNumber,
    amount: String(amountVnd),
    purpose: formatTransferNote(note),
  }).build();
}
