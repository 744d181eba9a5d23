import { createWordList, Lexicon } from './Lexicon';
import { readNumbers } from './numbers';
import { isPunctuation, type Reading, type Token } from './tokenize';

/** Words that are not part of an order line. A request can be followed by a new name; a particle cannot. */
export type Marker =
  | 'separator'
  | 'addition'
  | 'request'
  | 'particle'
  | 'correction'
  | 'retraction'
  | 'cancellation'
  | 'reduction'
  | 'reset'
  | 'smallTalk';

const PRONOUNS =
  'anh, chị, em, cô, chú, bác, dì, cậu, mợ, thím, ông, bà, con, cháu, tôi, tui, tao, tớ, mình, má, mẹ, ngoại, bé, bạn, khách, cưng, nó, shop, chủ quán';
const pronouns = createWordList(PRONOUNS);
const vocatives = createWordList('ơi, cho, lấy, mua, bán');

const markers = new Lexicon<Marker>([
  [
    'separator',
    'và, với, với lại, rồi, cùng, cùng với, kèm, cộng, mí lại, tiếp, tiếp theo, sau đó, cuối cùng, còn, quên, ý quên, í quên, and, then, with, also, plus',
  ],
  ['addition', 'thêm, thôi thêm, add, more'],
  [
    'request',
    `cho, lấy, bán, mua, xin, ghi, tính, tính tiền, thanh toán, đơn, đơn mới, đơn hàng, lên đơn, tạo đơn, gồm, cần, muốn, đưa, đem, mang, giao,
    làm, làm ơn, vui lòng, cân, gói cho, gói lại, lựa, chọn, đong, cắt, pha, kêu, gọi, đặt, order, để, nhập, chốt, chốt đơn,
    give me, get me, i want, i need, i would like, i d like, i ll have, i ll take, can i have, can i get, could i get, sell, please`,
  ],
  [
    'particle',
    `${PRONOUNS}, ơi, à, ạ, á, ờ, ừ, ừm, ờm, ơ, um, uh, hmm, ê, dạ, vâng, thì, là, nhé, nha, nhá, nhe, nhen, nghen, nghe, hen, ha, nè, này, nhỉ, đi, đây, đó, đấy, kia, ấy,
    nữa, luôn, cái, coi, xem, đã, vậy, thế, nào, giùm, dùm, giúp, hộ, xong, hết, đủ, được, được rồi, được không, ok, oke, okay, lại, ra, vào, vô, trước, chứ, mà, cũng, chỉ,
    vậy thôi, thế thôi, nhiêu đó, bấy nhiêu, nhiêu đó thôi, mới đúng, mới phải, cơ, cảm ơn, cám ơn, chào, xin chào, alo, a lô, nhanh, nhanh lên, lẹ, lẹ lên, gấp, nhiều,
    lạnh, ướp lạnh, ngon, mang về, mang đi, đem về, tại chỗ, bỏ bịch, bỏ túi, bỏ vô bịch, bỏ vào túi, ghi sổ, ghi nợ, trả tiền, trả tiền mặt, trả sau, tiền mặt, vài, một ít, chuyển khoản,
    of, the, some, just, thanks, thank you, hi, hello, that s all, that s it, for me, instead, cold`,
  ],
  [
    'correction',
    `à không, à không phải, ờ không, ừ không, ủa không, ấy không, ý không, không không, không phải, à mà không, à đâu, à hông, nhầm, à lộn, ờ lộn, lộn rồi, nói lộn, nói nhầm, ý nhầm, ý lộn, ấy nhầm, ủa lộn,
    ý là, ý tôi, ý em, ý anh, ý chị, ý cô, ý chết, sai rồi, xin lỗi, sửa, sửa lại, đổi, đổi lại, thay, thay bằng, thành, sang, đổi qua, chuyển sang, thôi, khoan,
    no, no wait, wait, sorry, i mean, actually, make it, make that, change to, change that to`,
  ],
  ['retraction', 'à không lấy, à không mua'],
  [
    'cancellation',
    'thì thôi, bỏ, hủy, xóa, khỏi, khỏi lấy, không lấy, không mua, không cần, đừng lấy, hông lấy, trả lại, bỏ món, remove, cancel, delete, drop, forget',
  ],
  ['reduction', 'bớt, bỏ bớt, giảm, trừ'],
  ['reset', 'bỏ hết, hủy hết, xóa hết, hủy đơn, làm lại, đọc lại, cancel everything, start over'],
  [
    'smallTalk',
    `bao nhiêu, bao nhiêu tiền, giá bao nhiêu, nhiêu, mấy, sao, gì, đâu, ai, hả, hở, chưa, khi nào, bao giờ, thế nào, có bán, có còn, còn không, có không, còn hàng, hết hàng, đi chợ, đi làm, đi học, ghé, buổi sáng, buổi trưa, buổi chiều, buổi tối, sớm, muộn, trễ, ủa,
    hôm nay, hôm qua, bữa nay, bữa, nay, ngày mai, bị, khi, sau khi, nếu, vì, nhưng, tại, cũng được, không có, không sao, lát, chút, xíu, tí, dạo này, bây giờ, giờ, hồi, lúc, mới, đang, sẽ, sắp, vẫn, quá, lắm, rất, ghê, thật, thiệt, hơi, trời,
    thử, test, đợi, chờ, khỏe, biết, thấy, nói, hỏi, nhớ, hiểu, về, tới, đến, ở, ngồi, ngủ, ế, vắng, mệt, vui, đắt, rẻ, tiền, thối, nợ, chúc, hẹn, tạm biệt, đóng cửa, mở cửa, ăn cơm,
    how, what, where, when, why, do you, is, are, it, you, we, good, nice, today, testing, bye, never mind, nothing`,
  ],
]);

