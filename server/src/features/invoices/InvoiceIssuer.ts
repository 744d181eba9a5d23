import type { SigningCredential } from '../signatures/schemas';
import type { InvoiceDocument } from './InvoiceDocument';

/** One try to have an invoice issued. The owner's retry after a rejection has a new `attemptId`. */
export interface InvoiceAttempt extends InvoiceDocument {
  attemptId: string;
}

export type IssuerAnswer =
  | { status: 'pending' }
  /** `xml` is the legal invoice: the signed document with the authority's code. */
  | { status: 'issued'; authorityCode: string; xml: string }
  | { status: 'rejected'; errorMessage: string };

export interface InvoiceIssuer {
  /** Returns the signed message, and sends nothing. */
  createMessage(attempt: InvoiceAttempt, credential: SigningCredential): Promise<string>;
  /** Sends the message and returns the answer so far. Sending the same message again never issues twice. */
  submitMessage(attempt: InvoiceAttempt, message: string): Promise<IssuerAnswer>;
}
