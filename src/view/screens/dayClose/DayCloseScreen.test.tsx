import { screen } from '@testing-library/react-native';
import { createCreditSale } from '../../../../test/debts';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { recordDebtEntry } from '../../../shared/redux/customers/customerOperations';
import { recordReturn } from '../../../shared/redux/returns/returnOperations';

/** Offline: 50,000 VND in cash, 100,000 on credit, a transfer of 60,000, and a refund of 40,000 debt and 10,000 cash. */
async function openDayClose(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  const { customer, sale } = await createCreditSale(phone);
  await phone.dispatch(recordDebtEntry(customer, { kind: 'repayment', amountVnd: 60_000, payMethod: 'transfer' }));
  const lines = [{ lineIndex: 0, qty: 1 }];
  await phone.dispatch(recordReturn(sale, { lines, restocks: true, creditVnd: 40_000, payMethod: 'cash' }));
  phone.setOnline(false);
  await renderApp(phone);
  await press('More', 'tab');
  await press('End of day');
  return phone;
}

test('cash is net of refunds', async () => {
  await openDayClose();

  expect(await screen.findByLabelText(/^Cash: 40\.000/)).toBeOnTheScreen();
});

test('the shared summary lists sales, repayments, refunds and new debt', async () => {
  const phone = await openDayClose();

  await press('Share');

  expect(phone.dependencies.fileSharing.sharedTexts[0]?.replace(/\s₫/g, '').split('\n')).toEqual([
    'Tạp hóa Mẫu · 10/01/2027',
    'Revenue: 100.000',
    'Cash: 40.000',
    '• Sales: 50.000',
    '• Refunds: −10.000',
    'Transfer: 60.000',
    '• Repayments: 60.000',
    'Change in debt: 0',
    '• New debt: 100.000',
    '• Repayments: −60.000',
    '• Deducted for returns: −40.000',
  ]);
});
