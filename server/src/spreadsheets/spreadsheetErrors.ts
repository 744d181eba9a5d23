import { ApiError } from '../http/ApiError';

export function createTooLargeError(reason: string): ApiError {
  return new ApiError(413, 'spreadsheet_too_large', `${reason}; remove unused rows and columns, or split the file`);
}

export function createUnreadableError(reason: string): ApiError {
  return new ApiError(422, 'spreadsheet_unreadable', `${reason}; save the file as .xlsx or as CSV UTF-8`);
}

export type CellErrorCode =
  'invalid_text' | 'invalid_number' | 'ambiguous_number' | 'fractional_amount' | 'rounded_code' | 'invalid_flag';

/** Rejects one row, and not the file. */
export class CellError extends Error {
  constructor(
    readonly code: CellErrorCode,
    message: string,
  ) {
    super(message);
  }
}
