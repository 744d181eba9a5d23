import type { ContentfulStatusCode } from 'hono/utils/http-status';

export type ErrorDetails = Record<string, unknown>;

export interface ErrorBody {
  code: string;
  message: string;
  details?: ErrorDetails;
}

/** An error that the client receives. The app translates `code`, interpolating `details`. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${entityName} ${id} does not exist`);
}
