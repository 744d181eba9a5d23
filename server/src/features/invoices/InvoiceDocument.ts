import { formatInvoiceNumber, type BusinessDate, type InvoiceForm, type InvoiceLine } from '@tiemloc/domain';
import { doReadNumber, ReadingConfig } from 'read-vietnamese-number';

/** Identifies an invoice nationwide. */
export interface InvoiceKey {
  sellerTaxCode: string;
  form: InvoiceForm;
  series: string;
  number: number;
}

export interface InvoiceBuyer {
  name: string;
  taxCode: string | null;
  address: string | null;
}

/** A `cancellation` takes back the whole original invoice, and a `return` some of its goods. */
export const adjustmentReasons = ['cancellation', 'return'] as const;
export type AdjustmentReason = (typeof adjustmentReasons)[number];

export interface InvoiceAdjustment {
  reason: AdjustmentReason;
  original: InvoiceKey & { date: BusinessDate };
}

export interface InvoiceContent {
  sellerName: string;
  sellerAddress: string;
  buyer: InvoiceBuyer | null;
  /** As it is printed. */
  paymentMethod: string;
  lines: InvoiceLine[];
  adjustment: InvoiceAdjustment | null;
}

/** Everything that an invoice states. It refers to no shop, user or sale. */
export interface InvoiceDocument extends InvoiceKey {
  date: BusinessDate;
  content: InvoiceContent;
}

export const formDigits: Record<InvoiceForm, string> = { vat: '1', sales: '2' };
export const formTitles: Record<InvoiceForm, string> = { vat: 'Hóa đơn giá trị gia tăng', sales: 'Hóa đơn bán hàng' };

/** The law prescribes this text for an invoice without a buyer. */
export const CONSUMER_BUYER_NAME = 'Bán cho người tiêu dùng';

/** C: with the authority's code. T: an ordinary invoice. */
export function getInvoiceSeries(date: BusinessDate): string {
  return `C${date.slice(2, 4)}TAA`;
}

export function formatLongDate(date: BusinessDate): string {
  const [year, month, day] = date.split('-');
  return `ngày ${day} tháng ${month} năm ${year}`;
}

/** The law prescribes this wording. */
export function formatAdjustmentNote({ original }: InvoiceAdjustment): string {
  const { form, series, number, date } = original;
  return `Điều chỉnh cho hóa đơn Mẫu số ${formDigits[form]} ký hiệu ${series} số ${formatInvoiceNumber(number)} ${formatLongDate(date)}`;
}

export function formatAmountInWords(amountVnd: number): string {
  const config = new ReadingConfig();
  config.unit = ['đồng'];
  const words = doReadNumber(String(amountVnd), config);
  return words.charAt(0).toUpperCase() + words.slice(1);
}
