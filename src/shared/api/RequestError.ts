import type { ApiError } from './generated';

export interface RequestError extends ApiError {
  /** Null when no response from our server arrived. */
  status: number | null;
}

export const NETWORK_ERROR_CODE = 'network_error';

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** A transient failure says nothing about the request itself, so the same request is sent again later. */
export function isTransientError({ status }: RequestError): boolean {
  return status === null || status === 401 || status === 408 || status === 429 || status >= 500;
}
