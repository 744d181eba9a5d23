import { forEachBetweenTicks } from '../../../forEachBetweenTicks';
import { appendToGroup, Lexicon } from './Lexicon';
import { NameIndex } from './NameIndex';
import { createNumberKey, extractTerms, type Term } from './nameTerms';
import { collectWrittenOnsets, getSoundClass, type PhonemeSet } from './soundDistance';
import { transcribeForeignWord } from './sounds';
import { TermPool } from './TermPool';
import { tokenize, type Spelling } from './tokenize';
import { parseItemUnit, standardUnitRows, standardUnits, type Unit } from './units';

export interface CatalogItem {
  id: string;
  name: string;
  unit: string;
  sellPriceVnd: number;
  sellingUnits: { unit: string; sellPriceVnd: number }[];
}

export interface Alias {
  phrase: string;
  itemId: string;
}

/** An item in one of the units in which it is sold. */
export interface Variant {
  item: CatalogItem;
  unitName: string;
  unit: Unit;
  priceVnd: number;
}

/** An item's own name, or an alias of it. */
export interface CatalogName {
  terms: Term[];
  /** The base unit comes first. */
  variants: Variant[];
  isAlias: boolean;
  /** Sold by the glass, bowl or portion. */
  isMadeToOrder: boolean;
}

export interface Catalog {
  names: NameIndex;
  /** Term keys by their letters without diacritics or spaces, and size keys by their bare number. */
  keysBySpelling: Map<string, string[][]>;
  soundsByClass: Map<string, { sound: string; onsets: PhonemeSet; keys: string[] }[]>;
  units: Lexicon<Unit>;
  /** True when the owner types names without diacritics. */
  isToneless: boolean;
}

const SERVING_UNIT_IDS = ['ly', 'tô', 'phần'];
const TONELESS_NAME_SHARE = 0.9;
/** A smaller bare number after a name is a quantity, not a size. */
const MIN_BARE_SIZE = 20;

function indexSpelling(catalog: Catalog, terms: Term[]): void {
  const keys = terms.map(term => term.key);
  appendToGroup(catalog.keysBySpelling, terms.map(term => term.token.plain).join(''), keys);
  if (terms.every(term => term.isForeign || (term.isBrand && term.token.word === term.token.plain))) {
    const [firstSounds = [], secondSounds = ['']] = terms.map(term => transcribeForeignWord(term.token.plain));
    for (const firstSound of firstSounds) {
      for (const secondSound of secondSounds) {
        const sound = firstSound + secondSound;
        appendToGroup(catalog.soundsByClass, getSoundClass(sound), {
          sound,
          onsets: collectWrittenOnsets(sound),
          keys,
        });
      }
    }
  }
}

/** Recognizers join and split brand names freely: Chin-su and Chinsu, Sài Gòn and Saigon. */
function canJoin(first: Term, second: Term): boolean {
  // A capital on the first word of a name does not make it part of the brand.
  const isHeadBeforeBrand = first.token.prefix === '' && !first.isForeign && second.isForeign;
  const areBothNames =
    !isHeadBeforeBrand &&
    (first.isForeign || first.token.isCapitalized) &&
    (second.isForeign || second.token.isCapitalized);
  return first.role === 'word' && second.role === 'word' && (areBothNames || second.token.prefix === '-');
}

function indexNewKey(catalog: Catalog, term: Term): void {
  const { value } = term.token;
  if (value === undefined) {
    indexSpelling(catalog, [term]);
  } else if (term.size && (value >= MIN_BARE_SIZE || !Number.isInteger(value))) {
    appendToGroup(catalog.keysBySpelling, createNumberKey(value), [term.key]);
  }
}

function indexName(catalog: Catalog, name: CatalogName, indexedPairs: Set<string>): void {
  catalog.names.addName(name).forEach(term => indexNewKey(catalog, term));
  name.terms.forEach((term, index) => {
    const nextTerm = name.terms[index + 1];
    const pair = nextTerm && canJoin(term, nextTerm) && `${term.key} ${nextTerm.key}`;
    if (pair && !indexedPairs.has(pair)) {
      indexedPairs.add(pair);
      indexSpelling(catalog, [term, nextTerm]);
    }
  });
}

/** Indexes a shop's items and aliases, in time proportional to their number. Other requests are served meanwhile. */
export async function createCatalog(items: CatalogItem[], aliases: Alias[] = []): Promise<Catalog> {
  const unitsByName = new Map<string, Unit>();
  const spellings = new Map<string, Spelling>();
  const termPool = new TermPool();
  const createVariants = (item: CatalogItem): Variant[] =>
    [item, ...item.sellingUnits].map(({ unit: unitName, sellPriceVnd }) => {
      let unit = unitsByName.get(unitName);
      if (!unit) {
        unit = parseItemUnit(unitName);
        unitsByName.set(unitName, unit);
      }
      return { item, unitName, unit, priceVnd: sellPriceVnd };
    });
  const createName = (text: string, item: CatalogItem, isAlias: boolean): CatalogName => {
    const variants = createVariants(item);
    const isMadeToOrder = variants.some(({ unit }) => SERVING_UNIT_IDS.includes(unit.id));
    const terms = extractTerms(tokenize(text, spellings)).map(term => termPool.internTerm(term));
    return { terms, variants, isAlias, isMadeToOrder };
  };

  const itemsById = new Map(items.map(item => [item.id, item]));
  const itemNames: CatalogName[] = [];
  await forEachBetweenTicks(items, item => itemNames.push(createName(item.name, item, false)));
  const aliasNames = aliases.flatMap(({ phrase, itemId }) => {
    const item = itemsById.get(itemId);
    return item ? [createName(phrase, item, true)] : [];
  });
  const ownUnitRows = [...unitsByName.values()]
    .filter(unit => !standardUnitRows.some(([{ id }]) => id === unit.id))
    .map(unit => [unit, unit.id] as const);
  const catalog: Catalog = {
    names: new NameIndex(),
    keysBySpelling: new Map(),
    soundsByClass: new Map(),
    units: ownUnitRows.length > 0 ? new Lexicon([...standardUnitRows, ...ownUnitRows]) : standardUnits,
    isToneless: itemNames.filter(name => name.terms[0]?.token.isToneless).length >= items.length * TONELESS_NAME_SHARE,
  };
  const indexedPairs = new Set<string>();
  await forEachBetweenTicks([...itemNames, ...aliasNames], name => indexName(catalog, name, indexedPairs));
  return catalog;
}
