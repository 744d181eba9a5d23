import type { Dependencies } from '../../dependencies';
import { consumeQuota } from '../auth/consumeQuota';

const MAX_EXPORTS_PER_HOUR = 10;

const exportQuota = {
  name: 'account-export',
  maxCount: MAX_EXPORTS_PER_HOUR,
  durationSeconds: 60 * 60,
  errorCode: 'export_hourly_limit',
  errorMessage: `The shop has reached the limit of ${MAX_EXPORTS_PER_HOUR} exports an hour`,
};

/** An export reads every row of the shop, and holds a connection and a temporary file meanwhile. */
export function consumeExportQuota(dependencies: Dependencies, shopId: string): Promise<void> {
  return consumeQuota(dependencies, exportQuota, shopId);
}
