import { findQuarterNumber, getYear, type ActivityGroup, type TaxPeriod } from '@tiemloc/domain';

// Books go to the tax office and tickets to its accountants, so both are in Vietnamese whatever the app's language.

export const activityGroupLabels: Record<ActivityGroup, string> = {
  goods: 'Phân phối, cung cấp hàng hóa',
  production: 'Sản xuất, vận tải, dịch vụ ăn uống',
  services: 'Dịch vụ',
  other: 'Hoạt động kinh doanh khác',
};

export function formatPeriod(period: TaxPeriod): string {
  const quarterNumber = findQuarterNumber(period);
  return quarterNumber === null ? `năm ${period}` : `quý ${quarterNumber}/${getYear(period)}`;
}
