import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { StampEvent } from './schemas';
import { stampEvents } from './tables';

export async function findStampEvents(database: Queryable, shopId: string, ids: string[]): Promise<StampEvent[]> {
  const rows = await database
    .select()
    .from(stampEvents)
    .where(and(eq(stampEvents.shopId, shopId), equalsAny(stampEvents.orderId, ids)));
  return rows.map(({ orderId, stamps, at }) => ({ id: orderId, orderId, stamps, at: at.toISOString() }));
}
