import {
  calculateInvoiceTotals,
  chooseSignature,
  createInvoiceLines,
  formatInvoiceNumber,
  getBusinessDate,
  getInvoiceForm,
  hasBindingInvoice,
  maskIdNumber,
} from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { Invoice, SignaturePackage } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import { HttpError, type Handlers } from '../types';

const REJECTION_MESSAGE = '9999: The service is busy';

const signaturePackage: SignaturePackage = {
  id: '1-year',
  monthCount: 12,
  priceVnd: 590_000,
  listPriceVnd: 990_000,
  isOffered: true,
};

interface InvoiceStore {
  /** Oldest first. */
  invoices: Map<string, Invoice>;
  rejectedIds: Set<string>;
  lastNumber: number;
}

const storesByShop = new WeakMap<ShopData, InvoiceStore>();

function getStore(shop: ShopData): InvoiceStore {
  const store = storesByShop.get(shop) ?? { invoices: new Map(), rejectedIds: new Set(), lastNumber: 0 };
  storesByShop.set(shop, store);
  return store;
}

function saveInvoice(shop: ShopData, invoice: Invoice): Invoice {
  getStore(shop).invoices.set(invoice.id, invoice);
  shop.put('sales', { ...shop.get('sales', invoice.saleId), invoiceId: invoice.id, invoiceStatus: invoice.status });
  return invoice;
}

function getStoredInvoice(shop: ShopData, id: string): Invoice {
  const invoice = getStore(shop).invoices.get(id);
  if (!invoice) {
    throw new HttpError(404, 'not_found');
  }
  return invoice;
}

function markIssued(shop: ShopData, invoice: Invoice): Invoice {
  const number = formatInvoiceNumber(++getStore(shop).lastNumber);
  const fields = { number, authorityCode: `00AB${number}`, pdfUrl: `/invoices/${invoice.id}/pdf` };
  return { ...invoice, ...fields, status: 'issued', issuedAt: invoice.createdAt };
}

/** Like the server's fake issuer: rejects the first attempt and accepts the retry. */
function answerInvoice(shop: ShopData, invoice: Invoice): void {
  const { rejectedIds } = getStore(shop);
  const isRetry = rejectedIds.has(invoice.id);
  rejectedIds.add(invoice.id);
  saveInvoice(
    shop,
    isRetry ? markIssued(shop, invoice) : { ...invoice, status: 'rejected', errorMessage: REJECTION_MESSAGE },
  );
}

export const invoiceHandlers = {
  listSignaturePackages: () => ({ packages: [signaturePackage] }),

  requestSignature({ signatureInput }, { shop, server }) {
    const createdAt = server.clock.now().toISOString();
    return shop.put('signatureRequests', {
      ...signatureInput,
      id: randomUUID(),
      shopId: shop.id,
      idNumber: maskIdNumber(signatureInput.idNumber),
      monthCount: signaturePackage.monthCount,
      priceVnd: signaturePackage.priceVnd,
      status: 'submitted',
      statusHistory: [{ status: 'submitted', at: createdAt }],
      rejectionReason: null,
      validUntil: null,
      createdAt,
    });
  },

  issueInvoice({ invoiceInput }, { shop, server }) {
    const sale = shop.get('sales', invoiceInput.saleId);
    if (hasBindingInvoice(sale)) {
      return getStoredInvoice(shop, sale.invoiceId ?? '');
    }
    const now = server.clock.now();
    const { violation } = chooseSignature(shop.list('signatureRequests'), shop.details.taxCode, getBusinessDate(now));
    if (violation) {
      throw new HttpError(409, violation.code);
    }
    const form = getInvoiceForm(shop.details.taxRegime);
    const lines = createInvoiceLines(form, sale);
    const invoice: Invoice = {
      id: randomUUID(),
      shopId: shop.id,
      form,
      series: 'C27TAA',
      number: null,
      authorityCode: null,
      pdfUrl: null,
      buyerName: null,
      buyerTaxCode: null,
      buyerAddress: null,
      lines,
      ...calculateInvoiceTotals(lines),
      adjustments: [],
      issuedAt: null,
      createdAt: now.toISOString(),
      ...(sale.invoiceStatus === 'rejected' ? getStoredInvoice(shop, sale.invoiceId ?? '') : {}),
      ...invoiceInput,
      status: 'pending',
      errorMessage: null,
    };
    answerInvoice(shop, invoice);
    return invoice;
  },

  getInvoice: ({ id }, { shop }) => getStoredInvoice(shop, id),

  listInvoices({ status }, { shop }) {
    const invoices = [...getStore(shop).invoices.values()].reverse();
    return {
      invoices: invoices.filter(invoice => status === undefined || invoice.status === status),
      nextCursor: null,
      pendingCount: 0,
      rejectedCount: invoices.filter(invoice => invoice.status === 'rejected').length,
    };
  },

  cancelInvoice({ id }, { shop }) {
    const invoice = getStoredInvoice(shop, id);
    const adjustment = markIssued(shop, {
      ...invoice,
      id: randomUUID(),
      totalVnd: -invoice.totalVnd,
      adjustmentReason: 'cancellation',
    });
    return saveInvoice(shop, { ...invoice, status: 'cancelled', adjustments: [adjustment] });
  },

  getInvoicePdf: () => Buffer.from('%PDF-'),
} satisfies Handlers;
