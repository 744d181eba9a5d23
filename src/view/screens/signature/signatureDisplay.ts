import type { BusinessDate, SignatureStatus } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { Tone } from '../../../design-system';
import type { SignatureRequest } from '../../../shared/api/generated';

export type DisplayStatus = SignatureStatus | 'expired';

export const statusTones: Record<DisplayStatus, Tone> = {
  submitted: 'info',
  verifying: 'info',
  active: 'success',
  rejected: 'danger',
  expired: 'warning',
};

export function getDisplayStatus({ status, validUntil }: SignatureRequest, today: BusinessDate): DisplayStatus {
  return validUntil !== null && validUntil < today ? 'expired' : status;
}

export function formatTerm(t: TFunction, monthCount: number): string {
  return monthCount % 12 === 0
    ? t('signature.years', { count: monthCount / 12 })
    : t('signature.months', { count: monthCount });
}
