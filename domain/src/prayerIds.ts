/** The prayers that the app bundles, and so the ones that a shop can bookmark. */
export const prayerIds = [
  'than-tai-hang-ngay',
  'than-tai-mung-mot-ram',
  'gia-tien-mung-mot-ram',
  'co-hon',
  'khai-truong',
  'mo-hang-dau-nam',
  'chuyen-tiem',
  'via-than-tai',
  'ong-tao',
  'tat-nien',
  'giao-thua',
  'mung-mot-tet',
  'ram-thang-gieng',
  'doan-ngo',
  'vu-lan',
  'trung-thu',
] as const;

export type PrayerId = (typeof prayerIds)[number];
