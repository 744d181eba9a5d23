export interface Province {
  code: string;
  name: string;
  /** Names of the provinces that merged into this one in 2025. */
  formerNames: string[];
}

export const provinces: readonly Province[] = [
  { code: '01', name: 'Hà Nội', formerNames: [] },
  { code: '04', name: 'Cao Bằng', formerNames: [] },
  { code: '08', name: 'Tuyên Quang', formerNames: ['Hà Giang'] },
  { code: '11', name: 'Điện Biên', formerNames: [] },
  { code: '12', name: 'Lai Châu', formerNames: [] },
  { code: '14', name: 'Sơn La', formerNames: [] },
  { code: '15', name: 'Lào Cai', formerNames: ['Yên Bái'] },
  { code: '19', name: 'Thái Nguyên', formerNames: ['Bắc Kạn'] },
  { code: '20', name: 'Lạng Sơn', formerNames: [] },
  { code: '22', name: 'Quảng Ninh', formerNames: [] },
  { code: '24', name: 'Bắc Ninh', formerNames: ['Bắc Giang'] },
  { code: '25', name: 'Phú Thọ', formerNames: ['Hòa Bình', 'Vĩnh Phúc'] },
  { code: '31', name: 'Hải Phòng', formerNames: ['Hải Dương'] },
  { code: '33', name: 'Hưng Yên', formerNames: ['Thái Bình'] },
  { code: '37', name: 'Ninh Bình', formerNames: ['Hà Nam', 'Nam Định'] },
  { code: '38', name: 'Thanh Hóa', formerNames: [] },
  { code: '40', name: 'Nghệ An', formerNames: [] },
  { code: '42', name: 'Hà Tĩnh', formerNames: [] },
  { code: '44', name: 'Quảng Trị', formerNames: ['Quảng Bình'] },
  { code: '46', name: 'Huế', formerNames: [] },
  { code: '48', name: 'Đà Nẵng', formerNames: ['Quảng Nam'] },
  { code: '51', name: 'Quảng Ngãi', formerNames: ['Kon Tum'] },
  { code: '52', name: 'Gia Lai', formerNames: ['Bình Định'] },
  { code: '56', name: 'Khánh Hòa', formerNames: ['Ninh Thuận'] },
  { code: '66', name: 'Đắk Lắk', formerNames: ['Phú Yên'] },
  { code: '68', name: 'Lâm Đồng', formerNames: ['Bình Thuận', 'Đắk Nông'] },
  { code: '75', name: 'Đồng Nai', formerNames: ['Bình Phước'] },
  { code: '79', name: 'Hồ Chí Minh', formerNames: ['Bình Dương', 'Bà Rịa - Vũng Tàu'] },
  { code: '80', name: 'Tây Ninh', formerNames: ['Long An'] },
  { code: '82', name: 'Đồng Tháp', formerNames: ['Tiền Giang'] },
  { code: '86', name: 'Vĩnh Long', formerNames: ['Bến Tre', 'Trà Vinh'] },
  { code: '91', name: 'An Giang', formerNames: ['Kiên Giang'] },
  { code: '92', name: 'Cần Thơ', formerNames: ['Hậu Giang', 'Sóc Trăng'] },
  { code: '96', name: 'Cà Mau', formerNames: ['Bạc Liêu'] },
];

export function findProvince(code: string): Province | undefined {
  return provinces.find(province => province.code === code);
}
