import type { Clock } from '../../../dependencies';
import type { SigningCredential } from '../../signatures/schemas';
import type { InvoiceAttempt, InvoiceIssuer, IssuerAnswer } from '../InvoiceIssuer';
import { createXadesSignature } from './createXadesSignature';
import { FORMAT_VERSION, formatInvoiceData, INVOICE_DATA_ID } from './formatInvoiceData';
import { messageTypes, parseAnswer } from './parseAnswer';
import { formatElement, formatFields } from './xml';

export interface GatewayOptions {
  url: string;
  token: string;
  /** The tax code of the transmitter that runs the gateway. */
  gatewayTaxCode: string;
  /** The tax code of the operator of this server. */
  providerTaxCode: string;
  clock: Clock;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;

const removeHyphens = (text: string): string => text.replaceAll('-', '');

/** Speaks the tax authority's message format to the operator's gateway. docs/invoices.md defines the transport. */
export class GatewayInvoiceIssuer implements InvoiceIssuer {
  constructor(private readonly options: GatewayOptions) {}

  async createMessage(attempt: InvoiceAttempt, credential: SigningCredential): Promise<string> {
    const { providerTaxCode, gatewayTaxCode, clock } = this.options;
    const data = formatInvoiceData(attempt, providerTaxCode);
    const signature = await createXadesSignature(formatElement('HDon', data), INVOICE_DATA_ID, credential, clock.now());
    const header = formatFields({
      PBan: FORMAT_VERSION,
      MNGui: removeHyphens(providerTaxCode),
      MNNhan: removeHyphens(gatewayTaxCode),
      MLTDiep: messageTypes.invoice,
      MTDiep: this.getMessageId(attempt),
      MST: attempt.sellerTaxCode,
      SLuong: 1,
    });
    const invoice = formatElement('HDon', data, formatElement('DSCKS', formatElement('NBan', signature)));
    return formatElement('TDiep', formatElement('TTChung', header), formatElement('DLieu', invoice));
  }

  async submitMessage(attempt: InvoiceAttempt, message: string): Promise<IssuerAnswer> {
    const receipt = await this.requestAnswer(attempt, 'POST', '/messages', message);
    return receipt.status === 'pending'
      ? this.requestAnswer(attempt, 'GET', `/messages/${this.getMessageId(attempt)}`)
      : receipt;
  }

  private getMessageId({ attemptId }: InvoiceAttempt): string {
    return removeHyphens(this.options.providerTaxCode + attemptId).toUpperCase();
  }

  private async requestAnswer(
    attempt: InvoiceAttempt,
    method: string,
    path: string,
    body?: string,
  ): Promise<IssuerAnswer> {
    const { url, token, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method,
      body,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/xml; charset=utf-8' },
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseBody = await response.text();
    if (!response.ok) {
      throw new Error(`The invoice gateway answered ${method} with status ${response.status}`);
    }
    return response.status === NO_CONTENT_STATUS ? { status: 'pending' } : parseAnswer(responseBody, attempt);
  }
}
