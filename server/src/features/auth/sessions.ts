import { and, eq, gt, or } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies, Settings } from '../../dependencies';
import { createKeyedHash } from '../../deriveKey';
import { ApiError } from '../../http/ApiError';
import { signAccessToken } from './accessToken';
import type { Tokens } from './schemas';
import { sessions } from './tables';

export const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60 * 1000;

function hashRefreshToken(settings: Settings, refreshToken: string): string {
  return createKeyedHash(settings, 'refresh-token-hash', refreshToken);
}

export async function createSession(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = getOnlyRow(
    await transaction
      .insert(sessions)
      .values({
        userId,
        refreshTokenHash: hashRefreshToken(dependencies.settings, refreshToken),
        refreshedAt: dependencies.clock.now(),
      })
      .returning({ id: sessions.id }),
  );
  return { accessToken: await signAccessToken(dependencies, session.id), refreshToken };
}

/** The next token is derived from the presented one, so a retried request returns the same token and changes nothing. */
export async function refreshSession(dependencies: Dependencies, presentedToken: string): Promise<Tokens> {
  const { database, settings, clock } = dependencies;
  const presentedHash = hashRefreshToken(settings, presentedToken);
  const refreshToken = createKeyedHash(settings, 'refresh-token-rotation', presentedToken);
  const [session] = await database
    .update(sessions)
    .set({
      refreshTokenHash: hashRefreshToken(settings, refreshToken),
      previousRefreshTokenHash: presentedHash,
      refreshedAt: clock.now(),
    })
    .where(
      and(
        or(eq(sessions.refreshTokenHash, presentedHash), eq(sessions.previousRefreshTokenHash, presentedHash)),
        gt(sessions.refreshedAt, new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS)),
      ),
    )
    .returning({ id: sessions.id });
  if (!session) {
    throw new ApiError(401, 'unauthorized', 'refreshToken is unknown, expired or superseded');
  }
  return { accessToken: await signAccessToken(dependencies, session.id), refreshToken };
}

export async function deleteSession({ database }: Dependencies, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}
