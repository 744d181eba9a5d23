import { addDays, getBusinessDate } from '@tiemloc/domain';
import type { Dependencies } from '../../src/dependencies';
import { cancelInvoice } from '../../src/features/invoices/cancelInvoice';
import { issueInvoice } from '../../src/features/invoices/issueInvoice';
import { submitInvoice } from '../../src/features/invoices/submitInvoice';
import { getInvoiceRow } from '../../src/features/invoices/findInvoices';
import { listSalesOnDate } from '../../src/features/sales/findSales';
import { getShop } from '../../src/features/shops/findShop';
import { listShopRequestRows } from '../../src/features/signatures/findSignatureRequests';
import { activateRequest, startVerification } from '../../src/features/signatures/operations/reviewRequest';
import { requestSignature } from '../../src/features/signatures/requestSignature';
import { FakeInvoiceIssuer } from '../../test/FakeInvoiceIssuer';
import { createSelfSignedCredential } from '../createSelfSignedCredential';

const SIGNATURE_AGE_DAYS = 45;
const INVOICE_COUNT = 8;
const CANCELLED_INDEX = 2;
const REJECTED_INDEX = 6;
const BUSINESS_BUYER_INDEX = 7;

const businessBuyer = {
  buyerName: 'Công ty TNHH Xây dựng An Phú',
  buyerTaxCode: '0312345673',
  buyerAddress: '45 Phan Đăng Lưu, phường Gia Định, TP. Hồ Chí Minh',
};

function fixClock(dependencies: Dependencies, instant: string): Dependencies {
  return { ...dependencies, clock: { now: () => new Date(instant) } };
}

async function seedSignature(dependencies: Dependencies, shopId: string, taxCode: string): Promise<void> {
  const date = addDays(getBusinessDate(dependencies.clock.now()), -SIGNATURE_AGE_DAYS);
  const input = { legalName: 'Hộ kinh doanh Hạnh Phát', taxCode, idNumber: taxCode, package: '1-year' };
  const { id } = await requestSignature(fixClock(dependencies, `${date}T08:40:00+07:00`), shopId, input);
  await startVerification(fixClock(dependencies, `${date}T10:15:00+07:00`), id);
  const credential = await createSelfSignedCredential(taxCode, addDays(date, 365));
  await activateRequest(fixClock(dependencies, `${date}T15:05:00+07:00`), id, credential);
}

/** Runs the submission job at once. Its enqueued copy later finds the attempt answered. */
async function runSubmission(dependencies: Dependencies, shopId: string, id: string): Promise<void> {
  const { attemptId } = await getInvoiceRow(dependencies.database, shopId, id);
  await submitInvoice(dependencies, { shopId, id, attemptId, pollCount: 0 });
}

/** Gives the shop an active signature and invoices for some of yesterday's sales, unless it has a signature request. */
export async function seedInvoices(dependencies: Dependencies, shopId: string): Promise<void> {
  const { database, clock } = dependencies;
  const { taxCode } = await getShop(database, shopId);
  if (taxCode === null || (await listShopRequestRows(database, shopId)).length > 0) {
    return;
  }
  await seedSignature(dependencies, shopId, taxCode);
  const invoiceIssuer = new FakeInvoiceIssuer();
  const sales = (await listSalesOnDate(database, shopId, addDays(getBusinessDate(clock.now()), -1)))
    .filter(sale => sale.status === 'completed' && sale.lines.length > 1)
    .slice(0, INVOICE_COUNT)
    .reverse();
  for (const [index, sale] of sales.entries()) {
    const saleDependencies = { ...fixClock(dependencies, sale.createdAt), invoiceIssuer };
    invoiceIssuer.modesByTaxCode.set(taxCode, index === REJECTED_INDEX ? 'reject' : 'accept');
    const buyer = index === BUSINESS_BUYER_INDEX ? businessBuyer : {};
    const { id } = await issueInvoice(saleDependencies, shopId, { saleId: sale.id, ...buyer });
    await runSubmission(saleDependencies, shopId, id);
    if (index === CANCELLED_INDEX) {
      for (const adjustment of (await cancelInvoice(saleDependencies, shopId, id)).adjustments) {
        await runSubmission(saleDependencies, shopId, adjustment.id);
      }
    }
  }
}
