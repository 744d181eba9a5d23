import type { Catalog } from './catalog';
import { readTermKeys } from './readTermKeys';
import { connectiveWords, servingNotes, sizeAdjectives } from './synonyms';
import type { Reading, Token } from './tokenize';
import type { Unit } from './units';

/** What the words around the terms say about the variant. */
export interface Modifiers {
  /** Spoken inside the name: "Pepsi chai lớn". */
  unit?: Unit;
  sizeRank?: 'largest' | 'smallest';
  hasClassifier?: boolean;
}

/** Everything that can continue a name at one token. */
export interface Continuations {
  keys: Reading<string[]>[];
  modifiers: Reading<Modifiers>[];
  connectiveEnds: number[];
  servingNoteEnds: number[];
}

export function readContinuations(tokens: Token[], index: number, catalog: Catalog): Continuations {
  return {
    keys: readTermKeys(tokens, index, catalog),
    modifiers: [
      ...catalog.units.read(tokens, index).map(reading => ({ ...reading, value: { unit: reading.value } })),
      ...sizeAdjectives.read(tokens, index).map(reading => ({ ...reading, value: { sizeRank: reading.value } })),
    ],
    connectiveEnds: connectiveWords.findEnds(tokens, index),
    servingNoteEnds: servingNotes.findEnds(tokens, index),
  };
}
