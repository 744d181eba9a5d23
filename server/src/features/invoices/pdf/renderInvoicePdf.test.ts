import { negateInvoiceLine } from '@tiemloc/domain';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { buildInvoiceDocument } from '../../../../test/buildInvoiceDocument';
import type { InvoiceDocument } from '../InvoiceDocument';
import { renderInvoicePdf } from './renderInvoicePdf';

async function renderPageTexts(document: InvoiceDocument, isCancelled = false): Promise<string[]> {
  const pdf = await renderInvoicePdf({ ...document, authorityCode: '00AB', issuedAt: new Date(0), isCancelled });
  return (await extractText(new Uint8Array(pdf))).text;
}

test('a sales invoice states its total in words and has no VAT', async () => {
  const [text] = await renderPageTexts(buildInvoiceDocument('sales', [{ unitPriceVnd: 1_050_000 }]));

  expect(text).toContain('HÓA ĐƠN BÁN HÀNG');
  expect(text).toContain('Một triệu không trăm năm mươi nghìn đồng');
  expect(text).not.toContain('GTGT');
});

test('a VAT invoice for three lines of 10,000 at 8% states VAT 2,223 and total 30,000', async () => {
  const [text] = await renderPageTexts(buildInvoiceDocument('vat', [{}, {}, {}]));

  expect(text).toContain('Tổng tiền thuế GTGT 2.223');
  expect(text).toContain('Tổng tiền thanh toán 30.000');
});

test.each(['<b>&', '=1+1', ') Tj (x'])('the name %s stays text', async name => {
  const [text] = await renderPageTexts(buildInvoiceDocument('sales', [{ name }]));

  expect(text).toContain(name);
});

test('the column headings repeat on the next page', async () => {
  const texts = await renderPageTexts(buildInvoiceDocument('sales', Array<object>(45).fill({})));

  expect(texts.map(text => text.includes('Tên hàng hóa, dịch vụ'))).toEqual([true, true]);
});

test('a cancelled invoice says so', async () => {
  const [text] = await renderPageTexts(buildInvoiceDocument('sales'), true);

  expect(text).toContain('HÓA ĐƠN ĐÃ HỦY');
});

test('an adjustment names its original and reads its total as negative', async () => {
  const original = buildInvoiceDocument('sales');
  const lines = original.content.lines.map(negateInvoiceLine);

  const [text] = await renderPageTexts(
    buildInvoiceDocument('sales', [], { lines, adjustment: { reason: 'cancellation', original } }),
  );

  expect(text).toContain('Điều chỉnh cho hóa đơn Mẫu số 2 ký hiệu C27TAA số 00000001');
  expect(text).toContain('Âm mười nghìn đồng');
});
