import { api, type Sale, type SignatureRequest } from '../src/shared/api/generated';
import { sendInvoiceRequest } from '../src/shared/redux/invoices/invoiceOperations';
import { updateShop } from '../src/shared/redux/shop/shopOperations';
import { createSignedInPhone, type TestPhone } from './TestPhone';

export const TAX_CODE = '079175001234';

/** A shop with a tax code and, unless `overrides` say otherwise, an active signature. */
export async function createSigningPhone(overrides: Partial<SignatureRequest> = {}): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  const signatureInput = { legalName: 'Hộ kinh doanh Hạnh', taxCode: TAX_CODE, idNumber: TAX_CODE, package: '1-year' };
  const request = await phone
    .dispatch(api.endpoints.requestSignature.initiate({ signatureInput }, { track: false }))
    .unwrap();
  phone.serverShop.put('signatureRequests', { ...request, status: 'active', validUntil: '2028-01-10', ...overrides });
  await phone.dispatch(updateShop({ taxCode: TAX_CODE }));
  await phone.sync();
  return phone;
}

/** The in-memory server issues an invoice at its second attempt. */
export async function sellWithIssuedInvoice(phone: TestPhone): Promise<Sale> {
  const sale = await phone.sell(await phone.addItem());
  await phone.dispatch(sendInvoiceRequest(sale.id));
  await phone.dispatch(sendInvoiceRequest(sale.id));
  await phone.sync();
  return sale;
}
