import type { SupplierInput } from '../../src/features/catalog/schemas';

const BUSINESS_TYPES = ['Đại lý', 'Kho', 'NPP', 'Vựa', 'Kho sỉ'];
const FIRST_WORDS =
  'Bến Gió Sông Nắng Hương Phúc Tân Vạn Kim Thuận Đại Minh Hồng Thiên Bảo Nam Việt Trường Ngọc Thanh'.split(' ');
const SECOND_WORDS =
  'Mây Đồng Xanh Mai Quê Lộc Phát Thịnh Long Hưng Lợi Khang Sơn Hải Tín Châu Thành Gia Phong Giang Nguyên Tiến Vinh Bình Cát Lâm'.split(
    ' ',
  );

/** 520 made-up names. One supplier in nine is not verified. */
export const demoSuppliers: SupplierInput[] = SECOND_WORDS.flatMap((_, offset) =>
  FIRST_WORDS.map((firstWord, index) => `${firstWord} ${SECOND_WORDS[(index + offset) % SECOND_WORDS.length]}`),
).map((name, index) => ({
  code: `NCC${String(index + 1).padStart(4, '0')}`,
  name: `${BUSINESS_TYPES[index % BUSINESS_TYPES.length]} ${name}`,
  verified: index % 9 !== 8,
}));
