import type { Dependencies } from '../dependencies';
import { deleteDueAccounts } from '../features/account/deleteDueAccounts';
import { deleteExpiredAuthRecords } from '../features/auth/deleteExpiredAuthRecords';
import { startAutomaticInvoices, type AutomaticInvoicesPayload } from '../features/invoices/automaticInvoices';
import { submitInvoice, type SubmitInvoicePayload } from '../features/invoices/submitInvoice';

/** Payloads are stored as JSON. They hold ids, never personal data. */
export interface JobPayloads {
  startAutomaticInvoices: AutomaticInvoicesPayload;
  submitInvoice: SubmitInvoicePayload;
  deleteDueAccounts: Record<string, never>;
  deleteExpiredAuthRecords: Record<string, never>;
}

export type JobName = keyof JobPayloads;

/** A handler that throws is retried with exponential backoff, so it must be idempotent. */
export type JobHandler<Name extends JobName> = (
  dependencies: Dependencies,
  payload: JobPayloads[Name],
) => Promise<void>;

export const jobHandlers: { [Name in JobName]: JobHandler<Name> } = {
  startAutomaticInvoices,
  submitInvoice,
  deleteDueAccounts,
  deleteExpiredAuthRecords,
};
