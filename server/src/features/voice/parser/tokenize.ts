import { createSearchKey } from '@tiemloc/domain';

export interface Token {
  /** As written. */
  text: string;
  /** The characters between the previous token and this one. */
  prefix: string;
  /** Equal for all spellings of one word: hoà and hòa, ký and kí. */
  word: string;
  /** Without diacritics. */
  plain: string;
  /** True when the whole text has no diacritics, so that the token stands for the word in any tone. */
  isToneless: boolean;
  isCapitalized: boolean;
  /** True for a word that cannot be a Vietnamese syllable. */
  isForeign: boolean;
  /** Set for digits. */
  value: number | undefined;
}

/** One interpretation of the tokens that precede the index `end`. A lower cost is more plausible. */
export interface Reading<Value> {
  value: Value;
  end: number;
  cost: number;
}

export type Spelling = Omit<Token, 'text' | 'prefix' | 'isToneless'>;

const TOKEN_PATTERN = /\d+(?:[.,]\d+)*(?:\/\d+)?|\p{L}[\p{L}\p{M}]*|[,.;?!&]/gu;
const TONE_MARK = /[\u0300\u0301\u0303\u0309\u0323]/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}((\.\d{3})+|(,\d{3})*,\d00)$/;
const SYLLABLE =
  /^(ngh?|[cgknpt]h|tr|qu|gi|[bcdghklmnprstvx])?(uye|uya|[iy]eu|uo[iu]|oa[iy]|uay|a[iouy]?|e[ou]?|i[aeu]?|o[aei]?|u[aeiouy]?|ye?)(n[gh]?|ch?|[mpt])?$/;

function parseDigits(text: string): number | undefined {
  const [numerator = '', denominator = '1'] = text.split('/');
  const digits = GROUPED_DIGITS.test(numerator) ? numerator.replace(/[.,]/g, '') : numerator.replace(',', '.');
  const value = Number(digits) / Number(denominator);
  return Number.isFinite(value) ? value : undefined;
}

function normalizeSpelling(text: string): Spelling {
  if (!/^\p{L}/u.test(text)) {
    return { word: text, plain: text, isCapitalized: false, isForeign: false, value: parseDigits(text) };
  }
  const decomposed = text.toLowerCase().normalize('NFD');
  const letters = decomposed.replace(TONE_MARK, '').replace(/^([hklmst]|qu)y$/, '$1i');
  const word = letters + (TONE_MARK.exec(decomposed)?.[0] ?? '');
  const plain = createSearchKey(letters);
  // A Vietnamese syllable that ends in a stop always has a tone mark.
  const isForeign = /^[a-z]{2,}$/.test(word) && (!SYLLABLE.test(word) || /(ch?|[pt])$/.test(word));
  return { word, plain, isCapitalized: /^\p{Lu}/u.test(text), isForeign, value: undefined };
}

/** Splits text into words, numbers and punctuation. Calls that share `spellings` normalize each word once. */
export function tokenize(text: string, spellings = new Map<string, Spelling>()): Token[] {
  const isToneless = !/[\u00c0-\u1ef9]/.test(text);
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const tokenText of text.match(TOKEN_PATTERN) ?? []) {
    let spelling = spellings.get(tokenText);
    if (!spelling) {
      spelling = normalizeSpelling(tokenText);
      spellings.set(tokenText, spelling);
    }
    const { word, plain, isCapitalized, isForeign, value } = spelling;
    const start = text.indexOf(tokenText, previousEnd);
    const prefix = text.slice(previousEnd, start);
    tokens.push({ text: tokenText, prefix, word, plain, isToneless, isCapitalized, isForeign, value });
    previousEnd = start + tokenText.length;
  }
  return tokens;
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token, index) => (index === 0 ? '' : token.prefix) + token.text).join('');
}

export function isPunctuation(token: Token): boolean {
  return ',.;?!&'.includes(token.text);
}
