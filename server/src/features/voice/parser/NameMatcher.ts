import type { Catalog, CatalogName } from './catalog';
import { appendToGroup } from './Lexicon';
import { getMatchStrength } from './matchStrength';
import { readContinuations, type Continuations, type Modifiers } from './readContinuations';
import { categoryWords, classifierWords } from './synonyms';
import type { Reading, Token } from './tokenize';

/** A catalog name that accounts for every token of a span. */
export interface NameMatch {
  name: CatalogName;
  /** The terms that were spoken, in spoken order. */
  termIndexes: number[];
  modifiers: Modifiers;
  end: number;
  cost: number;
}

const REORDERING_COST = 0.3;
const MODIFIER_COST = 0.25;

/** Returns undefined when the name has no unused term for one of the keys. */
function consumeKeys(match: NameMatch, { value: keys, end, cost }: Reading<string[]>): NameMatch | undefined {
  const { name, termIndexes, modifiers } = match;
  const firstIndex = name.terms.findIndex(
    (term, index) =>
      term.key === keys[0] &&
      keys.every((key, offset) => name.terms[index + offset]?.key === key && !termIndexes.includes(index + offset)),
  );
  if (firstIndex === -1) {
    return undefined;
  }
  const reorderingCost = firstIndex < (termIndexes.at(-1) ?? 0) ? REORDERING_COST : 0;
  const consumedIndexes = keys.map((_key, offset) => firstIndex + offset);
  return {
    name,
    termIndexes: termIndexes.concat(consumedIndexes),
    modifiers,
    end,
    cost: match.cost + cost + reorderingCost,
  };
}

function skipTokens(
  { name, termIndexes, modifiers, cost }: NameMatch,
  end: number,
  addedModifiers?: Modifiers,
): NameMatch {
  return { name, termIndexes, modifiers: { ...modifiers, ...addedModifiers }, end, cost: cost + MODIFIER_COST };
}

/** Different readings can consume the same terms. Following only the cheapest keeps the search polynomial. */
function makesRedundant(known: NameMatch, match: NameMatch): boolean {
  return (
    known.end === match.end &&
    known.cost <= match.cost &&
    known.termIndexes.length === match.termIndexes.length &&
    known.termIndexes.at(-1) === match.termIndexes.at(-1) &&
    known.modifiers.unit === match.modifiers.unit &&
    known.modifiers.sizeRank === match.modifiers.sizeRank
  );
}

function startsWithBrand({ terms: [first, second] }: CatalogName): boolean {
  return (
    first?.isBrand === true || first?.role === 'number' || second?.role === 'number' || second?.isProperNoun === true
  );
}

/** Finds the catalog names that the tokens of one transcript spell. */
export class NameMatcher {
  private readonly continuations: Continuations[] = [];

  /** `boundaries` holds the token indexes at which the transcript ends or something other than a name can begin. */
  constructor(
    private readonly tokens: Token[],
    private readonly catalog: Catalog,
    private readonly boundaries: ReadonlySet<number>,
  ) {}

  /**
   * Returns the matches that begin at `start` and can identify their product, grouped by their end index. A match ends
   * before a word that continues it only at a boundary: "mì" in "mì Hảo Hảo" is not also every other kind of noodles.
   */
  findMatches(start: number): Map<number, NameMatch[]> {
    const startAfterPrefix = (ends: number[], modifiers: Modifiers): NameMatch[] =>
      ends.flatMap(end => this.startMatches(end, MODIFIER_COST, modifiers)).filter(match => match.termIndexes[0] === 0);
    const matchesByEnd = new Map<number, NameMatch[]>();
    const matchesByName = new Map<CatalogName, NameMatch[]>();
    const queue = [
      ...this.startMatches(start, 0, {}),
      ...startAfterPrefix(classifierWords.findEnds(this.tokens, start), { hasClassifier: true }),
      ...startAfterPrefix(categoryWords.findEnds(this.tokens, start), {}).filter(match => startsWithBrand(match.name)),
    ];
    for (const match of queue) {
      if (matchesByName.get(match.name)?.some(known => makesRedundant(known, match))) {
        continue;
      }
      appendToGroup(matchesByName, match.name, match);
      const extensions = this.listExtensions(match);
      queue.push(...extensions);
      const canEnd = extensions.length === 0 || this.boundaries.has(match.end);
      if (canEnd && getMatchStrength(match) !== 'none') {
        appendToGroup(matchesByEnd, match.end, match);
      }
    }
    return matchesByEnd;
  }

  private getContinuations(index: number): Continuations {
    return (this.continuations[index] ??= readContinuations(this.tokens, index, this.catalog));
  }

  private startMatches(start: number, cost: number, modifiers: Modifiers): NameMatch[] {
    const matches: NameMatch[] = [];
    for (const reading of this.getContinuations(start).keys) {
      for (const name of this.listStartNames(reading)) {
        const match = consumeKeys({ name, termIndexes: [], modifiers, end: start, cost }, reading);
        if (match) {
          matches.push(match);
        }
      }
    }
    return matches;
  }

  /** A common word is in hundreds of names, so the words after it select the ones to follow. */
  private listStartNames({ value: [key = '', secondKey], end }: Reading<string[]>): CatalogName[] {
    const { names } = this.catalog;
    if (secondKey !== undefined) {
      return names.listNames(key, [names.getPostings(secondKey)]);
    }
    const nextIndexes = this.listIndexesAfterSkips(end);
    const nextKeys = nextIndexes.flatMap(index =>
      this.getContinuations(index).keys.flatMap(({ value }) => value[0] ?? []),
    );
    const nextPostings = [...new Set(nextKeys)].map(nextKey => names.getPostings(nextKey));
    const reachesBoundary = nextIndexes.some(index => this.boundaries.has(index));
    const longerNames = reachesBoundary ? [] : names.listNames(key, nextPostings);
    return longerNames.length > 0
      ? longerNames
      : names.listNames(key, [names.getStandalonePostings(key), ...nextPostings]);
  }

  /** Returns `start` and every index that a match can reach from it without consuming a term. */
  private listIndexesAfterSkips(start: number): number[] {
    const indexes = new Set([start]);
    for (const index of indexes) {
      const { modifiers, connectiveEnds, servingNoteEnds } = this.getContinuations(index);
      [...modifiers.map(({ end }) => end), ...connectiveEnds, ...servingNoteEnds].forEach(end => indexes.add(end));
    }
    return [...indexes];
  }

  private listExtensions(match: NameMatch): NameMatch[] {
    const extensions: NameMatch[] = [];
    this.enqueueExtensions(match, extensions);
    for (const end of this.getContinuations(match.end).connectiveEnds) {
      this.enqueueExtensions(skipTokens(match, end), extensions);
    }
    return extensions;
  }

  private enqueueExtensions(match: NameMatch, queue: NameMatch[]): void {
    const continuations = this.getContinuations(match.end);
    for (const reading of continuations.keys) {
      const extension = consumeKeys(match, reading);
      if (extension) {
        queue.push(extension);
      }
    }
    for (const { value, end } of continuations.modifiers) {
      const isRepeated = value.unit ? match.modifiers.unit : match.modifiers.sizeRank;
      if (!isRepeated) {
        queue.push(skipTokens(match, end, value));
      }
    }
    if (match.name.isMadeToOrder) {
      queue.push(...continuations.servingNoteEnds.map(end => skipTokens(match, end)));
    }
  }
}
