import { calculateRevenueBuckets } from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { listDailyTotals } from './findDailyTotals';
import type { Revenue, RevenueQuery } from './schemas';

export async function getRevenue({ database }: Dependencies, shopId: string, query: RevenueQuery): Promise<Revenue> {
  const rows = await listDailyTotals(database, shopId, query);
  const totalsByDate = new Map(rows.map(row => [row.id, row]));
  return { buckets: calculateRevenueBuckets(query, date => totalsByDate.get(date)) };
}
