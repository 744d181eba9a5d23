import type { i18n as I18n } from 'i18next';
import type { ApiError } from '../api/generated';
import { isRequestError } from '../api/RequestError';
import { RuleError } from '../RuleError';
import { StorageError } from '../sync/JsonStorage';
import { findFeatureKey } from './findFeatureKey';

/** True for errors from the server and for RuleError. */
export function hasErrorCode(error: unknown): error is ApiError {
  return error instanceof RuleError || isRequestError(error);
}

/** A code that this release does not know shows the server's own message. */
export function translateApiError(i18n: I18n, { code, message, details }: ApiError): string {
  const key = findFeatureKey('errors', code);
  return key ? i18n.t(key, { replace: details }) : message;
}

export function translateError(i18n: I18n, error: unknown): string {
  if (hasErrorCode(error)) {
    return translateApiError(i18n, error);
  }
  return i18n.t(error instanceof StorageError ? 'common.storageFailed' : 'common.unexpectedError');
}
