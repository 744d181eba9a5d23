import type { z } from '@hono/zod-openapi';
import { ApiError } from './ApiError';

const MAX_REPORTED_ISSUES = 10;

export function createValidationError(error: z.ZodError): ApiError {
  const issues = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => ({ path: issue.path.join('.'), message: issue.message }));
  const message = issues.map(issue => `${issue.path || 'input'}: ${issue.message}`).join('; ');
  return new ApiError(400, 'validation_failed', message, { issues });
}
