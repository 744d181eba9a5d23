import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { createCatalog, type CatalogItem } from '../src/features/voice/parser/catalog';
import { parseTranscript } from '../src/features/voice/parser/parseTranscript';

interface CaseLine {
  itemName: string | null;
  qty: number;
  unitPriceVnd?: number;
}

interface VoiceCase {
  category: string;
  transcript: string;
  expectedLines: CaseLine[];
}

export interface CaseSet {
  items: CatalogItem[];
  cases: VoiceCase[];
}

export interface CaseResult extends VoiceCase {
  actualLines: CaseLine[];
  isExact: boolean;
  /** True when a line holds an item that the transcript did not order. */
  hasWrongItem: boolean;
}

export function readCaseSet(name: string): CaseSet {
  const url = new URL(`../src/features/voice/fixtures/${name}.json`, import.meta.url);
  const { items, cases } = JSON.parse(readFileSync(url, 'utf8')) as CaseSet;
  return { cases, items: items.map(item => ({ ...item, id: item.name, sellingUnits: [] })) };
}

export async function evaluateCaseSet({ items, cases }: CaseSet): Promise<CaseResult[]> {
  const catalog = await createCatalog(items);
  const results = cases.map(async voiceCase => {
    const lines = await parseTranscript(voiceCase.transcript, catalog);
    const actualLines = lines.map(({ itemId, name, qty, unitPriceVnd }) => ({
      itemName: itemId === null ? null : name,
      qty,
      ...(itemId === null && unitPriceVnd > 0 && { unitPriceVnd }),
    }));
    const expectedNames = voiceCase.expectedLines.map(line => line.itemName);
    return {
      ...voiceCase,
      actualLines,
      isExact: isDeepStrictEqual(actualLines, voiceCase.expectedLines),
      hasWrongItem: actualLines.some(({ itemName }) => itemName !== null && !expectedNames.includes(itemName)),
    };
  });
  return Promise.all(results);
}
