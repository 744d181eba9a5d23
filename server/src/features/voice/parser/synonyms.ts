import { createWordList, Lexicon } from './Lexicon';
import { tokenize } from './tokenize';

/** Northern, central and southern words for one thing, everyday short forms, and common English words. */
const SYNONYM_GROUPS = `
  trứng, hột, egg | bột ngọt, mì chính | nước tương, xì dầu, tàu vị yểu | đậu phộng, lạc, đậu phụng | đậu, đỗ | mè, vừng |
  đậu hũ, đậu phụ, tàu hũ, đậu hủ, tàu hủ | bắp, ngô | heo, lợn | thơm, dứa, khóm | dưa leo, dưa chuột | khổ qua, mướp đắng |
  ngò, rau mùi, ngò rí | ngò gai, mùi tàu | khoai mì, sắn | củ sắn, củ đậu | bí đỏ, bí ngô, bí rợ | bí đao, bí xanh | tắc, quất |
  nấm mèo, mộc nhĩ | bông cải, súp lơ | bắp cải, cải bắp | tần ô, cải cúc | hành lá, hành hoa | hành tím, hành khô | mãng cầu, na |
  cá lóc, cá quả, cá chuối | ba chỉ, ba rọi, thịt ba chỉ, thịt ba rọi | cải, rau cải | xà lách, rau xà lách | mồng tơi, rau mồng tơi | chả lụa, giò lụa | chả giò, nem rán | bánh tráng, bánh đa nem | miến, bún tàu |
  tiêu, hạt tiêu | hạt nêm, bột nêm | bột canh, bột gia vị | giấm, dấm | dầu hào, dầu hàu | nếp, gạo nếp | trà, chè, tea |
  đường cát, đường kính, đường trắng | sữa chua, da ua, ya ua, yaourt, yogurt | snack, bim bim, bánh snack | kẹo cao su, sing gum, kẹo gum |
  mì, mì tôm, mì gói, mì ăn liền, noodles | nước suối, nước lọc, nước khoáng, nước tinh khiết, water | đá, nước đá, đá lạnh, ice |
  cà phê, cafe, café, cf, cà fê, coffee | cà phê sữa, cà phê nâu, nâu | bạc xỉu, bạc sỉu | sô cô la, socola, chocolate | kem, cà rem |
  bánh quy, bánh bích quy | bánh flan, caramen | chanh dây, chanh leo | phô mai, pho mát | bia, beer | sữa, milk | gạo, rice |
  bật lửa, hộp quẹt, quẹt, quẹt ga, quẹt gas, máy lửa, lighter | nến, đèn cầy | nhang, hương | chén, bát | ly, cốc | muỗng, thìa | dĩa, đĩa |
  xà bông, xà phòng, soap | bột giặt, xà bông bột, xà phòng bột, xà phòng giặt | nước xả, nước xả vải | dầu gội, dầu gội đầu |
  bàn chải, bàn chải đánh răng | tã, bỉm, tã giấy | giấy vệ sinh, giấy toilet | khăn giấy, giấy ăn | tăm bông, bông ngoáy tai, bông ráy tai |
  dù, ô | nón, mũ | vớ, tất | bao tay, găng tay | dây thun, dây chun | bao, túi, bịch | ni lông, nilon, nylon | ga, gas | tăm, tăm xỉa răng |
  bút, viết | tập, vở | gôm, tẩy, cục tẩy | băng keo, băng dính | chuốt, gọt | bấm kim, dập ghim | kim bấm, ghim bấm | hồ dán, keo dán giấy |
  bao thư, phong bì, bì thư | dạ quang, nhớ dòng | thước, thước kẻ | bút lông, bút dạ |
  tua vít, tuốc nơ vít, tô vít | kềm, kìm | ổ cắm, ổ điện | vít, ốc vít, đinh vít | cọ sơn, chổi sơn | giấy nhám, giấy ráp | co, cút |
  băng keo lụa, băng tan, cao su non | dây rút, dây thít, lạt nhựa | mỏ lết, mỏ lét | phi, ø, d | size, cỡ, sai | trong, in |
  băng cá nhân, băng keo cá nhân, băng gâu | nhiệt kế, cặp nhiệt độ | siro, si rô, xi rô | oxy, ô xi | bông gòn, bông y tế |
  coca, coca cola, coke | red bull, redbull, bò húc, bò cụng | heineken, ken`;

/** Each phrase maps to the word sequences of its group. */
export const synonyms = new Lexicon(
  SYNONYM_GROUPS.split('|').map(group => [
    group.split(',').map(phrase => tokenize(phrase).map(token => token.word)),
    group,
  ]),
);

/** Spoken before a brand even when the item's name is the brand alone: "bột giặt Omo". */
export const categoryWords = createWordList(`
  bia, nước, nước ngọt, nước suối, nước tăng lực, sữa, sữa chua, sữa chua uống, trà, trà xanh, cà phê, mì, mì tôm, bánh, kẹo, kem, snack,
  bột giặt, xà bông, xà phòng, thuốc, thuốc lá, thuốc đau đầu, thuốc ho, men, beer`);

/** Spoken before a complete name without changing it: "một ký trái bơ". */
export const classifierWords = createWordList('củ, quả, trái, cây, con, cái, the');

/** Instructions for a drink or dish that is made to order. */
export const servingNotes = createWordList(
  'ít đường, không đường, ít ngọt, ít sữa, nhiều sữa, ít đá, nhiều đá, không đá, không cay, không hành',
);

/** First words that say little without the second: "nước chanh" is not "Nước rửa chén hương chanh". */
export const genericHeads = createWordList('nước, bánh, dầu, bột, kem, giấy, băng, máy, cà, tương, dây, bóng');

/** Spoken inside a name without changing it. */
export const connectiveWords = createWordList(
  'loại, hiệu, của, vị, hương, mùi, màu, số, size, cỡ, phi, nhãn, hãng, bằng',
);

export const sizeAdjectives = new Lexicon<'largest' | 'smallest'>([
  ['largest', 'lớn, to, bự, đại, big, large'],
  ['smallest', 'nhỏ, bé, mini, small'],
]);

export const letterNames = new Lexicon(
  Object.entries({
    a: 'a, ây',
    b: 'bê, bi, bờ',
    c: 'xê, sê, xi, cờ',
    d: 'đê, dê, đi',
    e: 'e, ê',
    f: 'ép, ép phờ',
    g: 'gờ, giê, gi, rê',
    h: 'hát, hắt, hờ',
    i: 'i',
    k: 'ca, ka',
    l: 'lờ, e lờ, eo',
    m: 'mờ, em, em mờ',
    n: 'nờ, en, en nờ',
    o: 'o, ô',
    p: 'pê, pi, bê, pờ',
    q: 'quy',
    r: 'rờ, e rờ',
    s: 'ét, ết, ét sì, ét xì, sờ',
    t: 'tê, ti, tờ',
    u: 'u',
    v: 'vê, vi',
    x: 'ích, ít, ích xì',
    z: 'dét',
  }),
);

/** English numbers in brand names, as a Vietnamese recognizer writes them. */
export const englishNumberSounds = new Lexicon([
  [1, 'oăn, oan, goăn, quan, uăn'],
  [2, 'tu'],
  [3, 'tri, thờ ri'],
  [7, 'se vần, xe vờn, sê vần'],
]);
