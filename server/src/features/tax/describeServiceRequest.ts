import { formatVnd, type TaxEstimate, type TaxServiceType, type TaxSummary } from '@tiemloc/domain';
import type { ShopTaxContext } from './loadTaxContext';
import type { ServiceRequestInput } from './schemas';
import { activityGroupLabels, formatPeriod } from './taxLabels';

const serviceLabels: Record<TaxServiceType, string> = { declaration: 'Kê khai thuế', finalization: 'Quyết toán thuế' };

function describeEstimate({ isExempt, vatVnd, pit }: TaxEstimate): string[] {
  if (isExempt) {
    return ['Thuế ước tính: chưa phải nộp, doanh thu dưới ngưỡng'];
  }
  return [
    `Thuế GTGT ước tính: ${formatVnd(vatVnd)}`,
    `Thuế TNCN ước tính: ${pit ? formatVnd(pit.payableVnd) : 'tính theo lợi nhuận'}`,
  ];
}

/** Words the support ticket. */
export function describeServiceRequest(
  { shop, rules }: ShopTaxContext,
  { type, period, note }: ServiceRequestInput,
  summary: TaxSummary,
): { subject: string; text: string } {
  const subject = `${serviceLabels[type]} ${formatPeriod(period)}`;
  const isCompany = shop.taxRegime === 'company';
  const packagePrices = rules.packages.filter(servicePackage => servicePackage.type === type);
  const lines = [
    `Tôi cần hỗ trợ: ${subject}`,
    ...packagePrices.map(({ priceVnd }) => `Giá gói: ${formatVnd(priceVnd)}`),
    isCompany ? 'Doanh nghiệp' : `Hộ kinh doanh: ${activityGroupLabels[shop.activityGroup]}`,
    `Doanh thu: ${formatVnd(summary.revenueVnd)}`,
    ...(summary.outsideVnd > 0 ? [`Trong đó ngoài ứng dụng: ${formatVnd(summary.outsideVnd)}`] : []),
    ...(isCompany ? [`Thuế GTGT đã thu: ${formatVnd(summary.collectedVatVnd)}`] : []),
    ...(summary.estimate ? describeEstimate(summary.estimate) : []),
    ...(note ? [`Ghi chú: ${note}`] : []),
  ];
  return { subject, text: lines.join('\n') };
}
