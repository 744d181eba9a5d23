import type { InvoiceLine } from './invoiceAmounts';
import { calculateSum, scaleRoundHalfUp } from './money';
import { convertFromThousandths, convertToThousandths } from './quantity';
import type { ReturnLine } from './saleReturns';

/** Splits an invoice's lines, which are in the order of the sale's, by `returnLines`. Both parts omit empty lines. */
export function splitInvoiceLines(
  invoiceLines: readonly InvoiceLine[],
  returnLines: readonly ReturnLine[],
): { returnedLines: InvoiceLine[]; remainingLines: InvoiceLine[] } {
  const parts = invoiceLines.map((line, index) => {
    const matches = returnLines.filter(returnLine => returnLine.lineIndex === index);
    const soldThousandths = convertToThousandths(line.qty);
    const thousandths = calculateSum(matches.map(match => convertToThousandths(match.qty)));
    const vatVnd = line.vatRate === null ? 0 : calculateSum(matches.map(match => match.vatVnd));
    const amountVnd = calculateSum(matches.map(match => match.refundVnd)) - vatVnd;
    const discountVnd = scaleRoundHalfUp(line.discountVnd, thousandths, soldThousandths);
    return {
      returned: { ...line, qty: convertFromThousandths(thousandths), discountVnd, amountVnd, vatVnd },
      remaining: {
        ...line,
        qty: convertFromThousandths(soldThousandths - thousandths),
        discountVnd: line.discountVnd - discountVnd,
        amountVnd: line.amountVnd - amountVnd,
        vatVnd: line.vatVnd - vatVnd,
      },
    };
  });
  return {
    returnedLines: parts.map(part => part.returned).filter(line => line.qty > 0),
    remainingLines: parts.map(part => part.remaining).filter(line => line.qty > 0),
  };
}
