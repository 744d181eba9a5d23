import type { Catalog, CatalogName } from './catalog';
import { appendToGroup } from './Lexicon';
import { readTermKeys } from './readTermKeys';
import { categoryWords, classifierWords, connectiveWords, servingNotes, sizeAdjectives } from './synonyms';
import type { Reading, Token } from './tokenize';
import type { Unit } from './units';

/** A catalog name that accounts for every token of a span. */
export interface NameMatch {
  name: CatalogName;
  /** The terms that were spoken, in spoken order. */
  termIndexes: number[];
  end: number;
  cost: number;
  /** Spoken inside the name: "Pepsi chai lớn". */
  unit?: Unit;
  sizeRank?: 'largest' | 'smallest';
  hasClassifier?: boolean;
}

const REORDERING_COST = 0.3;
const MODIFIER_COST = 0.25;

/** Returns undefined when the name has no unused term for one of the keys. */
function consumeKeys(match: NameMatch, { value: keys, end, cost }: Reading<string[]>): NameMatch | undefined {
  const termIndexes = [...match.termIndexes];
  let reorderingCost = 0;
  for (const [offset, key] of keys.entries()) {
    const previousIndex = termIndexes.at(-1) ?? -1;
    const termIndex = match.name.terms.findIndex((term, index) => term.key === key && !termIndexes.includes(index));
    if (termIndex === -1 || (offset > 0 && termIndex !== previousIndex + 1)) {
      return undefined;
    }
    reorderingCost += termIndex < previousIndex ? REORDERING_COST : 0;
    termIndexes.push(termIndex);
  }
  return { ...match, termIndexes, end, cost: match.cost + cost + reorderingCost };
}

function startsWithBrand({ terms: [first, second] }: CatalogName): boolean {
  return (
    first?.isBrand === true || first?.role === 'number' || second?.role === 'number' || second?.isProperNoun === true
  );
}

/** Finds the catalog names that the tokens of one transcript spell. */
export class NameMatcher {
  private readonly keyReadings: Reading<string[]>[][];

  constructor(
    private readonly tokens: Token[],
    private readonly catalog: Catalog,
  ) {
    this.keyReadings = tokens.map((_token, index) => readTermKeys(tokens, index, catalog));
  }

  /** Returns the matches that begin at `start`, grouped by their end index. */
  findMatches(start: number): Map<number, NameMatch[]> {
    const readAfter = (ends: number[]): NameMatch[] =>
      ends.flatMap(end => this.startMatches(end, MODIFIER_COST)).filter(match => match.termIndexes[0] === 0);
    const matchesByEnd = new Map<number, NameMatch[]>();
    const visitedMatches = new Map<CatalogName, Map<string, number>>();
    const pendingMatches = [
      ...this.startMatches(start, 0),
      ...readAfter(classifierWords.findEnds(this.tokens, start)).map(match => ({ ...match, hasClassifier: true })),
      ...readAfter(categoryWords.findEnds(this.tokens, start)).filter(match => startsWithBrand(match.name)),
    ];
    for (const match of pendingMatches) {
      // Different readings can consume the same terms. Following only the cheapest keeps the search polynomial.
      const costs = visitedMatches.get(match.name) ?? new Map<string, number>();
      const state = [
        match.end,
        match.termIndexes.length,
        match.termIndexes.at(-1),
        match.unit?.id,
        match.sizeRank,
      ].join();
      if (match.cost < (costs.get(state) ?? Infinity)) {
        visitedMatches.set(match.name, costs.set(state, match.cost));
        appendToGroup(matchesByEnd, match.end, match);
        pendingMatches.push(...this.extendMatch(match));
      }
    }
    return matchesByEnd;
  }

  private startMatches(start: number, cost: number): NameMatch[] {
    return (this.keyReadings[start] ?? []).flatMap(reading =>
      (this.catalog.namesByKey.get(reading.value[0] ?? '') ?? []).flatMap(
        name => consumeKeys({ name, termIndexes: [], end: start, cost }, reading) ?? [],
      ),
    );
  }

  private extendMatch(match: NameMatch): NameMatch[] {
    const { tokens, catalog } = this;
    const cost = match.cost + MODIFIER_COST;
    const origins = [match, ...connectiveWords.findEnds(tokens, match.end).map(end => ({ ...match, end, cost }))];
    return origins.flatMap(origin => [
      ...(this.keyReadings[origin.end] ?? []).flatMap(reading => consumeKeys(origin, reading) ?? []),
      ...(origin.name.isMadeToOrder ? servingNotes.findEnds(tokens, origin.end) : []).map(end => ({
        ...origin,
        end,
        cost,
      })),
      ...(origin.unit ? [] : catalog.units.read(tokens, origin.end)).map(({ value, end }) => ({
        ...origin,
        unit: value,
        end,
        cost,
      })),
      ...(origin.sizeRank ? [] : sizeAdjectives.read(tokens, origin.end)).map(({ value, end }) => ({
        ...origin,
        sizeRank: value,
        end,
        cost,
      })),
    ]);
  }
}
