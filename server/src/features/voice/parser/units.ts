import { Lexicon } from './Lexicon';
import { tokenize } from './tokenize';

export interface Unit {
  /** Synonyms share an id. Measures of one dimension share the id of its base unit. */
  id: string;
  /** A bulk unit holds several retail units. A rating describes a product and never counts it. */
  kind: 'measure' | 'rating' | 'bulk' | 'container' | 'piece';
  /** For a measure, its size in the base unit. */
  scale: number;
}

type UnitRow = [Unit, string];

function defineMeasure(id: string, scale: number, phrases: string): UnitRow {
  return [{ id, kind: 'measure', scale }, phrases];
}

/** Units are separated by "|". The first synonym is the id. */
function defineUnits(kind: Unit['kind'], units: string): UnitRow[] {
  return units.split('|').map(phrases => [{ id: phrases.split(',')[0]?.trim() ?? '', kind, scale: 1 }, phrases]);
}

export const standardUnitRows: UnitRow[] = [
  ...defineUnits(
    'bulk',
    'thùng, két, kiện, case, cases, crate, crates | lốc, lóc, block, six pack | dây | vỉ, vĩ, strip, strips | khay, tray, trays | ram, gram giấy, ream, reams',
  ),
  ...defineUnits(
    'container',
    `gói, bịch, bọc, túi, pack, packs, packet, packets, bag, bags | bao, sack, sacks | lon, can of, cans, tin, tins | chai, bottle, bottles |
     hộp, box, boxes, carton, cartons | hũ, hủ, jar, jars | lọ | bình | can | tuýp, típ, tube, tubes | ống | xô |
     ly, cốc, tách, cup, cups, glass, glasses | tô, bát, chén, bowl, bowls | phần, suất, dĩa, đĩa | ấm |
     bó, mớ, bunch, bunches | xấp, tập, tệp, xếp | nải | buồng | xâu | chùm | bộ, set, sets | đôi, cặp, pair, pairs`,
  ),
  ...defineUnits(
    'piece',
    `cái, chiếc, piece, pieces | quả, trái, hột | cây | con | củ | cục, bar, bars | viên | miếng | ổ, loaf, loaves | cuốn, quyển |
     cuộn, roll, rolls | tờ, sheet, sheets | tấm | thanh | que | sợi | bắp | điếu | thỏi | lá | bánh | bóng | lát | khúc | xiên | vắt | nhánh | bông | liều`,
  ),
  defineMeasure('kg', 1, 'kg, ký, cân, ki lô, ký lô, ki lô gam, kí lô gam, kilo, kilos, kilogram, kilograms'),
  defineMeasure('kg', 0.1, 'lạng'),
  defineMeasure('kg', 0.001, 'g, gr, gam, gram, grams, gờ ram'),
  defineMeasure('kg', 10, 'yến'),
  defineMeasure('kg', 100, 'tạ'),
  defineMeasure('l', 1, 'l, lít, lit, liter, liters, litre, litres'),
  defineMeasure('l', 0.001, 'ml, mi li lít, mi li, mili, mililít, mờ lờ, cc'),
  defineMeasure('m', 1, 'm, mét, meter, meters, metre, metres'),
  ...defineUnits(
    'rating',
    'mg, mi li gam, miligam | mm, li, mi li mét | cm, phân, xăng ti mét | w, oát, watt | v, vôn | inch | trang, pages | độ',
  ),
];

export const standardUnits = new Lexicon(standardUnitRows);

/** Containers that speakers use for one another. Lon and chai are absent: they are different products. */
const interchangeableUnits = [
  ['gói', 'bao', 'hộp'],
  ['hộp', 'hũ', 'lọ', 'lon'],
  ['chai', 'lọ', 'bình', 'can', 'hũ'],
  ['tuýp', 'hộp', 'cây', 'lọ', 'ống'],
  ['ly', 'tô', 'phần'],
  ['bó', 'gói', 'xấp'],
];

export function areInterchangeable(spokenUnit: Unit, itemUnit: Unit): boolean {
  if (spokenUnit.kind === 'piece' && itemUnit.kind === 'piece') {
    return true;
  }
  if (spokenUnit.id === 'cái') {
    return itemUnit.kind === 'container';
  }
  const isInstantCup = spokenUnit.id === 'hộp' && ['ly', 'tô'].includes(itemUnit.id);
  return isInstantCup || interchangeableUnits.some(ids => ids.includes(spokenUnit.id) && ids.includes(itemUnit.id));
}

/** Interprets the unit that the owner typed for an item. An unknown one counts as a container. */
export function parseItemUnit(text: string): Unit {
  const tokens = tokenize(text);
  const units = standardUnits.read(tokens, 0).map(reading => reading.value);
  const [exactUnit] = standardUnits.read(
    tokens.map(token => ({ ...token, isToneless: false })),
    0,
  );
  return exactUnit?.value ?? units[0] ?? { id: text.toLowerCase(), kind: 'container', scale: 1 };
}
