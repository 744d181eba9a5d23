import { like } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies';
import type { Quota } from '../src/features/auth/consumeQuota';
import { rateLimits } from '../src/features/auth/tables';

/** Raises the count of every subject that has used `quota` to its limit. */
export async function exhaustQuota({ database }: Dependencies, quota: Quota): Promise<void> {
  await database
    .update(rateLimits)
    .set({ points: quota.maxCount })
    .where(like(rateLimits.key, `${quota.name}:%`));
}
