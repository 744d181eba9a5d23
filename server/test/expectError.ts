import { expect } from 'vitest';
import type { ErrorDetails } from '../src/http/ApiError';
import type { ApiResponse } from './ApiClient';

export function expectError(response: ApiResponse, status: number, code: string, details?: ErrorDetails): void {
  expect(response).toMatchObject({ status, body: { error: details ? { code, details } : { code } } });
}
