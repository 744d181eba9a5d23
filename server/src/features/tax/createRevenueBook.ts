import {
  findProvince,
  formatDate,
  getBookForm,
  getPeriodRange,
  listPeriodQuarters,
  sumPeriodRevenue,
  type BookForm,
  type TaxEstimate,
  type TaxPeriod,
} from '@tiemloc/domain';
import type { DailyTotals } from '../revenue/schemas';
import type { ShopTaxContext } from './loadTaxContext';
import { activityGroupLabels, formatPeriod } from './taxLabels';

export interface BookRow {
  documentNumber?: string;
  date?: string;
  description: string;
  amountVnd?: number;
  isBold?: boolean;
}

export interface BookColumn {
  field: 'documentNumber' | 'date' | 'description' | 'amountVnd';
  title: string;
  /** The letter or digit under the title, as the form prescribes. */
  code: string;
  align: 'left' | 'center' | 'right';
  widthPercent: number;
}

/** The content of a book under Circular 152/2025, independent of the file format. */
export interface RevenueBook {
  form: BookForm;
  ownerLines: string[];
  formLines: string[];
  title: string;
  subtitleLines: string[];
  unitLine: string;
  columns: BookColumn[];
  rows: BookRow[];
  noteLines: string[];
  signatureLines: string[];
}

const columnsByForm: Record<BookForm, BookColumn[]> = {
  'S1a-HKD': [
    { field: 'date', title: 'Ngày tháng', code: 'A', align: 'center', widthPercent: 20 },
    { field: 'description', title: 'Diễn giải', code: 'B', align: 'left', widthPercent: 58 },
    { field: 'amountVnd', title: 'Số tiền', code: '1', align: 'right', widthPercent: 22 },
  ],
  'S2a-HKD': [
    { field: 'documentNumber', title: 'Số chứng từ', code: 'A', align: 'center', widthPercent: 16 },
    { field: 'date', title: 'Ngày tháng', code: 'B', align: 'center', widthPercent: 15 },
    { field: 'description', title: 'Diễn giải', code: 'C', align: 'left', widthPercent: 50 },
    { field: 'amountVnd', title: 'Số tiền', code: '1', align: 'right', widthPercent: 19 },
  ],
};

/** One row for each day with revenue, and after each quarter one for its revenue from outside the app. */
function listRevenueRows({ totalsByQuarter }: ShopTaxContext, period: TaxPeriod, days: DailyTotals[]): BookRow[] {
  return listPeriodQuarters(period).flatMap(quarter => {
    const { from, to } = getPeriodRange(quarter);
    const dayRows = days
      .filter(day => day.id >= from && day.id <= to)
      .toSorted((a, b) => a.id.localeCompare(b.id))
      .map(day => ({
        documentNumber: `BK${day.id.replaceAll('-', '')}`,
        date: formatDate(day.id),
        description: `Doanh thu bán hàng trong ngày (${day.saleCount} đơn)`,
        amountVnd: day.salesVnd,
      }));
    const outsideRow = {
      description: `Doanh thu ghi ngoài ứng dụng, ${formatPeriod(quarter)}`,
      amountVnd: sumPeriodRevenue(totalsByQuarter, quarter).outsideVnd,
    };
    return [...dayRows, outsideRow].filter(row => row.amountVnd !== 0);
  });
}

function listTaxRows({ vatVnd, pit }: TaxEstimate): BookRow[] {
  return [
    { description: 'Thuế GTGT', amountVnd: vatVnd },
    { description: 'Thuế TNCN', amountVnd: pit?.payableVnd },
    { description: 'Tổng số thuế GTGT phải nộp', amountVnd: vatVnd, isBold: true },
    { description: 'Tổng số thuế TNCN phải nộp', amountVnd: pit?.payableVnd, isBold: true },
  ];
}

function listTaxNotes({ possibleVatVnd, pit }: TaxEstimate): string[] {
  return [
    'Số thuế là ước tính, đã trừ phần được giảm.',
    ...(possibleVatVnd > 0 ? ['Thuế GTGT chưa gồm doanh thu của các quý trước khi vượt ngưỡng.'] : []),
    ...(pit ? [] : ['Thuế TNCN tính theo lợi nhuận nên không ghi trong sổ này.']),
  ];
}

export function createRevenueBook(
  context: ShopTaxContext,
  period: TaxPeriod,
  estimate: TaxEstimate,
  days: DailyTotals[],
): RevenueBook {
  const { shop, today, totalsByQuarter } = context;
  const form = getBookForm(estimate);
  const address = [shop.address, findProvince(shop.province)?.name].join(', ');
  const [year, month, day] = today.split('-');
  const revenueRows = [
    ...listRevenueRows(context, period, days),
    { description: 'Tổng cộng', amountVnd: sumPeriodRevenue(totalsByQuarter, period).revenueVnd, isBold: true },
  ];
  const groupRow = { description: `Ngành nghề: ${activityGroupLabels[shop.activityGroup]}`, isBold: true };
  return {
    form,
    ownerLines: [
      `HỘ, CÁ NHÂN KINH DOANH: ${shop.name}`,
      `Địa chỉ: ${address}`,
      `Mã số thuế: ${shop.taxCode ?? '.'.repeat(24)}`,
    ],
    formLines: [`Mẫu số ${form}`, '(Kèm theo Thông tư số 152/2025/TT-BTC)'],
    title: 'SỔ DOANH THU BÁN HÀNG HÓA, DỊCH VỤ',
    subtitleLines: [`Địa điểm kinh doanh: ${address}`, `Kỳ kê khai: ${formatPeriod(period)}`],
    unitLine: 'Đơn vị tính: đồng',
    columns: columnsByForm[form],
    rows: estimate.isExempt ? revenueRows : [groupRow, ...revenueRows, ...listTaxRows(estimate)],
    noteLines: estimate.isExempt ? [] : listTaxNotes(estimate),
    signatureLines: [`Ngày ${day} tháng ${month} năm ${year}`, 'NGƯỜI ĐẠI DIỆN HỘ KINH DOANH', '(Ký, họ tên)'],
  };
}
