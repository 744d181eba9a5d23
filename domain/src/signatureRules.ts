import { countDaysBetween, type BusinessDate } from './businessDate';
import { compareStrings } from './textOrder';

export const signatureStatuses = ['submitted', 'verifying', 'active', 'rejected'] as const;
export type SignatureStatus = (typeof signatureStatuses)[number];

const EXPIRY_NOTICE_DAYS = 30;

interface SignatureState {
  status: SignatureStatus;
  taxCode: string;
  /** The last date on which the signature is valid. */
  validUntil: BusinessDate | null;
}

export interface IssueViolation {
  code: 'signature_required' | 'tax_code_required' | 'signature_tax_code_mismatch';
  message: string;
}

export function isOpenSignatureRequest({ status }: Pick<SignatureState, 'status'>): boolean {
  return status === 'submitted' || status === 'verifying';
}

/** Returns the days left after `today`, or null for a request that was never activated. */
function countSignatureDaysLeft({ validUntil }: SignatureState, today: BusinessDate): number | null {
  return validUntil === null ? null : countDaysBetween(today, validUntil);
}

export function isSignatureExpiring(signature: SignatureState, today: BusinessDate): boolean {
  const daysLeft = countSignatureDaysLeft(signature, today);
  return daysLeft !== null && daysLeft >= 0 && daysLeft <= EXPIRY_NOTICE_DAYS;
}

/** The signature that is valid longest comes first. */
export function listActiveSignatures<Request extends SignatureState>(
  requests: readonly Request[],
  today: BusinessDate,
): Request[] {
  return requests
    .filter(request => request.status === 'active' && (request.validUntil ?? '') >= today)
    .sort((a, b) => compareStrings(b.validUntil ?? '', a.validUntil ?? ''));
}

/** Returns the signature that signs the invoices of the seller with `taxCode`, or the reason why there is none. */
export function chooseSignature<Request extends SignatureState>(
  requests: readonly Request[],
  taxCode: string | null,
  today: BusinessDate,
): { signature: Request; violation?: never } | { signature?: never; violation: IssueViolation } {
  const activeSignatures = listActiveSignatures(requests, today);
  if (activeSignatures.length === 0) {
    return { violation: { code: 'signature_required', message: `The shop has no active signature on ${today}` } };
  }
  if (taxCode === null) {
    return { violation: { code: 'tax_code_required', message: "The shop's taxCode is not set" } };
  }
  const signature = activeSignatures.find(request => request.taxCode === taxCode);
  return signature
    ? { signature }
    : { violation: { code: 'signature_tax_code_mismatch', message: "No active signature has the seller's taxCode" } };
}

/** Returns the 12 digits of a citizen's ID number, or null when `text` is invalid. */
export function normalizeIdNumber(text: string): string | null {
  const digits = text.replace(/[\s.]/g, '');
  return /^\d{12}$/.test(digits) ? digits : null;
}

export function maskIdNumber(idNumber: string): string {
  return idNumber.slice(-4).padStart(idNumber.length, '•');
}
