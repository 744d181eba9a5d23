/** A draft exists only on the phone that wrote it. */
export const invoiceStatuses = ['draft', 'pending', 'issued', 'rejected', 'cancelled'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

interface InvoicedSale {
  status: 'completed' | 'voided';
  invoiceStatus?: InvoiceStatus | null;
}

/** The tax authority holds, or may be about to hold, an invoice for the sale. */
export function hasBindingInvoice({ invoiceStatus }: InvoicedSale): boolean {
  return invoiceStatus === 'pending' || invoiceStatus === 'issued';
}

export function isUninvoicedSale(sale: InvoicedSale): boolean {
  return sale.status === 'completed' && !hasBindingInvoice(sale);
}

export function findVoidViolation(sale: InvoicedSale): { code: 'sale_has_invoice'; message: string } | null {
  return hasBindingInvoice(sale)
    ? {
        code: 'sale_has_invoice',
        message: `invoiceStatus is ${sale.invoiceStatus}; cancel the invoice before the void`,
      }
    : null;
}

/** 1 → "00000001". */
export function formatInvoiceNumber(number: number): string {
  return String(number).padStart(8, '0');
}
