import { getBusinessDate } from '@tiemloc/domain';
import type { Sale, SaleList } from '../src/shared/api/generated';
import { createItem, createOwner, type Owner } from './support/apiClient';
import { expect, findText, press, signIn, test } from './support/app';
import { blockMicrophone, speakOrder } from './support/voice';

async function listTodaysSales({ http }: Owner): Promise<Sale[]> {
  return (await http.get<SaleList>('/sales', { params: { date: getBusinessDate(new Date()) } })).data.sales;
}

test('Acceptance 7: "two rice five kilo" drafts 2 × Rice 5kg, and nothing is saved until it is confirmed', async ({
  page,
}) => {
  const owner = await createOwner();
  await createItem(owner, { name: 'Rice 5kg' });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');

  await speakOrder(page, 'two rice five kilo');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Sửa số lượng Rice 5kg/ })).toHaveText('2');
  await expect(findText(page, 'Tiền mặt')).toBeHidden();
  expect(await listTodaysSales(owner)).toEqual([]);

  await press(page, 'Thêm vào đơn');
  await press(page, 'Tiền mặt');
  await expect
    .poll(() => listTodaysSales(owner))
    .toMatchObject([{ source: 'voice', lines: [{ name: 'Rice 5kg', qty: 2 }] }]);
});

test('Acceptance 8: with the permission denied, Sell has no microphone button and shows a settings hint', async ({
  page,
}) => {
  const owner = await createOwner();
  await createItem(owner);
  await signIn(page, owner.phone);
  await blockMicrophone(page);

  await press(page, 'Bán', 'tab');

  await expect(findText(page, 'Bật micro trong Cài đặt để bán bằng giọng nói')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bán bằng giọng nói', exact: true })).toBeHidden();
});
