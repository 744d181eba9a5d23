import type { Catalog, CatalogName, Variant } from './catalog';
import type { Phrase } from './PhraseReader';
import { readTermKeys } from './readTermKeys';

const MAX_SUGGESTION_COUNT = 4;
/** The share of the spoken words that a suggested name must contain. */
const MIN_WORD_SHARE = 1 / 3;

/** Ranks names by the spoken words that they contain, in any tone. A rare word counts for more. */
function findSimilarNames({ nameTokens }: Phrase, catalog: Catalog): CatalogName[] {
  const tokens = nameTokens.map(token => ({ ...token, isToneless: true }));
  const scores = new Map<CatalogName, { wordCount: number; weight: number }>();
  for (const [index, token] of nameTokens.entries()) {
    const readings = readTermKeys(nameTokens.length === 1 ? tokens : nameTokens, index, catalog);
    const names = new Set<CatalogName>();
    for (const key of new Set(readings.map(({ value: [firstKey = ''] }) => firstKey))) {
      catalog.namesByKey.get(key)?.forEach(name => names.add(name));
    }
    for (const name of names) {
      const { wordCount, weight } = scores.get(name) ?? { wordCount: 0, weight: 0 };
      const headBonus = index === 0 && name.terms[0]?.token.plain === token.plain ? 1 : 0;
      scores.set(name, { wordCount: wordCount + 1, weight: weight + 1 + headBonus + 1 / names.size });
    }
  }
  return [...scores]
    .filter(([name, { wordCount }]) => !name.isAlias && wordCount >= nameTokens.length * MIN_WORD_SHARE)
    .sort(([, first], [, second]) => second.weight - first.weight)
    .map(([name]) => name);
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
