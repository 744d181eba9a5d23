import { expect, test } from 'vitest';
import { buildInvoiceDocument } from '../../../../test/buildInvoiceDocument';
import { formatGatewayMessage } from '../../../../test/LocalInvoiceGateway';
import { formatInvoiceData } from './formatInvoiceData';
import { parseAnswer } from './parseAnswer';

const document = buildInvoiceDocument('sales');

test.each([
  ['999', '<TBao><TTTNhan>0</TTTNhan></TBao>'],
  ['204', '<TBao><DLTBao><LTBao>2</LTBao></DLTBao></TBao>'],
])('type %s with %s leaves the invoice pending', (type, data) => {
  expect(parseAnswer(formatGatewayMessage(type, data), document)).toEqual({ status: 'pending' });
});

test.each([
  ['-1', '<MLoi>12</MLoi><MTa>Sai định dạng</MTa>', '12: Sai định dạng'],
  ['999', '<TTTNhan>1</TTTNhan><LDo><MLoi>3</MLoi><MTa>Sai MST</MTa></LDo>', '3: Sai MST'],
  ['204', '<LTBao>1</LTBao><LDo><MLoi>1</MLoi><MTLoi>A</MTLoi></LDo><LDo><MTLoi>B</MTLoi></LDo>', '1: A; B'],
  ['204', '<LTBao>9</LTBao>', 'Cơ quan thuế không nêu lý do'],
])('type %s with %s rejects the invoice', (type, data, errorMessage) => {
  expect(parseAnswer(formatGatewayMessage(type, `<TBao>${data}</TBao>`), document)).toEqual({
    status: 'rejected',
    errorMessage,
  });
});

test('a code for another invoice number is an error', () => {
  const data = `<HDon>${formatInvoiceData({ ...document, number: 2 }, '0000000001')}<MCCQT>00AB</MCCQT></HDon>`;

  expect(() => parseAnswer(formatGatewayMessage('202', data), document)).toThrow('is not for series C27TAA, number 1');
});

test.each([
  ['<html><body>Bad gateway</body></html>', 'no DLieu'],
  [formatGatewayMessage('999', '<TBao/>'), 'no TTTNhan'],
  [formatGatewayMessage('301', '<TBao/>'), 'MLTDiep is 301'],
])('%s is an error, not a rejection', (xml, expectedMessage) => {
  expect(() => parseAnswer(xml, document)).toThrow(expectedMessage);
});
