import fortuneSlipsJson from './fortuneSlips.json';
import type { LocalizedText } from './LocalizedText';

export interface FortuneSlip {
  id: number;
  grade: 'excellent' | 'great' | 'good' | 'calm';
  title: LocalizedText;
  /** Four lines of lục bát, shown in Vietnamese in both languages. */
  verse: string[];
  reading: LocalizedText;
}

export const fortuneSlips = fortuneSlipsJson as FortuneSlip[];

export function getFortuneSlip(slipId: number): FortuneSlip {
  const slip = fortuneSlips.find(({ id }) => id === slipId);
  if (!slip) {
    throw new RangeError(`slipId must be from 1 through ${fortuneSlips.length}, received ${slipId}`);
  }
  return slip;
}
