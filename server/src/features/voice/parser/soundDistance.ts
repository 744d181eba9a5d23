const UNRELATED_COST = 1.2;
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
    : UNRELATED_COST;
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
  return isSilent || isCoda(spoken, index) ? 0.45 : UNRELATED_COST;
}

function getDeletionCost(written: string, isWrittenCoda: boolean): number {
  if (written === 'r' && isWrittenCoda) {
    return 0.15;
  }
  return VOWELS.includes(written) || isWrittenCoda ? 0.35 : UNRELATED_COST;
}

// Both sides look up their costs once for a comparison, instead of once for each pair of phonemes.
export type SpokenSound = { phonemeIndex: number; insertionCost: number }[];
export type WrittenSound = { substitutionCosts: number[]; deletionCost: number }[];

const PHONEMES = '@abcdefghijklmnopqrstuvwxyz';

function createWrittenPhoneme(written: string, isWrittenCoda: boolean): WrittenSound[number] {
  return {
    substitutionCosts: [...PHONEMES].map(spoken => getSubstitutionCost(spoken, written, isWrittenCoda)),
    deletionCost: getDeletionCost(written, isWrittenCoda),
  };
}

const writtenOnsets = [...PHONEMES].map(phoneme => createWrittenPhoneme(phoneme, false));
const writtenCodas = [...PHONEMES].map(phoneme => createWrittenPhoneme(phoneme, true));

export function prepareSpokenSound(sound: string): SpokenSound {
  return sound.split('').map((phoneme, index) => ({
    phonemeIndex: PHONEMES.indexOf(phoneme),
    insertionCost: getInsertionCost(sound, index),
  }));
}

export function prepareWrittenSound(sound: string): WrittenSound {
  return sound.split('').map((phoneme, index) => {
    const isWrittenCoda = isCoda(sound, index);
    const sharedPhonemes = isWrittenCoda ? writtenCodas : writtenOnsets;
    return sharedPhonemes[PHONEMES.indexOf(phoneme)] ?? createWrittenPhoneme(phoneme, isWrittenCoda);
  });
}

/** One bit for each phoneme. */
export type PhonemeSet = number;

/** 0 for a letter of another alphabet. */
const getPhonemeBit = (phoneme: string): PhonemeSet =>
  PHONEMES.includes(phoneme) ? 1 << PHONEMES.indexOf(phoneme) : 0;

/** For each spoken phoneme, the written onsets that it can stand for at less than UNRELATED_COST. */
const onsetsBySpokenIndex = [...PHONEMES].map(spoken =>
  [...PHONEMES]
    .filter(written => getSubstitutionCost(spoken, written, false) < UNRELATED_COST)
    .reduce((onsets, written) => onsets | getPhonemeBit(written), 0),
);

/** Returns the written onsets that resemble a phoneme of `spoken`. */
export function collectSpokenOnsets(spoken: SpokenSound): PhonemeSet {
  return spoken.reduce((onsets, { phonemeIndex }) => onsets | (onsetsBySpokenIndex[phonemeIndex] ?? 0), 0);
}

/** Returns the consonants that begin a syllable. */
export function collectWrittenOnsets(sound: string): PhonemeSet {
  let onsets = 0;
  for (let index = 0; index < sound.length; index++) {
    const phoneme = sound.charAt(index);
    onsets |= VOWELS.includes(phoneme) || isCoda(sound, index) ? 0 : getPhonemeBit(phoneme);
  }
  return onsets;
}

/** A lower bound of the distance: each written onset that nothing spoken resembles costs UNRELATED_COST. */
export function calculateMinDistance(spokenOnsets: PhonemeSet, writtenOnsets: PhonemeSet): number {
  let distance = 0;
  for (let missingOnsets = writtenOnsets & ~spokenOnsets; missingOnsets !== 0; missingOnsets &= missingOnsets - 1) {
    distance += UNRELATED_COST;
  }
  return distance;
}

/**
 * A weighted edit distance, in which the changes that Vietnamese pronunciation forces on a foreign word cost little.
 * Returns Infinity as soon as the distance must exceed `maxDistance`.
 */
export function calculateSoundDistance(spoken: SpokenSound, written: WrittenSound, maxDistance: number): number {
  const row = [0];
  for (const { deletionCost } of written) {
    row.push((row[row.length - 1] ?? 0) + deletionCost);
  }
  for (const { phonemeIndex, insertionCost } of spoken) {
    let diagonal = row[0] ?? 0;
    let left = diagonal + insertionCost;
    let rowMinimum = left;
    let column = 0;
    row[column] = left;
    for (const { substitutionCosts, deletionCost } of written) {
      const above = row[++column] ?? 0;
      left = Math.min(
        diagonal + (substitutionCosts[phonemeIndex] ?? UNRELATED_COST),
        above + insertionCost,
        left + deletionCost,
      );
      row[column] = left;
      diagonal = above;
      rowMinimum = Math.min(rowMinimum, left);
    }
    if (rowMinimum > maxDistance) {
      return Infinity;
    }
  }
  return row[written.length] ?? 0;
}

/** Sounds are compared only within a class, which their first phoneme decides. */
export function getSoundClass(sound: string): string {
  const phoneme = sound.charAt(0);
  return [VOWELS, 'bpf', 'dzgvr', 'sckt'].find(group => group.includes(phoneme)) ?? phoneme;
}
