import { Banks, VietQRStatus, type Bank } from 'vietnam-qr-pay';

/** The banks that can receive a VietQR transfer. A renamed bank shares its BIN with its successor, which wins. */
const banksByBin = new Map(
  Banks.filter(bank => bank.vietQRStatus > Number(VietQRStatus.NOT_SUPPORTED)).map(bank => [bank.bin, bank]),
);

export const receivingBanks: readonly Bank[] = [...banksByBin.values()].filter(bank => !bank.deprecated);

/** Falls back to the BIN for a bank that this release does not list. */
export function getBankName(bankBin: string): string {
  return banksByBin.get(bankBin)?.shortName ?? bankBin;
}
