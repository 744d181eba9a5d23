import { calculateSum } from '@tiemloc/domain';
import type { Element } from '@xmldom/xmldom';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { findText, formatElement, formatFields, listElements, parseXml } from '../src/features/invoices/gateway/xml';
import { listSignedElements } from './verifyXmlSignature';

export const GATEWAY_TOKEN = 'gateway-token';

export function formatGatewayMessage(type: string, data: string): string {
  return formatElement(
    'TDiep',
    formatElement('TTChung', formatFields({ MLTDiep: type })),
    formatElement('DLieu', data),
  );
}

function formatRejection(description: string): string {
  const reasons = formatElement('DSLDo', formatElement('LDo', formatFields({ MLoi: '0001', MTLoi: description })));
  const notice = formatElement('DLTBao', formatFields({ LTBao: 1 }), formatElement('LCMa', reasons));
  return formatGatewayMessage('204', formatElement('TBao', notice));
}

function hasCorrectTotals(message: Element): boolean {
  const sumField = (parentName: string, name: string): number =>
    calculateSum(listElements(message, parentName).map(parent => Number(findText(parent, name) ?? 0)));
  const amountVnd = sumField('HHDVu', 'ThTien');
  const vatVnd = sumField('LTSuat', 'TThue');
  const hasCorrectVat =
    findText(message, 'KHMSHDon') === '2' ||
    (sumField('TToan', 'TgTCThue') === amountVnd && sumField('TToan', 'TgTThue') === vatVnd);
  return hasCorrectVat && sumField('TToan', 'TgTTTBSo') === amountVnd + vatVnd;
}

/** A gateway on loopback. It checks signatures, totals and numbers, and answers each message at its second poll. */
export class LocalInvoiceGateway {
  /** The body of every POST, in order. */
  readonly receivedMessages: string[] = [];
  /** Seller, form, series and number of each invoice that has a code. */
  readonly issuedKeys: string[] = [];
  /** Applies once. `timeout` accepts the message and never responds. */
  nextFault?: 'timeout' | 'unavailable' | 'rejection';
  private readonly answers = new Map<string, { xml: string; pollCount: number }>();
  private readonly server = createServer((request, response) => void this.handleRequest(request, response));

  /** Returns the gateway's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private decideAnswer(xml: string): string {
    const message = parseXml(xml);
    const key = ['MST', 'KHMSHDon', 'KHHDon', 'SHDon'].map(name => findText(message, 'DLHDon', name)).join('/');
    if (!listSignedElements(xml).includes('DLHDon')) {
      return formatRejection('Chữ ký số không hợp lệ');
    }
    if (!hasCorrectTotals(message)) {
      return formatRejection('Tổng tiền không khớp');
    }
    if (this.issuedKeys.includes(key)) {
      return formatRejection('Số hóa đơn đã được cấp mã');
    }
    const code = formatFields({ MCCQT: String(this.issuedKeys.push(key)).padStart(34, '0') });
    const invoice = xml.slice(xml.indexOf('<HDon>'), xml.indexOf('</DLieu>'));
    return formatGatewayMessage('202', invoice.replace('</DLHDon>', `</DLHDon>${code}`));
  }

  private receiveMessage(xml: string, response: ServerResponse): void {
    const fault = this.nextFault;
    this.nextFault = undefined;
    this.receivedMessages.push(xml);
    if (fault === 'unavailable') {
      response.writeHead(503).end();
      return;
    }
    const messageId = findText(parseXml(xml), 'MTDiep') ?? '';
    if (!this.answers.has(messageId)) {
      const answer = fault === 'rejection' ? formatRejection('Người mua không tồn tại') : this.decideAnswer(xml);
      this.answers.set(messageId, { xml: answer, pollCount: 0 });
    }
    if (fault !== 'timeout') {
      response.end(formatGatewayMessage('999', formatElement('TBao', formatFields({ TTTNhan: 0 }))));
    }
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const answer = this.answers.get(request.url?.replace('/messages/', '') ?? '');
    if (request.headers.authorization !== `Bearer ${GATEWAY_TOKEN}`) {
      response.writeHead(401).end();
    } else if (request.method === 'POST') {
      this.receiveMessage(await readText(request), response);
    } else if (!answer) {
      response.writeHead(404).end();
    } else if (++answer.pollCount === 1) {
      response.writeHead(204).end();
    } else {
      response.end(answer.xml);
    }
  }
}
