import { randomInt } from 'node:crypto';
import type { SaleInput } from '../../src/shared/api/generated';
import { createItem, createOwner, createSaleInput, type Owner } from './apiClient';

export async function createSyncedSale(owner: Owner): Promise<SaleInput> {
  const item = await createItem(owner, { name: 'Gạo ST25 túi 5kg', unit: 'túi' });
  const sale = { ...createSaleInput(item), receiptNumber: 'A0001' };
  await owner.http.post('/sales/sync', { sales: [sale] });
  return sale;
}

/** Gives the shop a tax code of its own and a submitted signature request. */
export async function submitSignatureRequest({ http }: Owner): Promise<void> {
  const taxCode = `079${randomInt(100_000_000, 1_000_000_000)}`;
  await http.patch('/shop', { taxCode });
  await http.post('/signature-requests', {
    legalName: 'Hộ kinh doanh Tạp hóa Mẫu',
    taxCode,
    idNumber: '079175004321',
    package: '1-year',
  });
}

export async function reviewSignatureRequest(
  { http, phone }: Owner,
  action: 'verify' | 'reject' | 'activate',
  validDayCount?: number,
): Promise<void> {
  await http.post('/dev/signature-review', { phone, action, validDayCount });
}

/** An owner who can issue invoices. The issuer rejects each invoice's first attempt. */
export async function createSigningOwner(): Promise<Owner> {
  const owner = await createOwner();
  await submitSignatureRequest(owner);
  await reviewSignatureRequest(owner, 'activate');
  return owner;
}
