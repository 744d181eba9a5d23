import { limits } from '@tiemloc/domain';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { ApiError } from './ApiError';

function rejectBody(): never {
  throw new ApiError(413, 'body_too_large', `The request body exceeds ${limits.bodyBytes} bytes`);
}

const limitStreamedBody = bodyLimit({ maxSize: limits.bodyBytes, onError: rejectBody });

/** Hono's middleware opens a web stream for every request, at a tenth of a small request's CPU time. */
export const limitBodySize = createMiddleware((context, next) => {
  // Node reads no more than Content-Length, and rejects a request that also has Transfer-Encoding.
  const contentLength = context.req.header('Content-Length');
  if (contentLength === undefined && context.req.method !== 'GET') {
    return limitStreamedBody(context, next);
  }
  return Number(contentLength) > limits.bodyBytes ? rejectBody() : next();
});
