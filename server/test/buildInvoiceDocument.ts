import { createInvoiceLines, type InvoiceForm } from '@tiemloc/domain';
import type { InvoiceContent, InvoiceDocument } from '../src/features/invoices/InvoiceDocument';
import type { SaleLine } from '../src/features/sales/schemas';
import { buildSaleLine } from './sales';

export function buildInvoiceDocument(
  form: InvoiceForm,
  saleLines: Partial<SaleLine>[] = [{}],
  content: Partial<InvoiceContent> = {},
): InvoiceDocument {
  return {
    sellerTaxCode: '000000000003',
    form,
    series: 'C27TAA',
    number: 1,
    date: '2027-01-10',
    content: {
      sellerName: 'Tạp hóa Mẫu',
      sellerAddress: 'Hà Nội',
      buyer: null,
      paymentMethod: 'Tiền mặt',
      lines: createInvoiceLines(form, { lines: saleLines.map(buildSaleLine), discountVnd: 0 }),
      adjustment: null,
      ...content,
    },
  };
}
