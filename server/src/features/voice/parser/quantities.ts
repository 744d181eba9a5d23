import { createWordList, Lexicon } from './Lexicon';
import { halfSuffixes, readFinalDigits, readNumbers } from './numbers';
import type { Reading, Token } from './tokenize';
import type { Unit } from './units';

export interface Quantity {
  /** For a measure, in its base unit: "ba lạng" is 0.3. Undefined when only a unit was spoken. */
  amount: number | undefined;
  unit: Unit | undefined;
}

const groupSizes = new Lexicon([
  [10, 'chục'],
  [20, 'đôi chục'],
  [12, 'tá, dozen'],
]);
const articles = new Lexicon([
  [1, 'a, an, another'],
  [2, 'a couple'],
]);
const partitiveWords = createWordList('of');
const thousandWords = createWordList('nghìn, ngàn');

const IMPLIED_AMOUNT_COST = 0.3;
const IMPLIED_TENTHS_COST = 0.1;

function addOptionalHalf(tokens: Token[], count: Reading<number>, wholeValue: number): Reading<number>[] {
  const halves = halfSuffixes.findEnds(tokens, count.end);
  return [count, ...halves.map(end => ({ ...count, value: count.value + wholeValue / 2, end }))];
}

function readCounts(tokens: Token[], start: number): Reading<number>[] {
  const numbers = [
    ...readNumbers(tokens, start),
    ...articles.read(tokens, start).map(article => ({ ...article, cost: IMPLIED_AMOUNT_COST })),
  ];
  const groups = [{ value: 1, end: start, cost: 0 }, ...numbers].flatMap(count =>
    groupSizes
      .read(tokens, count.end)
      .flatMap(({ value, end }) =>
        addOptionalHalf(tokens, { value: count.value * value, end, cost: count.cost }, value),
      ),
  );
  return [
    ...numbers.flatMap(count => (count.value < 100 ? addOptionalHalf(tokens, count, 1) : [count])),
    ...groups,
  ].filter(count => count.value > 0);
}

/** Reads what can follow a unit: "ký rưỡi", "một ký hai", "một ký hai lạng". Values are in the base unit. */
function readRemainders(tokens: Token[], start: number, unit: Unit, units: Lexicon<Unit>): Reading<number>[] {
  const halves = halfSuffixes.findEnds(tokens, start).map(end => ({ value: unit.scale / 2, end, cost: 0 }));
  if (unit.kind !== 'measure' || unit.scale !== 1) {
    return halves;
  }
  const tenths = readFinalDigits(tokens, start).map(({ value, end }) => ({
    value: value / 10,
    end,
    cost: IMPLIED_TENTHS_COST,
  }));
  const smallerMeasures = readNumbers(tokens, start).flatMap(count =>
    units
      .read(tokens, count.end)
      .filter(({ value }) => value.id === unit.id && value.scale < 1)
      .map(({ value, end }) => ({ value: count.value * value.scale, end, cost: count.cost })),
  );
  return [...halves, ...tenths, ...smallerMeasures];
}

function readWithUnit(tokens: Token[], count: Reading<number | undefined>, units: Lexicon<Unit>): Reading<Quantity>[] {
  // Grams and milliliters are never spoken without their number.
  const spokenUnits = units
    .read(tokens, count.end)
    .filter(({ value }) => count.value !== undefined || value.scale >= 0.1);
  return spokenUnits.flatMap(({ value: unit, end }) => {
    const wholeAmount = (count.value ?? 1) * unit.scale;
    const isAmountSpoken = count.value !== undefined || unit.scale !== 1;
    return [
      ...[end, ...partitiveWords.findEnds(tokens, end)].map(unitEnd => ({
        value: { amount: isAmountSpoken ? wholeAmount : undefined, unit },
        end: unitEnd,
        cost: count.cost,
      })),
      ...readRemainders(tokens, end, unit, units).map(remainder => ({
        value: { amount: wholeAmount + remainder.value, unit },
        end: remainder.end,
        cost: count.cost + remainder.cost,
      })),
    ];
  });
}

/** Returns every quantity that begins at `start`: a count, a unit, or both. */
export function readQuantities(tokens: Token[], start: number, units: Lexicon<Unit>): Reading<Quantity>[] {
  const counts = readCounts(tokens, start);
  // Thousands without a unit are a price.
  const thousands = counts.flatMap(count =>
    thousandWords.findEnds(tokens, count.end).map(end => ({ ...count, value: count.value * 1000, end })),
  );
  const impliedCount = { value: undefined, end: start, cost: IMPLIED_AMOUNT_COST };
  return [
    ...counts.map(count => ({ ...count, value: { amount: count.value, unit: undefined } })),
    ...[...counts, ...thousands, impliedCount].flatMap(count => readWithUnit(tokens, count, units)),
  ];
}

/** True for a quantity that can describe a product, such as 800g or 96 trang. */
export function isSize({ amount, unit }: Quantity): boolean {
  return amount !== undefined && (unit?.kind === 'measure' || unit?.kind === 'rating');
}
