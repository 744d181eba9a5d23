import { createSigningPhone, sellWithIssuedInvoice } from '../../../../test/invoices';
import { voidSale } from '../sales/saleOperations';
import { consumerBuyer } from './invoiceDraftsSlice';
import { issueInvoice } from './invoiceOperations';
import { selectInvoiceDrafts, selectUnsentDrafts } from './invoiceSelectors';
import type { Sale } from '../../api/generated';
import type { TestPhone } from '../../../../test/TestPhone';

async function createOfflineDraft(): Promise<{ phone: TestPhone; sale: Sale }> {
  const phone = await createSigningPhone();
  phone.setOnline(false);
  const sale = await phone.sell(await phone.addItem());
  await expect(phone.dispatch(issueInvoice(sale, { ...consumerBuyer, buyerName: 'Anh Ba' }))).rejects.toMatchObject({
    code: 'network_error',
  });
  return { phone, sale };
}

test('an offline draft survives a restart', async () => {
  const { phone, sale } = await createOfflineDraft();

  await phone.restart();

  expect(selectInvoiceDrafts(phone.state)).toMatchObject([{ saleId: sale.id, buyer: { buyerName: 'Anh Ba' } }]);
});

test('after reconnecting, issuing uploads the sale and removes the draft', async () => {
  const { phone, sale } = await createOfflineDraft();
  phone.setOnline(true);

  await phone.dispatch(issueInvoice(sale, consumerBuyer));

  expect(phone.state.local.invoiceDrafts.drafts).toEqual([]);
});

test('a draft is not unsent while its request is in flight', async () => {
  const phone = await createSigningPhone();
  const sale = await phone.sell(await phone.addItem());

  const request = phone.dispatch(issueInvoice(sale, consumerBuyer));

  expect(selectUnsentDrafts(phone.state)).toEqual([]);
  await request;
});

test("a voided sale's draft is not listed", async () => {
  const { phone, sale } = await createOfflineDraft();

  await phone.dispatch(voidSale(sale.id, 'Mistake'));

  expect(selectInvoiceDrafts(phone.state)).toEqual([]);
});

test('offline, the phone rejects the void of a sale with an issued invoice', async () => {
  const phone = await createSigningPhone();
  const sale = await sellWithIssuedInvoice(phone);
  phone.setOnline(false);

  await expect(phone.dispatch(voidSale(sale.id, 'Mistake'))).rejects.toMatchObject({ code: 'sale_has_invoice' });
});
