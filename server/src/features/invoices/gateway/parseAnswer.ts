import { XMLSerializer, type Element } from '@xmldom/xmldom';
import { formDigits, type InvoiceKey } from '../InvoiceDocument';
import type { IssuerAnswer } from '../InvoiceIssuer';
import { findElement, findText, listElements, parseXml } from './xml';

export const messageTypes = { invoice: '200', code: '202', checkResult: '204', receipt: '999', malformed: '-1' };

const RECEIVED_STATUS = '0';
const VALID_CHECK_RESULT = '2';
const UNEXPLAINED_REJECTION = 'Cơ quan thuế không nêu lý do';

function readRejection(data: Element): IssuerAnswer {
  const reasonElements = listElements(data, 'LDo');
  const reasons = (reasonElements.length > 0 ? reasonElements : [data]).map(reason =>
    [findText(reason, 'MLoi'), findText(reason, 'MTLoi') ?? findText(reason, 'MTa')].filter(Boolean).join(': '),
  );
  return { status: 'rejected', errorMessage: reasons.filter(Boolean).join('; ') || UNEXPLAINED_REJECTION };
}

function readIssuedInvoice(data: Element, key: InvoiceKey): IssuerAnswer {
  const invoice = findElement(data, 'HDon');
  const authorityCode = findText(data, 'HDon', 'MCCQT');
  if (!invoice || !authorityCode) {
    throw new Error('The type 202 answer has no HDon with MCCQT');
  }
  const isExpectedInvoice =
    findText(invoice, 'NBan', 'MST') === key.sellerTaxCode &&
    findText(invoice, 'KHMSHDon') === formDigits[key.form] &&
    findText(invoice, 'KHHDon') === key.series &&
    Number(findText(invoice, 'SHDon')) === key.number;
  if (!isExpectedInvoice) {
    throw new Error(`The type 202 answer is not for series ${key.series}, number ${key.number} of this seller`);
  }
  return { status: 'issued', authorityCode, xml: new XMLSerializer().serializeToString(invoice) };
}

/** Throws for a message that says nothing reliable about the invoice with `key`. */
export function parseAnswer(xml: string, key: InvoiceKey): IssuerAnswer {
  const message = parseXml(xml);
  const type = findText(message, 'TTChung', 'MLTDiep');
  const data = findElement(message, 'DLieu');
  if (!data) {
    throw new Error('The answer has no DLieu');
  }
  const readVerdict = (name: string, pendingValue: string): IssuerAnswer => {
    const value = findText(data, name);
    if (!value) {
      throw new Error(`The type ${type} answer has no ${name}`);
    }
    return value === pendingValue ? { status: 'pending' } : readRejection(data);
  };
  switch (type) {
    case messageTypes.code:
      return readIssuedInvoice(data, key);
    case messageTypes.receipt:
      return readVerdict('TTTNhan', RECEIVED_STATUS);
    case messageTypes.checkResult:
      return readVerdict('LTBao', VALID_CHECK_RESULT);
    case messageTypes.malformed:
      return readRejection(data);
    default:
      throw new Error(`MLTDiep is ${type}; expected 202, 204, 999 or -1`);
  }
}
