import {
  createInvoiceLines,
  findProvince,
  getBusinessDate,
  getInvoiceForm,
  hasBindingInvoice,
  type PayMethod,
} from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { getSale } from '../sales/findSales';
import type { Sale } from '../sales/schemas';
import { setSaleInvoice } from '../sales/setSaleInvoice';
import { getShop } from '../shops/findShop';
import { getActiveSignature } from '../signatures/findSignatureRequests';
import { getInvoice, getInvoiceRow } from './findInvoices';
import type { InvoiceBuyer } from './InvoiceDocument';
import type { Invoice, InvoiceInput } from './schemas';
import { startAttempt } from './startAttempt';

const paymentMethods: Record<PayMethod, string> = { cash: 'Tiền mặt', transfer: 'Chuyển khoản' };
/** "Cash or transfer": the customary text while the payment is still open. */
const OPEN_PAYMENT_METHOD = 'TM/CK';

/** Returns undefined when the input does not mention a buyer. */
function readBuyer({ buyerName, buyerTaxCode, buyerAddress }: InvoiceInput): InvoiceBuyer | null | undefined {
  if (buyerName === undefined || buyerName === null) {
    return buyerName;
  }
  return { name: buyerName, taxCode: buyerTaxCode ?? null, address: buyerAddress ?? null };
}

/** Starts a new invoice, or the retry of the sale's rejected one, and returns its id. */
export async function startSaleInvoice(
  shopTransaction: ShopTransaction,
  sale: Sale,
  buyer: InvoiceBuyer | null | undefined,
  now: Date,
): Promise<string> {
  const { transaction, shopId } = shopTransaction;
  const shop = await getShop(transaction, shopId);
  const signature = await getActiveSignature(transaction, shop, getBusinessDate(now));
  const rejectedRow =
    sale.invoiceId && sale.invoiceStatus === 'rejected'
      ? await getInvoiceRow(transaction, shopId, sale.invoiceId)
      : undefined;
  const form = getInvoiceForm(shop.taxRegime);
  const content = {
    sellerName: signature.legalName,
    sellerAddress: [shop.address, findProvince(shop.province)?.name].filter(Boolean).join(', '),
    buyer: buyer === undefined ? (rejectedRow?.content.buyer ?? null) : buyer,
    paymentMethod: sale.creditVnd > 0 ? OPEN_PAYMENT_METHOD : paymentMethods[sale.payMethod],
    lines: createInvoiceLines(form, sale),
    adjustment: null,
  };
  const id = await startAttempt(
    shopTransaction,
    {
      saleId: sale.id,
      originalId: null,
      sellerTaxCode: signature.taxCode,
      form,
      content,
      signatureRequestId: signature.id,
    },
    rejectedRow,
    now,
  );
  await setSaleInvoice(shopTransaction, sale.id, { invoiceId: id, invoiceStatus: 'pending' });
  return id;
}

/** A sale has at most one live invoice. A pending or issued one is returned unchanged. */
export function issueInvoice({ database, clock }: Dependencies, shopId: string, input: InvoiceInput): Promise<Invoice> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const sale = await getSale(transaction, shopId, input.saleId);
    if (sale.status === 'voided') {
      throw new ApiError(409, 'invoice_sale_voided', `Sale ${sale.id} is voided`);
    }
    const id =
      sale.invoiceId && hasBindingInvoice(sale)
        ? sale.invoiceId
        : await startSaleInvoice(shopTransaction, sale, readBuyer(input), clock.now());
    return getInvoice(transaction, shopId, id);
  });
}
