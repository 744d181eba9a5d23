import type { Catalog, CatalogName, Variant } from './catalog';
import type { Phrase } from './PhraseReader';
import { readTermKeys } from './readTermKeys';

const MAX_SUGGESTION_COUNT = 4;
/** The share of the spoken words that a suggested name must contain. */
const MIN_WORD_SHARE = 1 / 3;

interface Score {
  name: CatalogName;
  wordCount: number;
  weight: number;
}

/** Ranks names by the spoken words that they contain, in any tone. A rare word counts for more. */
function findSimilarNames({ nameTokens }: Phrase, catalog: Catalog): CatalogName[] {
  const tokens = nameTokens.map(token => ({ ...token, isToneless: true }));
  const scoresByPosting = new Map<number, Score>();
  for (const [index, token] of nameTokens.entries()) {
    const readings = readTermKeys(nameTokens.length === 1 ? tokens : nameTokens, index, catalog);
    const postings = new Set<number>();
    for (const key of new Set(readings.map(({ value: [firstKey = ''] }) => firstKey))) {
      catalog.names.getPostings(key).forEach(posting => postings.add(posting));
    }
    for (const posting of postings) {
      const score = scoresByPosting.get(posting) ?? { name: catalog.names.getName(posting), wordCount: 0, weight: 0 };
      const headBonus = index === 0 && score.name.terms[0]?.token.plain === token.plain ? 1 : 0;
      score.wordCount++;
      score.weight = score.weight + 1 + headBonus + 1 / postings.size;
      scoresByPosting.set(posting, score);
    }
  }
  return [...scoresByPosting.values()]
    .filter(({ name, wordCount }) => !name.isAlias && wordCount >= nameTokens.length * MIN_WORD_SHARE)
    .sort((first, second) => second.weight - first.weight)
    .map(({ name }) => name);
}

/** Returns the variants that fit an ambiguous phrase, or those that resemble an unknown one. */
export function suggestVariants(phrase: Phrase, catalog: Catalog): Variant[] {
  if (phrase.candidates.length > 0) {
    return phrase.candidates.slice(0, MAX_SUGGESTION_COUNT).map(({ variant }) => variant);
  }
  return findSimilarNames(phrase, catalog)
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap(
      ({ variants }) => variants.find(({ unit }) => unit.id === phrase.quantity?.unit?.id) ?? variants.slice(0, 1),
    );
}
