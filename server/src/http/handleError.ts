import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError } from './ApiError';
import type { AppEnv } from './AppEnv';
import { describeError } from './describeError';

function convertToApiError(error: Error, context: Context<AppEnv>): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono throws this for malformed JSON and for a wrong Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'malformed_request', error.message);
  }
  context.var.dependencies.logger.error(
    { requestId: context.var.requestId, error: describeError(error) },
    'Request failed',
  );
  return new ApiError(500, 'internal_error', 'Internal server error; quote requestId when reporting it');
}

export function handleError(error: Error, context: Context<AppEnv>): Response {
  const apiError = convertToApiError(error, context);
  return context.json({ error: apiError.toBody(), requestId: context.var.requestId }, apiError.status);
}
