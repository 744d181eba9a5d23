import { bigint, timestamp } from 'drizzle-orm/pg-core';

/** A 64-bit integer read as a number: VND amounts exceed 32 bits and stay below 2^53. */
export const safeInteger = (name: string) => bigint(name, { mode: 'number' });

export const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
