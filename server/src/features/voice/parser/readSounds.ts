import type { Catalog } from './catalog';
import {
  calculateMinDistance,
  calculateSoundDistance,
  collectSpokenOnsets,
  getSoundClass,
  prepareSpokenSound,
  prepareWrittenSound,
} from './soundDistance';
import { transcribeForeignWord, transcribeSyllable } from './sounds';
import type { Reading, Token } from './tokenize';

const MAX_SYLLABLE_COUNT = 6;
const MAX_LENGTH_DIFFERENCE = 4;
const SOUND_COST = 0.4;
/** The largest accepted distance per phoneme. A foreign word in the transcript is more likely another brand. */
const TOLERANCES = { syllables: 0.19, singleSyllable: 0.11, foreignWord: 0.08 };

/** Transliterations use the level tone, a rising or heavy tone before a stop, and a falling tone on a filler vowel. */
function getTonePenalty({ word, plain }: Token): number {
  if (/[\u0303\u0309]/.test(word)) {
    return 1.5;
  }
  const isExpectedTone = /(ch?|[pt])$/.test(plain) || /(\u031b|i)\u0300$/.test(word);
  return /[\u0300\u0301\u0323]/.test(word) && !isExpectedTone ? 0.8 : 0;
}

function getTolerance(span: Token[]): number {
  if (span.some(token => token.isForeign)) {
    return TOLERANCES.foreignWord;
  }
  return span.length === 1 ? TOLERANCES.singleSyllable : TOLERANCES.syllables;
}

/** Reads the tokens at `start` as a foreign word of the catalog that is spelled by its sound: "hai nơ ken". */
export function readSounds(tokens: Token[], start: number, catalog: Catalog): Reading<string[]>[] {
  const readings: Reading<string[]>[] = [];
  let spokenSound = '';
  let tonePenalty = 0;
  for (const [offset, token] of tokens.slice(start, start + MAX_SYLLABLE_COUNT).entries()) {
    if (!/[aeiouy]/.test(token.plain)) {
      break;
    }
    spokenSound += token.isForeign ? (transcribeForeignWord(token.plain)[0] ?? '') : transcribeSyllable(token);
    spokenSound = spokenSound.replace(/(.)\1/g, '$1');
    tonePenalty += getTonePenalty(token);
    const end = start + offset + 1;
    const tolerance = getTolerance(tokens.slice(start, end));
    const preparedSound = prepareSpokenSound(spokenSound);
    const spokenOnsets = collectSpokenOnsets(preparedSound);
    for (const { sound, onsets, keys } of catalog.soundsByClass.get(getSoundClass(spokenSound)) ?? []) {
      const maxDistance = tolerance * sound.length;
      const minDistance = tonePenalty + calculateMinDistance(spokenOnsets, onsets);
      if (minDistance <= maxDistance && Math.abs(sound.length - spokenSound.length) <= MAX_LENGTH_DIFFERENCE) {
        const writtenSound = prepareWrittenSound(sound);
        const distance = tonePenalty + calculateSoundDistance(preparedSound, writtenSound, maxDistance - tonePenalty);
        if (distance <= maxDistance) {
          readings.push({ value: keys, end, cost: SOUND_COST + distance / 2 });
        }
      }
    }
  }
  return readings;
}
