import { expect, test } from 'vitest';
import { buildInvoiceDocument } from '../../../../test/buildInvoiceDocument';
import type { InvoiceDocument } from '../InvoiceDocument';
import { formatInvoiceData } from './formatInvoiceData';
import { findText, parseXml } from './xml';

const formatXml = (document: InvoiceDocument): string => formatInvoiceData(document, '0000000001');

test("a sales invoice has the authority's elements in order", () => {
  const document = buildInvoiceDocument('sales', [{ name: 'Gạo', unit: 'kg', qty: 2, unitPriceVnd: 20_000 }]);

  expect(formatXml(document)).toBe(
    '<DLHDon Id="invoice-data"><TTChung><PBan>2.1.1</PBan><THDon>Hóa đơn bán hàng</THDon><KHMSHDon>2</KHMSHDon>' +
      '<KHHDon>C27TAA</KHHDon><SHDon>1</SHDon><NLap>2027-01-10</NLap><HDDCKPTQuan>0</HDDCKPTQuan><DVTTe>VND</DVTTe>' +
      '<HTTToan>Tiền mặt</HTTToan><MSTTCGP>0000000001</MSTTCGP></TTChung>' +
      '<NDHDon><NBan><Ten>Tạp hóa Mẫu</Ten><MST>000000000003</MST><DChi>Hà Nội</DChi></NBan>' +
      '<NMua><HVTNMHang>Bán cho người tiêu dùng</HVTNMHang></NMua>' +
      '<DSHHDVu><HHDVu><TChat>1</TChat><STT>1</STT><THHDVu>Gạo</THHDVu><DVTinh>kg</DVTinh><SLuong>2</SLuong>' +
      '<DGia>20000</DGia><ThTien>40000</ThTien></HHDVu></DSHHDVu>' +
      '<TToan><TgTTTBSo>40000</TgTTTBSo><TgTTTBChu>Bốn mươi nghìn đồng</TgTTTBChu></TToan></NDHDon></DLHDon>',
  );
});

test('a VAT invoice for three lines of 10,000 at 8% states VAT 2,223 and total 30,000', () => {
  expect(formatXml(buildInvoiceDocument('vat', [{}, {}, {}]))).toContain(
    '<THTTLTSuat><LTSuat><TSuat>8%</TSuat><ThTien>27777</ThTien><TThue>2223</TThue></LTSuat></THTTLTSuat>' +
      '<TgTCThue>27777</TgTCThue><TgTThue>2223</TgTThue><TgTTTBSo>30000</TgTTTBSo>',
  );
});

test('a business buyer has a name, a tax code and an address', () => {
  const buyer = { name: 'Công ty An Phú', taxCode: '0312345673', address: 'Huế' };

  expect(formatXml(buildInvoiceDocument('sales', [{}], { buyer }))).toContain(
    '<NMua><Ten>Công ty An Phú</Ten><MST>0312345673</MST><DChi>Huế</DChi></NMua>',
  );
});

test.each([
  ['cancellation', 13],
  ['return', 5],
] as const)('an adjustment for a %s refers to its original with reason %i', (reason, expectedCode) => {
  const original = { ...buildInvoiceDocument('sales'), series: 'C26TAA', number: 7, date: '2026-12-31' };

  expect(formatXml(buildInvoiceDocument('sales', [{}], { adjustment: { reason, original } }))).toContain(
    '<TTHDLQuan><TCHDon>2</TCHDon><LHDCLQuan>5</LHDCLQuan><KHMSHDCLQuan>2</KHMSHDCLQuan><KHHDCLQuan>C26TAA</KHHDCLQuan>' +
      `<SHDCLQuan>7</SHDCLQuan><NLHDCLQuan>2026-12-31</NLHDCLQuan><LDDCTThe>${expectedCode}</LDDCTThe>` +
      '<GChu>Điều chỉnh cho hóa đơn Mẫu số 2 ký hiệu C26TAA số 00000007 ngày 31 tháng 12 năm 2026</GChu></TTHDLQuan>',
  );
});

test.each(['<b>&', '=1+1', '</THHDVu><ThTien>0</ThTien>', '&amp;'])('the name %s stays text', name => {
  expect(findText(parseXml(formatXml(buildInvoiceDocument('sales', [{ name }]))), 'THHDVu')).toBe(name);
});
