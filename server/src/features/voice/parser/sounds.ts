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

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function transcribeSyllable({ word }: Token): string {
  return applyRewrites(word, vietnameseRewrites);
}

/** Returns the word's pronunciations. The first is a Vietnamese reader's. */
export function transcribeForeignWord(plain: string): string[] {
  let sounds = [applyRewrites(plain, foreignRewrites)];
  for (const [pattern, replacement] of englishRewrites) {
    sounds = [
      ...sounds,
      ...sounds.filter(sound => pattern.test(sound)).map(sound => sound.replace(pattern, replacement)),
    ];
  }
  return sounds.slice(0, MAX_PRONUNCIATION_COUNT);
}

const VOWELS = 'aeiou@';
const SIMILAR_VOWELS = ['ei', 'ou', 'ae', 'a@', 'e@', 'o@', 'u@'];
const SIMILAR_ONSETS = ['bp', 'dz', 'gz', 'sz', 'sc', 'rz', 'vz', 'fp', 'dt', 'ct', 'kc'];
/** Vietnamese syllables end only in p, t, k, m, n or a vowel, so other final consonants are replaced. */
const SIMILAR_CODAS = ['nl', 'ul', 'ol', 'tsdzc', 'pbfv', 'kg', 'kt', 'mn'];

function isInSameGroup(groups: string[], first: string, second: string): boolean {
  return groups.some(group => group.includes(first) && group.includes(second));
}

function isCoda(sound: string, index: number): boolean {
  return index > 0 && !VOWELS.includes(sound[index + 1] ?? '-');
}

function getSubstitutionCost(spoken: string, written: string, isWrittenCoda: boolean): number {
  if (spoken === written) {
    return 0;
  }
  if (VOWELS.includes(spoken) && VOWELS.includes(written)) {
    return isInSameGroup(SIMILAR_VOWELS, spoken, written) ? 0.25 : 0.6;
  }
  return isInSameGroup(SIMILAR_ONSETS, spoken, written) ||
    (isWrittenCoda && isInSameGroup(SIMILAR_CODAS, spoken, written))
    ? 0.25
    : 1.2;
}

/** Speakers break up consonant clusters with a vowel, and close syllables with the next consonant. */
function getInsertionCost(spoken: string, index: number): number {
  const phoneme = spoken.charAt(index);
  if (VOWELS.includes(phoneme)) {
    const addsFinalSyllable = index === spoken.length - 1 && !VOWELS.includes(spoken.charAt(index - 1));
    const fullVowelCost = addsFinalSyllable ? 0.6 : 0.35;
    return phoneme === '@' ? 0.1 : fullVowelCost;
  }
  // The south pronounces qu as w.
  const isSilent = /^ku[aei]/.test(spoken.slice(index));
  return isSilent || isCoda(spoken, index) ? 0.45 : 1.2;
}

function getDeletionCost(written: string, index: number): number {
  if (written[index] === 'r' && isCoda(written, index)) {
    return 0.15;
  }
  return VOWELS.includes(written.charAt(index)) || isCoda(written, index) ? 0.35 : 1.2;
}

/** A weighted edit distance. Changes that Vietnamese pronunciation forces on a foreign word cost little. */
export function calculateSoundDistance(spoken: string, written: string): number {
  let row = [0];
  for (let column = 0; column < written.length; column++) {
    row.push((row[column] ?? 0) + getDeletionCost(written, column));
  }
  for (let index = 0; index < spoken.length; index++) {
    const insertionCost = getInsertionCost(spoken, index);
    const nextRow = [(row[0] ?? 0) + insertionCost];
    for (let column = 0; column < written.length; column++) {
      const substitutionCost = getSubstitutionCost(
        spoken.charAt(index),
        written.charAt(column),
        isCoda(written, column),
      );
      nextRow.push(
        Math.min(
          (row[column] ?? 0) + substitutionCost,
          (row[column + 1] ?? 0) + insertionCost,
          (nextRow[column] ?? 0) + getDeletionCost(written, column),
        ),
      );
    }
    row = nextRow;
  }
  return row[written.length] ?? 0;
}

/** Sounds are compared only within a class, which their first phoneme decides. */
export function getSoundClass(sound: string): string {
  const phoneme = sound.charAt(0);
  return [VOWELS, 'bpf', 'dzgvr', 'sckt'].find(group => group.includes(phoneme)) ?? phoneme;
}
