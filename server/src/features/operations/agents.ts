import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { agents } from './tables';

type AgentDependencies = Pick<Dependencies, 'database' | 'clock'>;

export interface Agent {
  id: string;
  name: string;
}

export function generateAgentToken(): string {
  return `tlo_${randomBytes(32).toString('base64url')}`;
}

/** A token holds 256 random bits, so an unkeyed hash suffices, and managing agents needs no server secret. */
function hashAgentToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Reusing the name of a revoked agent reinstates that agent with the new token. */
export async function createAgent({ database, clock }: AgentDependencies, name: string, token: string): Promise<Agent> {
  const tokenHash = hashAgentToken(token);
  const [agent] = await database
    .insert(agents)
    .values({ name, tokenHash, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: agents.name,
      set: { tokenHash, revokedAt: null },
      setWhere: isNotNull(agents.revokedAt),
    })
    .returning({ id: agents.id, name: agents.name });
  if (!agent) {
    throw new ApiError(409, 'agent_exists', `Agent ${name} already exists; revoke it first to replace its token`);
  }
  return agent;
}

export async function revokeAgent({ database, clock }: AgentDependencies, name: string): Promise<void> {
  const { rowCount } = await database.update(agents).set({ revokedAt: clock.now() }).where(eq(agents.name, name));
  if (rowCount === 0) {
    throw createNotFoundError('Agent', name);
  }
}

export function listAgents(database: Queryable): Promise<{ name: string; createdAt: Date; revokedAt: Date | null }[]> {
  return database
    .select({ name: agents.name, createdAt: agents.createdAt, revokedAt: agents.revokedAt })
    .from(agents)
    .orderBy(agents.name);
}

export async function findAgentByToken(database: Queryable, token: string): Promise<Agent | undefined> {
  const [agent] = await database
    .select({ id: agents.id, name: agents.name })
    .from(agents)
    .where(and(eq(agents.tokenHash, hashAgentToken(token)), isNull(agents.revokedAt)));
  return agent;
}
