import type { Page } from '@playwright/test';
import { press } from './app';

/** Four items, one selling unit and three invalid rows. */
export const kiotVietFile = Buffer.from(`Mã hàng,Mã vạch,Tên hàng,Giá bán,Giá vốn,Tồn kho,ĐVT,Mã ĐVT Cơ bản,Quy đổi
SP1,0012345678905,Bia 333 lon 330ml,"12,000.0","10,400.0",49,lon,,1
SP2,,Bia 333 lon 330ml,"280,000.0","249,600.0",2.04,thùng,SP1,24
SP3,,Nước mắm cá cơm Phú Quốc 40 độ đạm chai thủy tinh 520ml,"68,000.0","55,000.0",12,chai,,1
SP4,,Gạo ST25,"32,000.0","27,000.0",85.5,kg,,1
SP5,,Mì tôm chua cay,"4,500.0","3,600.0",120,gói,,1
SP6,8.93456E+12,Dầu ăn 1 lít,"52,000.0",,8,chai,,1
SP7,,Đường cát,"28,000.0",,1.500,kg,,1
SP8,,Than tổ ong,liên hệ,,,viên,,1`);

export async function chooseFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await fileChooser).setFiles({ name: 'DanhSachSanPham.csv', mimeType: 'text/csv', buffer });
}