/** The markers that are never the second word of a product's name, unlike "má" in "rau má". */
const unambiguousMarkers = createWordList(
  'nha, nhé, nhá, nhen, nghen, ạ, à, ờ, ừ, ừm, đi, nè, ơi, và, với, rồi, thôi, thêm, nữa, luôn, xong, vậy, thì, cho, lấy, giùm, dùm, giúp, hộ, nhầm, khoan, sửa, đổi, bỏ, hủy, xóa, khỏi, bớt, không, and, then, no, please',
);
const tableWords = createWordList('bàn, bàn số, table');
const questionEndings = createWordList('không, hông, hem, ko');

const costs = { filler: 0.1, command: 0.4, smallTalk: 0.8, capitalizedName: 0.4, lowercaseName: 1.3 };

function getMarkerCost(marker: Marker): number {
  if (marker === 'smallTalk') {
    return costs.smallTalk;
  }
  return ['separator', 'addition', 'request', 'particle'].includes(marker) ? costs.filler : costs.command;
}

function isClauseEnd(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return !token || isPunctuation(token) || markers.read(tokens, index).some(({ value }) => value === 'particle');
}

/** Reads a pronoun with a given name, which can be a number word: "anh Tư", "cô Ba ơi". */
function readAddresses(tokens: Token[], start: number): Reading<Marker>[] {
  return pronouns.findEnds(tokens, start).flatMap(nameIndex => {
    const name = tokens[nameIndex];
    if (!name || name.value !== undefined || isPunctuation(name) || (name.isForeign && !name.isToneless)) {
      return [];
    }
    const end = nameIndex + 1;
    const isFollowedByOrder = vocatives.hasPhraseAt(tokens, end) || readNumbers(tokens, end).length > 0;
    const endsSentence =
      name.isCapitalized && start > 1 && tokens[start - 1]?.plain === 'cho' && isClauseEnd(tokens, end);
    const cost = name.isCapitalized ? costs.capitalizedName : costs.lowercaseName;
    return isFollowedByOrder || endsSentence ? [{ value: 'particle' as const, end, cost }] : [];
  });
}

/** Reads "bàn số năm", whose number is no quantity. */
function readTableNumbers(tokens: Token[], start: number): Reading<Marker>[] {
  return tableWords
    .findEnds(tokens, start)
    .flatMap(end => readNumbers(tokens, end))
    .map(({ end }) => ({ value: 'request', end, cost: costs.command }));
}

/** A bare "không" ends a question, or corrects when a quantity follows it. Otherwise it belongs to a name. */
function readNegations(tokens: Token[], start: number): Reading<Marker>[] {
  return questionEndings.findEnds(tokens, start).flatMap(end => {
    const isCorrection =
      readNumbers(tokens, end).length > 0 || (tokens[end]?.text === ',' && tokens[start - 1]?.text === ',');
    const value = isCorrection ? 'correction' : 'smallTalk';
    return isCorrection || isClauseEnd(tokens, end) ? [{ value, end, cost: costs.smallTalk }] : [];
  });
}

export function canContinueName(tokens: Token[], start: number, { end }: Reading<Marker>): boolean {
  return (
    end === start + 1 && !tokens.slice(start, end).some(isPunctuation) && !unambiguousMarkers.hasPhraseAt(tokens, start)
  );
}

export function readMarkers(tokens: Token[], start: number): Reading<Marker>[] {
  const token = tokens[start];
  if (token && isPunctuation(token)) {
    return [{ value: 'separator', end: start + 1, cost: 0 }];
  }
  return [
    ...markers.read(tokens, start).map(reading => ({ ...reading, cost: getMarkerCost(reading.value) })),
    ...readAddresses(tokens, start),
    ...readTableNumbers(tokens, start),
    ...readNegations(tokens, start),
  ];
}
