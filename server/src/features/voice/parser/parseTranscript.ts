import { convertFromThousandths, convertToThousandths, limits } from '@tiemloc/domain';
import { forEachBetweenTicks } from '../../../forEachBetweenTicks';
import { applyCommands } from './applyCommands';
import type { Catalog } from './catalog';
import type { Phrase } from './PhraseReader';
import { removeSmallTalk } from './removeSmallTalk';
import { splitSegments } from './splitSegments';
import { suggestVariants } from './suggestVariants';
import { joinTokens, tokenize } from './tokenize';

export interface ParsedLine {
  itemId: string | null;
  name: string;
  unit: string | null;
  qty: number;
  unitPriceVnd: number;
  spokenName: string;
  suggestions: { itemId: string; unit: string }[];
}

function createLine(phrase: Phrase, catalog: Catalog): ParsedLine {
  const spokenName = joinTokens(phrase.nameTokens).slice(0, limits.nameLength);
  const [candidate] = phrase.candidates;
  // "hành mười nghìn" buys loose goods by value, so the price per kilogram does not apply.
  const isSoldByValue =
    phrase.priceVnd !== undefined &&
    phrase.quantity?.amount === undefined &&
    candidate?.variant.unit.kind === 'measure';
  if (candidate && phrase.candidates.length === 1 && !isSoldByValue) {
    const { item, unitName, priceVnd } = candidate.variant;
    return {
      itemId: item.id,
      name: item.name,
      unit: unitName,
      qty: candidate.qty,
      unitPriceVnd: priceVnd,
      spokenName,
      suggestions: [],
    };
  }
  return {
    itemId: null,
    name: spokenName.replace(/^./, letter => letter.toUpperCase()).slice(0, limits.nameLength),
    unit: null,
    qty: phrase.quantity?.amount ?? 1,
    unitPriceVnd: phrase.priceVnd ?? 0,
    spokenName,
    suggestions: suggestVariants(phrase, catalog).map(({ item, unitName }) => ({ itemId: item.id, unit: unitName })),
  };
}

/** Turns a spoken order into lines, in spoken order. docs/voice.md describes the stages. */
export async function parseTranscript(transcript: string, catalog: Catalog): Promise<ParsedLine[]> {
  const tokens = tokenize(transcript.normalize('NFC'));
  const segments = removeSmallTalk(await splitSegments(tokens, catalog));
  const lines: ParsedLine[] = [];
  await forEachBetweenTicks(await applyCommands(segments, catalog), phrase => lines.push(createLine(phrase, catalog)));
  return lines
    .map(line => ({ ...line, qty: convertFromThousandths(convertToThousandths(line.qty)) }))
    .filter(line => line.qty > 0 && line.qty <= limits.qty);
}
