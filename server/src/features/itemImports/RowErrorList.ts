import { limits } from '@tiemloc/domain';
import type { ImportRowError } from './schemas';

/** A row can have 30 errors. After this many in a file, each further row lists only its first. */
const MAX_DETAILED_ERROR_COUNT = 60_000;
const MAX_MESSAGE_LENGTH = 300;
const BATCH_SIZE = 250;

/** An error can quote a cell or a header of any length. */
function shortenError(error: ImportRowError): ImportRowError {
  // A substring keeps its whole source in memory, and a clone of it does not.
  return structuredClone({
    ...error,
    column: error.column?.slice(0, limits.nameLength) ?? null,
    message: error.message.slice(0, MAX_MESSAGE_LENGTH),
    value: error.value?.slice(0, limits.nameLength),
  });
}

/** Collects a file's row errors in bounded memory. */
export class RowErrorList {
  private readonly errors: ImportRowError[] = [];

  /** The errors of one row are added consecutively. */
  add(error: ImportRowError): void {
    if (this.errors.length < MAX_DETAILED_ERROR_COUNT || error.rowNumber !== this.errors.at(-1)?.rowNumber) {
      this.errors.push(shortenError(error));
    }
  }

  /** Yields the errors by row number. */
  *readBatches(): Generator<ImportRowError[]> {
    this.errors.sort((a, b) => a.rowNumber - b.rowNumber);
    for (let offset = 0; offset < this.errors.length; offset += BATCH_SIZE) {
      yield this.errors.slice(offset, offset + BATCH_SIZE);
    }
  }
}
