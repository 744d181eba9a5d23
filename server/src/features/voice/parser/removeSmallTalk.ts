import type { Phrase } from './PhraseReader';
import { isPhrase, type Segment } from './splitSegments';

const MAX_BARE_NAME_LENGTH = 6;

function isConversational(phrase: Phrase, clause: Segment[], hasSmallTalk: boolean): boolean {
  const { quantity, priceVnd, candidates, nameTokens } = phrase;
  if (priceVnd !== undefined) {
    return false;
  }
  const isInSmallTalk = clause.includes('smallTalk');
  if (candidates.length > 0) {
    return isInSmallTalk && quantity?.amount === undefined && !(quantity && clause.includes('request'));
  }
  if (!quantity) {
    return hasSmallTalk || nameTokens.length > MAX_BARE_NAME_LENGTH;
  }
  return isInSmallTalk && (nameTokens.length === 0 || !quantity.unit || quantity.amount === undefined);
}

/** Drops phrases that are only mentioned, as in "còn trứng gà không em". A counted item stays an order. */
export function removeSmallTalk(segments: Segment[]): Segment[] {
  const clauses: Segment[][] = [[]];
  for (const segment of segments) {
    if (segment === 'separator' || segment === 'addition') {
      clauses.push([]);
    }
    clauses.at(-1)?.push(segment);
  }
  const hasSmallTalk = segments.includes('smallTalk');
  return clauses.flatMap(clause =>
    clause.filter(
      segment => segment !== 'smallTalk' && !(isPhrase(segment) && isConversational(segment, clause, hasSmallTalk)),
    ),
  );
}
