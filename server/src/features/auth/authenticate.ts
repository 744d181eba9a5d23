import { and, eq, isNull, sql } from 'drizzle-orm';
import { createMiddleware } from 'hono/factory';
import { defineQuery } from '../../database/defineQuery';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { AppEnv } from '../../http/AppEnv';
import { getBearerToken } from '../../http/getBearerToken';
import { shops } from '../shops/tables';
import { verifyAccessToken } from './accessToken';
import { sessions, users } from './tables';

interface Identity {
  sessionId: string;
  userId: string;
  shopId: string | null;
}

const getIdentityQuery = defineQuery('find_identity', database =>
  database
    .select({ sessionId: sessions.id, userId: users.id, shopId: shops.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(shops, eq(shops.ownerId, users.id))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.deletionRequestedAt))),
);

/** Reads the session on every request, so that a sign-out or an account lock takes effect at once. */
export async function findIdentity(dependencies: Dependencies, accessToken: string): Promise<Identity | undefined> {
  const sessionId = await verifyAccessToken(dependencies, accessToken);
  const [identity] = sessionId ? await getIdentityQuery(dependencies.database).execute({ sessionId }) : [];
  return identity;
}

async function authenticateToken(dependencies: Dependencies, accessToken: string): Promise<Identity> {
  const identity = await findIdentity(dependencies, accessToken);
  if (!identity) {
    throw new ApiError(401, 'unauthorized', 'The Authorization header must hold a valid bearer access token');
  }
  return identity;
}

const requireUser = createMiddleware<AppEnv & { Variables: { userId: string; sessionId: string } }>(
  async (context, next) => {
    const { userId, sessionId } = await authenticateToken(context.var.dependencies, getBearerToken(context));
    context.set('userId', userId);
    context.set('sessionId', sessionId);
    await next();
  },
);

const requireShop = createMiddleware<AppEnv & { Variables: { userId: string; shopId: string } }>(
  async (context, next) => {
    const { userId, shopId } = await authenticateToken(context.var.dependencies, getBearerToken(context));
    if (shopId === null) {
      throw new ApiError(403, 'shop_required', 'The user has no shop; call POST /shop first');
    }
    context.set('userId', userId);
    context.set('shopId', shopId);
    await next();
  },
);

const security = [{ ownerToken: [] }];

/** Spread into a route that any signed-in user may call. */
export const userAccess = { security, middleware: requireUser };

/** Spread into a route that acts on the token's shop. */
export const shopAccess = { security, middleware: requireShop };
