import { LRUCache } from 'lru-cache';
import type { Token } from './tokenize';

// A sound is one character per phoneme: vowels a e i o u and the schwa "@"; "c" is ch; "z" covers d, gi, j and z.
type Rewrite = [RegExp, string];

const vietnameseRewrites: Rewrite[] = [
  [/^d/, 'z'],
  [/đ/, 'd'],
  [/^gi(?=[aeiou])/, 'z'],
  [/a\u0302|[ou]\u031b/g, '@'],
  [/\p{M}/gu, ''],
  [/^ph/, 'f'],
  [/^qu/, 'ku'],
  [/ch$|c(?!h)|kh/g, 'k'],
  [/ch/, 'c'],
  [/ngh?|nh/g, 'n'],
  [/^([gt])h/, '$1'],
  [/x/, 's'],
  [/y/g, 'i'],
];

const foreignRewrites: Rewrite[] = [
  [/^kn/, 'n'],
  [/ph/g, 'f'],
  [/igh/g, 'ai'],
  [/([gtw])h/g, '$1'],
  [/sh/g, 's'],
  [/c(?=[eiy])/g, 's'],
  [/ck|c(?!h)|q/g, 'k'],
  [/ch/g, 'c'],
  [/^x/, 's'],
  [/x/g, 'ks'],
  [/j/g, 'z'],
  [/ng(?![aeiou])/g, 'n'],
  [/ee/g, 'i'],
  [/oo|w/g, 'u'],
  [/y/g, 'i'],
  [/(.)\1/g, '$1'],
  [/er$/, '@'],
];

/** English reads these letters differently from Vietnamese, and speakers use either. */
const englishRewrites: Rewrite[] = [
  [/i(?=[^aeiou][e@])/, 'ai'],
  [/(?<=[^aeiou])e$/, ''],
  [/u(?=[^aeiou@]([^aeiou@]|$))/, 'a'],
  [/ea(?=r)/, 'ia'],
  [/ea|ie$/, 'i'],
  [/ou/, 'ao'],
  [/ei/, 'ai'],
  [/or$/, '@'],
  [/g(?=[ei])/, 'z'],
  [/^i(?=[aeou])/, 'z'],
  [/(?<=ai[^aeiou])e(?=[^aeiou])/, ''],
];

const MAX_PRONUNCIATION_COUNT = 8;
const MAX_CACHED_WORD_COUNT = 5000;

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function transcribeSyllable({ word }: Token): string {
  return applyRewrites(word, vietnameseRewrites);
}

function listPronunciations(plain: string): string[] {
  const sounds = [applyRewrites(plain, foreignRewrites)];
  for (const [pattern, replacement] of englishRewrites) {
    sounds.filter(sound => pattern.test(sound)).forEach(sound => sounds.push(sound.replace(pattern, replacement)));
  }
  return sounds.slice(0, MAX_PRONUNCIATION_COUNT);
}

/** Shops stock the same brands, so all catalogs share the results. */
const pronunciationsByWord = new LRUCache<string, string[]>({
  max: MAX_CACHED_WORD_COUNT,
  memoMethod: listPronunciations,
});

/** Returns the word's pronunciations. The first is a Vietnamese reader's. */
export function transcribeForeignWord(plain: string): readonly string[] {
  return pronunciationsByWord.memo(plain);
}
