import { forEachBetweenTicks } from '../../../forEachBetweenTicks';
import type { Catalog } from './catalog';
import { NameMatcher } from './NameMatcher';
import type { Phrase } from './PhraseReader';
import type { Quantity } from './quantities';
import { selectVariants } from './selectVariants';
import type { Token } from './tokenize';

function matchPhrase(nameTokens: Token[], quantity: Quantity | undefined, catalog: Catalog): Phrase {
  const matcher = new NameMatcher(nameTokens, catalog, new Set([nameTokens.length]));
  const matches = matcher.findMatches(0).get(nameTokens.length) ?? [];
  return { nameTokens, quantity, candidates: selectVariants(matches, quantity) };
}

/** A correction can repeat only the end of the name: "Sting dâu, à không, vàng". */
function listCorrectedNames(original: Token[], correction: Token[]): Token[][] {
  const [first, ...rest] = correction;
  if (!first) {
    return [original];
  }
  const suffix = [{ ...first, prefix: ' ' }, ...rest];
  const combinedNames = original.map((_token, index) => [...original.slice(0, original.length - index), ...suffix]);
  return [correction, ...combinedNames];
}

/** In "hai túi Omo 800g, à không, 3 ký" the second quantity is a size. */
function replaceSize(original: Phrase, { quantity, quantityTokens }: Phrase, catalog: Catalog): Phrase | undefined {
  const hasSpokenSize = original.candidates.some(({ match }) =>
    match.termIndexes.some(index => match.name.terms[index]?.size),
  );
  if (!hasSpokenSize || !quantity?.unit || !quantityTokens) {
    return undefined;
  }
  return listCorrectedNames(original.nameTokens, quantityTokens)
    .map(nameTokens => matchPhrase(nameTokens, original.quantity, catalog))
    .find(({ candidates }) => candidates.length === 1 && !candidates[0]?.match.modifiers.unit);
}

/** Returns `original` with the parts that `correction` states replaced. */
export function mergePhrases(original: Phrase, correction: Phrase, catalog: Catalog): Phrase {
  return replaceSize(original, correction, catalog) ?? replaceStatedParts(original, correction, catalog);
}

function replaceStatedParts(original: Phrase, correction: Phrase, catalog: Catalog): Phrase {
  const hasNewName = correction.nameTokens.length > 0;
  const amount = correction.quantity?.amount ?? original.quantity?.amount;
  const spokenUnit = correction.quantity?.unit;
  const inheritedUnit = original.quantity?.unit;
  // Measures are stored in the base unit, so a bare "ba" after "hai lạng" needs the inherited scale.
  const inheritedScale = !spokenUnit && correction.quantity ? (inheritedUnit?.scale ?? 1) : 1;
  const quantities = [{ amount: amount && amount * inheritedScale, unit: spokenUnit ?? inheritedUnit }];
  if (hasNewName && !spokenUnit) {
    quantities.push({ amount, unit: undefined });
  }
  const names = listCorrectedNames(original.nameTokens, correction.nameTokens);
  const phrases = quantities.flatMap(quantity => names.map(nameTokens => matchPhrase(nameTokens, quantity, catalog)));
  const phrase = phrases.find(({ candidates }) => candidates.length === 1) ?? phrases[0] ?? correction;
  const keepsPrice = !hasNewName || original.nameTokens.length === 0;
  return { ...phrase, priceVnd: correction.priceVnd ?? (keepsPrice ? original.priceVnd : undefined) };
}

/** Joins each phrase that has no name to the neighbor that it describes: "Coca, hai lon". */
export async function attachFragments(phrases: Phrase[], catalog: Catalog): Promise<Phrase[]> {
  const lines: Phrase[] = [];
  let pendingFragment: Phrase | undefined;
  await forEachBetweenTicks(phrases.entries(), ([index, phrase]) => {
    const previous = lines.at(-1);
    const next = phrases[index + 1];
    if (phrase.nameTokens.length > 0) {
      lines.push(pendingFragment ? mergePhrases(phrase, pendingFragment, catalog) : phrase);
      pendingFragment = undefined;
      return;
    }
    const completesPrevious = previous && (!phrase.quantity || previous.quantity?.amount === undefined);
    if (!completesPrevious && next && next.quantity?.amount === undefined) {
      pendingFragment = phrase;
    } else if (previous && (phrase.quantity?.amount !== undefined || phrase.priceVnd !== undefined)) {
      lines[lines.length - 1] = mergePhrases(previous, phrase, catalog);
    }
  });
  return lines;
}
