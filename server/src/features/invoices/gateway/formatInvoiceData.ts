import { calculateInvoiceTotals, calculateTotalsByVatRate, type InvoiceLine } from '@tiemloc/domain';
import {
  CONSUMER_BUYER_NAME,
  formatAdjustmentNote,
  formatAmountInWords,
  formDigits,
  formTitles,
  type AdjustmentReason,
  type InvoiceAdjustment,
  type InvoiceBuyer,
  type InvoiceDocument,
} from '../InvoiceDocument';
import { formatElement, formatFields } from './xml';

// The tax authority defines the element names and their order. docs/invoices.md explains the main ones.

export const FORMAT_VERSION = '2.1.1';
export const INVOICE_DATA_ID = 'invoice-data';

const MAX_PERSON_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 400;
const GOODS_LINE_TYPE = 1;
const ADJUSTMENT_RELATION = 2;
const RELATED_INVOICE_TYPE = 5;
const adjustmentReasonCodes: Record<AdjustmentReason, number> = { return: 5, cancellation: 13 };

function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

function formatAdjustment(adjustment: InvoiceAdjustment): string {
  const { form, series, number, date } = adjustment.original;
  return formatElement(
    'TTHDLQuan',
    formatFields({
      TCHDon: ADJUSTMENT_RELATION,
      LHDCLQuan: RELATED_INVOICE_TYPE,
      KHMSHDCLQuan: formDigits[form],
      KHHDCLQuan: series,
      SHDCLQuan: number,
      NLHDCLQuan: date,
      LDDCTThe: adjustmentReasonCodes[adjustment.reason],
      GChu: formatAdjustmentNote(adjustment),
    }),
  );
}

function formatHeader({ form, series, number, date, content }: InvoiceDocument, providerTaxCode: string): string {
  return formatElement(
    'TTChung',
    formatFields({
      PBan: FORMAT_VERSION,
      THDon: formTitles[form],
      KHMSHDon: formDigits[form],
      KHHDon: series,
      SHDon: number,
      NLap: date,
      [form === 'vat' ? 'HDCTTChinh' : 'HDDCKPTQuan']: 0,
      DVTTe: 'VND',
      HTTToan: content.paymentMethod,
      MSTTCGP: providerTaxCode,
    }),
    content.adjustment && formatAdjustment(content.adjustment),
  );
}

function formatBuyerFields(buyer: InvoiceBuyer | null): string {
  if (buyer?.taxCode) {
    return formatFields({ Ten: buyer.name, MST: buyer.taxCode, DChi: buyer.address });
  }
  const name = truncateText(buyer?.name ?? CONSUMER_BUYER_NAME, MAX_PERSON_NAME_LENGTH);
  return formatFields({ DChi: buyer?.address ?? null, HVTNMHang: name });
}

function formatLine(line: InvoiceLine, index: number): string {
  return formatElement(
    'HHDVu',
    formatFields({
      TChat: GOODS_LINE_TYPE,
      STT: index + 1,
      THHDVu: line.name,
      DVTinh: line.unit,
      SLuong: line.qty,
      DGia: line.unitPriceVnd,
      STCKhau: line.discountVnd === 0 ? null : line.discountVnd,
      ThTien: line.amountVnd,
      TSuat: line.vatRate === null ? null : `${line.vatRate}%`,
    }),
  );
}

function formatTotals({ form, content }: InvoiceDocument): string {
  const { amountVnd, vatVnd, totalVnd } = calculateInvoiceTotals(content.lines);
  const rateElements = calculateTotalsByVatRate(content.lines).map(totals =>
    formatElement(
      'LTSuat',
      formatFields({ TSuat: `${totals.vatRate}%`, ThTien: totals.amountVnd, TThue: totals.vatVnd }),
    ),
  );
  return formatElement(
    'TToan',
    form === 'vat' && formatElement('THTTLTSuat', ...rateElements),
    form === 'vat' && formatFields({ TgTCThue: amountVnd, TgTThue: vatVnd }),
    formatFields({ TgTTTBSo: totalVnd, TgTTTBChu: formatAmountInWords(totalVnd) }),
  );
}

/** Returns DLHDon, the element that the seller signs. `providerTaxCode` identifies the operator of this software. */
export function formatInvoiceData(document: InvoiceDocument, providerTaxCode: string): string {
  const { sellerName, sellerAddress, buyer, lines } = document.content;
  const seller = {
    Ten: sellerName,
    MST: document.sellerTaxCode,
    DChi: truncateText(sellerAddress, MAX_ADDRESS_LENGTH),
  };
  const body = formatElement(
    'NDHDon',
    formatElement('NBan', formatFields(seller)),
    formatElement('NMua', formatBuyerFields(buyer)),
    formatElement('DSHHDVu', ...lines.map(formatLine)),
    formatTotals(document),
  );
  return `<DLHDon Id="${INVOICE_DATA_ID}">${formatHeader(document, providerTaxCode)}${body}</DLHDon>`;
}
