import { addDays, type BusinessDate } from './businessDate';

const DEVICE_RETENTION_DAYS = 90;

/** Synced sales before this date exist only on the server, and the change feed omits them. */
export function getOldestDeviceSaleDate(today: BusinessDate): BusinessDate {
  return addDays(today, -DEVICE_RETENTION_DAYS);
}
