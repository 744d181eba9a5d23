import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

interface ErrorDescription {
  name: string;
  message?: string;
  sqlState?: string;
  constraint?: string;
  stackFrames?: string[];
}

/** Returns a loggable description. Drizzle's and PostgreSQL's messages can quote personal data, so they are omitted. */
export function describeError(error: Error): ErrorDescription {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const stackFrames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .slice(1)
    .map(frame => frame.trim());
  if (cause instanceof pg.DatabaseError) {
    return { name: 'DatabaseError', sqlState: cause.code, constraint: cause.constraint, stackFrames };
  }
  return { name: error.name, message: cause?.message, stackFrames };
}
