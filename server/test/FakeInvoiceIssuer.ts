import { createHash } from 'node:crypto';
import { formatInvoiceData } from '../src/features/invoices/gateway/formatInvoiceData';
import { formatElement, formatFields } from '../src/features/invoices/gateway/xml';
import type { InvoiceAttempt, InvoiceIssuer, IssuerAnswer } from '../src/features/invoices/InvoiceIssuer';

/** `rejectFirst` rejects an invoice's first attempt and accepts its retry. It accepts an adjustment at once. */
export const fakeIssuerModes = ['rejectFirst', 'accept', 'reject', 'pending'] as const;
export type FakeIssuerMode = (typeof fakeIssuerModes)[number];

export const FAKE_REJECTION_MESSAGE = '9999: Hệ thống của cơ quan thuế đang bận, vui lòng gửi lại';

const PROVIDER_TAX_CODE = '0000000001';

/** Answers without signing or sending anything. */
export class FakeInvoiceIssuer implements InvoiceIssuer {
  /** A seller without an entry has the mode `rejectFirst`. */
  readonly modesByTaxCode = new Map<string, FakeIssuerMode>();
  private readonly firstAttemptIds = new Map<string, string>();

  createMessage(attempt: InvoiceAttempt): Promise<string> {
    return Promise.resolve(formatInvoiceData(attempt, PROVIDER_TAX_CODE));
  }

  submitMessage(attempt: InvoiceAttempt, message: string): Promise<IssuerAnswer> {
    return Promise.resolve(this.decideAnswer(attempt, message));
  }

  private decideAnswer(attempt: InvoiceAttempt, message: string): IssuerAnswer {
    const mode = this.modesByTaxCode.get(attempt.sellerTaxCode) ?? 'rejectFirst';
    const key = [attempt.sellerTaxCode, attempt.form, attempt.series, attempt.number].join('/');
    const firstAttemptId = this.firstAttemptIds.get(key) ?? attempt.attemptId;
    this.firstAttemptIds.set(key, firstAttemptId);
    if (mode === 'pending') {
      return { status: 'pending' };
    }
    const isFirstAttempt = firstAttemptId === attempt.attemptId && attempt.content.adjustment === null;
    if (mode === 'reject' || (mode === 'rejectFirst' && isFirstAttempt)) {
      return { status: 'rejected', errorMessage: FAKE_REJECTION_MESSAGE };
    }
    const authorityCode = `00${createHash('sha256').update(key).digest('hex').slice(0, 32).toUpperCase()}`;
    return {
      status: 'issued',
      authorityCode,
      xml: formatElement('HDon', message, formatFields({ MCCQT: authorityCode })),
    };
  }
}
