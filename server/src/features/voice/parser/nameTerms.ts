import type { Quantity } from './quantities';
import { isPunctuation, type Token } from './tokenize';
import { standardUnits } from './units';

/** One word, number or size of an item's name. */
export interface Term {
  key: string;
  token: Token;
  /** Words and numbers identify a product. Sizes and packaging only distinguish its variants. */
  role: 'word' | 'number' | 'size' | 'packaging';
  isForeign: boolean;
  isProperNoun: boolean;
  /** Identifies the product without the rest of the name. */
  isBrand: boolean;
  size: Quantity | undefined;
}

export function createNumberKey(value: number): string {
  return `#${Math.round(value * 1e6) / 1e6}`;
}

export function createSizeKey({ amount = 1, unit }: Quantity): string {
  return createNumberKey(amount) + unit?.id;
}

function createTerm(token: Token, role: Term['role'], key = token.word, size?: Quantity): Term {
  return { key, token, role, isForeign: token.isForeign, isProperNoun: false, isBrand: false, size };
}

const MIN_BRAND_LENGTH = 3;

/** A brand is a foreign word, a model number or a one-word proper noun. Beside capitals, a lowercase word is none. */
function markBrands(terms: Term[]): Term[] {
  const hasProperNoun = terms.some((term, index) => index > 0 && term.isProperNoun);
  terms.forEach((term, index) => {
    const isSingleProperNoun =
      term.isProperNoun && index > 1 && !terms[index - 1]?.isProperNoun && !terms[index + 1]?.isProperNoun;
    const isForeignName = term.isForeign && (term.isProperNoun || !hasProperNoun);
    term.isBrand =
      term.token.text.length >= MIN_BRAND_LENGTH && (isForeignName || isSingleProperNoun || term.role === 'number');
  });
  return terms;
}

/** Splits "Bia Tiger thùng 24 lon 330ml" into two words, three packaging terms and a size. */
export function extractTerms(nameTokens: Token[]): Term[] {
  const tokens = nameTokens.filter(token => !isPunctuation(token));
  const terms: Term[] = [];
  // Capitals mark proper nouns only in a name that also has lowercase words.
  const hasLowercaseWord = tokens.some(
    token => token.value === undefined && token.prefix !== '' && !token.isCapitalized,
  );
  const isPackagingAt = (index: number): boolean =>
    index > 0 &&
    standardUnits.read(tokens, index).some(({ value }) => value.kind === 'bulk' || value.kind === 'container');
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) {
      return;
    }
    if (token.value === undefined) {
      const term = createTerm(token, isPackagingAt(index) ? 'packaging' : 'word');

      term.isProperNoun = hasLowercaseWord && token.isCapitalized;
      terms.push(term);
      return;
    }
    const sizeUnit = standardUnits
      .read(tokens, index + 1)
      .filter(({ value }) => value.kind === 'measure' || value.kind === 'rating')
      .at(-1);
    if (sizeUnit) {
      const size = { amount: token.value * sizeUnit.value.scale, unit: sizeUnit.value };
      terms.push(createTerm(token, 'size', createSizeKey(size), size));
      nextIndex = sizeUnit.end;
    } else {
      terms.push(createTerm(token, isPackagingAt(index + 1) ? 'packaging' : 'number', createNumberKey(token.value)));
    }
  });
  return markBrands(terms);
}
