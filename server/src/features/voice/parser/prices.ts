import { limits } from '@tiemloc/domain';
import { createWordList, Lexicon } from './Lexicon';
import { halfSuffixes, readFinalDigits, readNumbers } from './numbers';
import type { Reading, Token } from './tokenize';
import type { Unit } from './units';

const multipliers = new Lexicon([
  [1000, 'nghìn, ngàn, ngìn, k, thousand'],
  [1_000_000, 'triệu, tr, million'],
]);
const currencyWords = createWordList('đồng, đ, vnd, vnđ, dong');
const priceWords = createWordList('giá, giá là, với giá, tính, bán, hết, for, at');
const perWords = createWordList('mỗi, một, 1, per, a');
const bareTens = new Lexicon([[10, 'chục']]);
const eachWords = createWordList('each');

/** Market speech omits "nghìn": "trăm rưỡi" is 150.000. Bare digits are more often a model number. */
const IMPLIED_THOUSAND_COSTS = { words: 1.2, digits: 2.4 };
const ELLIPSIS_COST = 0.8;
const MIN_IMPLIED_THOUSANDS = 10;

/** "hai nghìn rưỡi", "một triệu hai" and "một triệu hai trăm nghìn". */
function readScaledAmounts(tokens: Token[], count: Reading<number>): Reading<number>[] {
  return multipliers.read(tokens, count.end).flatMap(({ value: scale, end }) => {
    const remainders = [
      { value: 0, end, cost: 0 },
      ...halfSuffixes.findEnds(tokens, end).map(halfEnd => ({ value: scale / 2, end: halfEnd, cost: 0 })),
      ...readFinalDigits(tokens, end).map(digit => ({
        ...digit,
        value: (digit.value * scale) / 10,
        cost: ELLIPSIS_COST / 2,
      })),
      ...readNumbers(tokens, end)
        .filter(remainder => remainder.value >= 10 && remainder.value < 1000)
        .flatMap(remainder =>
          [remainder.end, ...multipliers.findEnds(tokens, remainder.end)].map(remainderEnd => ({
            value: (remainder.value * scale) / 1000,
            end: remainderEnd,
            cost: ELLIPSIS_COST / 2,
          })),
        ),
    ];
    return remainders.map(remainder => ({
      value: count.value * scale + remainder.value,
      end: remainder.end,
      cost: count.cost + remainder.cost,
    }));
  });
}

function readAmounts(tokens: Token[], start: number): Reading<number>[] {
  const counts = [
    ...readNumbers(tokens, start),
    ...bareTens.read(tokens, start).map(ten => ({ ...ten, cost: ELLIPSIS_COST })),
  ];
  const impliedThousandCost =
    tokens[start]?.value === undefined ? IMPLIED_THOUSAND_COSTS.words : IMPLIED_THOUSAND_COSTS.digits;
  const unscaledAmounts = counts
    .filter(count => count.value >= MIN_IMPLIED_THOUSANDS)
    .map(count =>
      count.value >= 1000 || currencyWords.hasPhraseAt(tokens, count.end)
        ? count
        : { ...count, value: count.value * 1000, cost: count.cost + impliedThousandCost },
    );
  const impliedOne = { value: 1, end: start, cost: ELLIPSIS_COST };
  return [...unscaledAmounts, ...[...counts, impliedOne].flatMap(count => readScaledAmounts(tokens, count))]
    .flatMap(amount => [amount, ...currencyWords.findEnds(tokens, amount.end).map(end => ({ ...amount, end }))])
    .map(amount => ({ ...amount, value: Math.round(amount.value) }))
    .filter(amount => amount.value <= limits.priceVnd);
}

/** Reads "mỗi miếng", "một ký" or "/kg". */
function findPerUnitEnds(tokens: Token[], start: number, units: Lexicon<Unit>): number[] {
  const unitStarts = tokens[start]?.prefix.includes('/') ? [start] : perWords.findEnds(tokens, start);
  return [...unitStarts.flatMap(index => units.findEnds(tokens, index)), ...eachWords.findEnds(tokens, start)];
}

/** Returns every unit price in VND that begins at `start`, with the words that introduce and follow it. */
export function readPrices(tokens: Token[], start: number, units: Lexicon<Unit>): Reading<number>[] {
  return [start, ...findPerUnitEnds(tokens, start, units)]
    .flatMap(index => [index, ...priceWords.findEnds(tokens, index)])
    .flatMap(index => readAmounts(tokens, index))
    .flatMap(price => [price, ...findPerUnitEnds(tokens, price.end, units).map(end => ({ ...price, end }))]);
}
