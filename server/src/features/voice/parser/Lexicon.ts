import { tokenize, type Reading, type Token } from './tokenize';

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

function isSameWord(token: Token | undefined, { word, plain }: Token): boolean {
  return token?.isToneless ? token.plain === plain : token?.word === word;
}

/** Phrases with their meanings. Toneless text can have several: "can" is both cân and can. */
export class Lexicon<Value> {
  private readonly entriesByFirstWord = new Map<string, { phrase: Token[]; value: Value }[]>();

  /** Each row holds a meaning and its comma-separated phrases. */
  constructor(rows: (readonly [Value, string])[]) {
    for (const [value, phrases] of rows) {
      for (const phrase of phrases.split(',').map(text => tokenize(text))) {
        appendToGroup(this.entriesByFirstWord, phrase[0]?.plain ?? '', { phrase, value });
      }
    }
  }

  read(tokens: Token[], start: number): Reading<Value>[] {
    const entries = this.entriesByFirstWord.get(tokens[start]?.plain ?? ' ');
    if (!entries) {
      return [];
    }
    const readings: Reading<Value>[] = [];
    for (const { phrase, value } of entries) {
      if (phrase.every((phraseToken, offset) => isSameWord(tokens[start + offset], phraseToken))) {
        readings.push({ value, end: start + phrase.length, cost: 0 });
      }
    }
    return readings;
  }

  /** Returns the end index of each phrase that begins at `start`. */
  findEnds(tokens: Token[], start: number): number[] {
    return this.read(tokens, start).map(reading => reading.end);
  }

  hasPhraseAt(tokens: Token[], start: number): boolean {
    return this.read(tokens, start).length > 0;
  }
}

export function createWordList(phrases: string): Lexicon<true> {
  return new Lexicon([[true, phrases]]);
}
