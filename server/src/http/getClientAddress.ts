import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { AppEnv } from './AppEnv';

/** Trusts only the X-Forwarded-For entries that our own proxies appended; a client can forge the earlier ones. */
export function getClientAddress(context: Context<AppEnv>): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address];
  return addresses.at(-1 - context.var.dependencies.settings.trustedProxyCount)?.trim() ?? 'unknown';
}
