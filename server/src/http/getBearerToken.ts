import type { Context } from 'hono';

/** Returns an empty string when the request has no Authorization header. */
export function getBearerToken(context: Pick<Context, 'req'>): string {
  return context.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
}
