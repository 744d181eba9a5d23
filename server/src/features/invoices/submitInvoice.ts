import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../http/describeError';
import { enqueueJob } from '../../jobs/enqueueJob';
import { getSigningCredential } from '../signatures/findSignatureRequests';
import type { IssuerAnswer } from './InvoiceIssuer';
import { matchPendingAttempt, recordAnswer } from './recordAnswer';
import { invoices, type InvoiceRow } from './tables';

export interface SubmitInvoicePayload {
  shopId: string;
  id: string;
  attemptId: string;
  pollCount: number;
}

const FIRST_POLL_DELAY_MS = 1000;
const MAX_POLL_DELAY_MS = 10 * 60_000;

/** When two workers sign at once, both receive the message that was stored first. */
async function storeMessage(dependencies: Dependencies, row: InvoiceRow): Promise<string | null> {
  const credential = await getSigningCredential(dependencies, row.shopId, row.signatureRequestId);
  const message = await dependencies.invoiceIssuer.createMessage(row, credential);
  const [storedRow] = await dependencies.database
    .update(invoices)
    .set({ message: sql`coalesce(${invoices.message}, ${message})` })
    .where(matchPendingAttempt(row))
    .returning({ message: invoices.message });
  return storedRow?.message ?? null;
}

/** After a failure the authority may still have accepted the message, so the invoice stays pending. */
async function requestAnswer(dependencies: Dependencies, row: InvoiceRow): Promise<IssuerAnswer> {
  try {
    const message = row.message ?? (await storeMessage(dependencies, row));
    return message === null ? { status: 'pending' } : await dependencies.invoiceIssuer.submitMessage(row, message);
  } catch (error) {
    dependencies.logger.error({ invoiceId: row.id, error: describeError(error as Error) }, 'Invoice submission failed');
    return { status: 'pending' };
  }
}

/** Sends a pending invoice, and schedules itself again, without limit, until the attempt is answered. */
export async function submitInvoice(dependencies: Dependencies, payload: SubmitInvoicePayload): Promise<void> {
  const { database, clock } = dependencies;
  const [row] = await database.select().from(invoices).where(matchPendingAttempt(payload));
  if (!row) {
    return;
  }
  const answer = await requestAnswer(dependencies, row);
  if (answer.status !== 'pending') {
    return recordAnswer(dependencies, row, answer);
  }
  const delayMs = Math.min(FIRST_POLL_DELAY_MS * 2 ** payload.pollCount, MAX_POLL_DELAY_MS);
  const runAt = new Date(clock.now().getTime() + delayMs);
  await database.transaction(transaction =>
    enqueueJob(transaction, 'submitInvoice', { ...payload, pollCount: payload.pollCount + 1 }, { runAt }),
  );
}
