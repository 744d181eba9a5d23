import { createWordList, Lexicon } from './Lexicon';
import type { Reading, Token } from './tokenize';

type NumberReading = Reading<number>;

function createNumberLexicon(firstValue: number, step: number, phrases: string): Lexicon<number> {
  return new Lexicon(phrases.split('|').map((words, index) => [firstValue + index * step, words]));
}

const digits = createNumberLexicon(
  1,
  1,
  'một,one|hai,two|ba,three|bốn,four|năm,five|sáu,six|bảy,bẩy,seven|tám,eight|chín,nine',
);
/** Forms that occur only after tens. */
const finalDigits = new Lexicon([
  [1, 'mốt'],
  [4, 'tư'],
  [5, 'lăm, nhăm'],
]);
const teens = createNumberLexicon(
  10,
  1,
  'ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen',
);
const tens = createNumberLexicon(10, 10, 'mười|hăm,twenty|băm,thirty|forty|fifty|sixty|seventy|eighty|ninety');
const tensWords = createWordList('mươi, chục');
const hundredWords = createWordList('trăm, hundred');
const zeroTensWords = createWordList('linh, lẻ, and');
const decimalPoints = createWordList('phẩy, phảy, chấm, point');
const digitWords = createWordList('số');
const zeroWords = createWordList('không, zero');
const fractions = new Lexicon([
  [0.5, 'nửa, một nửa, half, half a, a half'],
  [0.25, 'một phần tư, phần tư, a quarter'],
  [0.75, 'ba phần tư'],
]);
/** Nouns that begin with a number word. */
const numberIdioms = createWordList('ba chỉ, ba rọi, ba khía, ba lô, năm roi');

export const halfSuffixes = createWordList('rưỡi, rưởi, and a half');

/** "hai ba" can mean 23, but more often the two digits belong to different phrases. */
const CONTRACTION_COST = 0.6;

function addReadings(base: NumberReading, suffixes: NumberReading[], scale = 1): NumberReading[] {
  return suffixes.map(({ value, end, cost }) => ({ value: base.value + value * scale, end, cost: base.cost + cost }));
}

/** Reads 1 to 9 in any form, in words or as one digit. */
export function readFinalDigits(tokens: Token[], start: number): NumberReading[] {
  const written = /^[1-9]$/.test(tokens[start]?.text ?? '') ? readWrittenNumber(tokens, start) : [];
  return [...digits.read(tokens, start), ...finalDigits.read(tokens, start), ...written];
}

function readWrittenNumber(tokens: Token[], start: number): NumberReading[] {
  const value = tokens[start]?.value;
  return value === undefined ? [] : [{ value, end: start + 1, cost: 0 }];
}

function readBelowHundred(tokens: Token[], start: number): NumberReading[] {
  const firstDigits = digits.read(tokens, start);
  const wholeTens = [
    ...tens.read(tokens, start),
    ...firstDigits.flatMap(digit =>
      tensWords.findEnds(tokens, digit.end).map(end => ({ value: digit.value * 10, end, cost: 0 })),
    ),
  ];
  const contractedTens = firstDigits
    .filter(digit => digit.value > 1)
    .flatMap(digit => [
      ...addReadings({ ...digit, value: digit.value * 10 }, finalDigits.read(tokens, digit.end)),
      ...addReadings({ ...digit, value: digit.value * 10, cost: CONTRACTION_COST }, digits.read(tokens, digit.end)),
    ]);
  const compounds = wholeTens.flatMap(ten =>
    addReadings(ten, [...digits.read(tokens, ten.end), ...finalDigits.read(tokens, ten.end)]),
  );
  return [...firstDigits, ...teens.read(tokens, start), ...wholeTens, ...compounds, ...contractedTens];
}

/** "hai trăm tư" is 240, "trăm rưỡi" 150, and "một trăm linh năm" 105. */
function readHundreds(tokens: Token[], start: number): NumberReading[] {
  return [{ value: 1, end: start, cost: 0 }, ...readFinalDigits(tokens, start)]
    .flatMap(count => hundredWords.findEnds(tokens, count.end).map(end => ({ value: count.value * 100, end, cost: 0 })))
    .flatMap(hundred => {
      const digitScale = tokens[hundred.end - 1]?.plain === 'hundred' ? 1 : 10;
      const remainders = readBelowHundred(tokens, hundred.end).filter(remainder => remainder.value >= 10);
      return [
        hundred,
        ...halfSuffixes.findEnds(tokens, hundred.end).map(end => ({ value: hundred.value + 50, end, cost: 0 })),
        ...addReadings(hundred, remainders),
        ...addReadings(hundred, readFinalDigits(tokens, hundred.end), digitScale),
        ...zeroTensWords
          .findEnds(tokens, hundred.end)
          .flatMap(end => addReadings(hundred, [...readBelowHundred(tokens, end), ...finalDigits.read(tokens, end)])),
      ];
    });
}

function readDecimals(tokens: Token[], integer: NumberReading): NumberReading[] {
  return decimalPoints
    .findEnds(tokens, integer.end)
    .flatMap(end => [...readBelowHundred(tokens, end), ...readWrittenNumber(tokens, end)])
    .flatMap(decimals => addReadings(integer, [decimals], 0.1 ** String(decimals.value).length));
}

/** Returns every number that begins at `start`: "hai mươi mốt" yields 2, 20 and 21. */
export function readNumbers(tokens: Token[], start: number): NumberReading[] {
  if (numberIdioms.hasPhraseAt(tokens, start)) {
    return [];
  }
  const integers = [
    ...readWrittenNumber(tokens, start),
    ...readBelowHundred(tokens, start),
    ...readHundreds(tokens, start),
  ];
  const zeros = zeroWords.findEnds(tokens, start).map(end => ({ value: 0, end, cost: 0 }));
  const decimals = [...integers, ...zeros].flatMap(integer => readDecimals(tokens, integer));
  return [...integers, ...decimals, ...fractions.read(tokens, start)];
}

const MAX_CODE_LENGTH = 4;

/** Reads a number that is spoken digit by digit, as model numbers are: "năm không hai" is 502. */
export function readDigitSequences(tokens: Token[], start: number): NumberReading[] {
  const readings: NumberReading[] = [];
  let value = 0;
  for (let index = start; index < start + MAX_CODE_LENGTH; index++) {
    const isZero = zeroWords.hasPhraseAt(tokens, index) || (index > start && zeroTensWords.hasPhraseAt(tokens, index));
    const digit = isZero ? 0 : readFinalDigits(tokens, index)[0]?.value;
    if (digit === undefined) {
      break;
    }
    value = value * 10 + digit;
    readings.push({ value, end: index + 1, cost: 0 });
  }
  return readings.slice(1);
}

/** "ba số năm" is 555. */
export function readRepeatedDigits(tokens: Token[], start: number): NumberReading[] {
  return readFinalDigits(tokens, start).flatMap(count =>
    digitWords
      .findEnds(tokens, count.end)
      .flatMap(end => readFinalDigits(tokens, end))
      .map(digit => ({ ...digit, value: Number(String(digit.value).repeat(count.value)) })),
  );
}
