import { createSearchKey } from '@tiemloc/domain';
import type { Catalog } from './catalog';
import { createNumberKey, createSizeKey } from './nameTerms';
import { readDigitSequences, readNumbers, readRepeatedDigits } from './numbers';
import { isSize, readQuantities } from './quantities';
import { readSounds } from './readSounds';
import { englishNumberSounds, letterNames, synonyms } from './synonyms';
import type { Reading, Token } from './tokenize';

type KeyReading = Reading<string[]>;

const SYNONYM_COST = 0.2;
const RESPELLING_COST = 0.1;
const MAX_JOINED_WORD_COUNT = 4;

function readSpelling(catalog: Catalog, spelling: string, end: number, cost: number): KeyReading[] {
  return (catalog.keysBySpelling.get(spelling) ?? []).map(keys => ({ value: keys, end, cost }));
}

/** A word in another tone is another word, unless the transcript or the catalog is toneless. */
function readWord(token: Token, end: number, catalog: Catalog): KeyReading[] {
  const ignoresTones = token.isToneless || catalog.isToneless;
  const singulars = token.isForeign
    ? [token.plain.replace(/s$/, ''), token.plain.replace(/es$/, ''), `${token.plain}s`]
    : [];
  return [
    ...readSpelling(catalog, token.plain, end, 0).filter(
      ({ value }) => ignoresTones || value.length > 1 || value[0] === token.word,
    ),
    ...singulars
      .filter(spelling => spelling !== token.plain)
      .flatMap(spelling => readSpelling(catalog, spelling, end, RESPELLING_COST)),
  ];
}

function isForeignKey(key: string, { names }: Catalog): boolean {
  const [posting] = names.getPostings(key);
  return posting !== undefined && names.getName(posting).terms.some(term => term.key === key && term.isForeign);
}

/** "Sài Gòn" for Saigon. The result must be a foreign word, because two syllables can also spell a third. */
function readJoinedWords(tokens: Token[], start: number, catalog: Catalog): KeyReading[] {
  const words = tokens.slice(start, start + MAX_JOINED_WORD_COUNT).map(token => token.plain);
  return words
    .slice(1)
    .flatMap((_word, index) =>
      readSpelling(catalog, words.slice(0, index + 2).join(''), start + index + 2, RESPELLING_COST),
    )
    .filter(({ value: [key = '', ...otherKeys] }) => otherKeys.length === 0 && isForeignKey(key, catalog));
}

/** "ét tê" for ST. */
function readLetters(tokens: Token[], start: number, catalog: Catalog, previousLetters = ''): KeyReading[] {
  if (previousLetters.length >= MAX_JOINED_WORD_COUNT) {
    return [];
  }
  return letterNames
    .read(tokens, start)
    .flatMap(({ value, end }) => [
      ...readSpelling(catalog, previousLetters + value, end, SYNONYM_COST).filter(
        reading => reading.value.join('') === previousLetters + value,
      ),
      ...readLetters(tokens, end, catalog, previousLetters + value),
    ]);
}

function readNumberKeys(tokens: Token[], start: number, catalog: Catalog): KeyReading[] {
  const numbers = [
    ...readNumbers(tokens, start),
    ...readDigitSequences(tokens, start),
    ...readRepeatedDigits(tokens, start),
    ...englishNumberSounds.read(tokens, start),
  ];
  const sizes = readQuantities(tokens, start, catalog.units).filter(
    ({ value }) => isSize(value) || value.unit?.kind === 'measure',
  );
  return [
    ...numbers.flatMap(({ value, end }) => [
      { value: [createNumberKey(value)], end, cost: 0 },
      ...readSpelling(catalog, createNumberKey(value), end, RESPELLING_COST),
    ]),
    ...sizes.map(({ value, end }) => ({ value: [createSizeKey(value)], end, cost: 0 })),
    // The name may omit the unit that the speaker adds: "Đinh 5" and "đinh năm phân".
    ...sizes.map(({ value, end }) => ({
      value: [createNumberKey((value.amount ?? 1) / (value.unit?.scale ?? 1))],
      end,
      cost: 1,
    })),
  ];
}

function readSynonyms(tokens: Token[], start: number, catalog: Catalog): KeyReading[] {
  const convertToKey = (word: string): string => (catalog.isToneless ? createSearchKey(word) : word);
  return synonyms
    .read(tokens, start)
    .flatMap(({ value: phrases, end }) =>
      phrases.map(words => ({ value: words.map(convertToKey), end, cost: SYNONYM_COST })),
    );
}

/** Each reading is tried on every name with its keys, so one that repeats a cheaper reading is omitted. */
function omitRepeatedReadings(readings: KeyReading[]): KeyReading[] {
  const lowestCosts = new Map<string, number>();
  return readings.filter(({ value: keys, end, cost }) => {
    const identity = `${end} ${keys.join(' ')}`;
    const lowestCost = lowestCosts.get(identity) ?? Infinity;
    lowestCosts.set(identity, Math.min(cost, lowestCost));
    return cost < lowestCost;
  });
}

/** Returns every sequence of catalog term keys that the tokens at `start` can stand for. */
export function readTermKeys(tokens: Token[], start: number, catalog: Catalog): KeyReading[] {
  const token = tokens[start];
  if (!token) {
    return [];
  }
  const readings = [
    ...readWord(token, start + 1, catalog),
    ...readJoinedWords(tokens, start, catalog),
    ...readLetters(tokens, start, catalog),
    ...readNumberKeys(tokens, start, catalog),
    ...readSynonyms(tokens, start, catalog),
    ...readSounds(tokens, start, catalog),
  ];
  return omitRepeatedReadings(readings.filter(reading => reading.value.every(key => catalog.names.hasKey(key))));
}
