import type { NameMatch } from './NameMatcher';
import type { Term } from './nameTerms';
import { genericHeads } from './synonyms';

/** A weak match needs the spoken unit as further evidence. */
export type MatchStrength = 'strong' | 'weak' | 'none';

/** "Coca" completes "Coca-Cola 320ml". */
function isOptional(term: Term): boolean {
  return term.role === 'size' || term.role === 'packaging' || term.token.prefix === '-';
}

/** True when every word and number of the name was spoken. */
export function isComplete({ name, termIndexes }: NameMatch): boolean {
  return name.terms.every((term, index) => isOptional(term) || termIndexes.includes(index));
}

/** Returns the terms that may identify a product alone. A match of only another term has the strength 'none'. */
export function listStandaloneTerms(terms: Term[]): Term[] {
  const headIndex = terms.findIndex(term => !isOptional(term));
  return terms.filter((term, index) => term.isBrand || index <= headIndex || headIndex === -1);
}

function hasAdjacentPair({ name, termIndexes }: NameMatch, isEligible: (term: Term) => boolean): boolean {
  return termIndexes.some(
    (termIndex, position) =>
      termIndexes[position + 1] === termIndex + 1 && name.terms.slice(termIndex, termIndex + 2).every(isEligible),
  );
}

function includesBrand(match: NameMatch): boolean {
  const hasBrandTerm = match.termIndexes.some(index => match.name.terms[index]?.isBrand);
  return hasBrandTerm || hasAdjacentPair(match, term => term.isProperNoun || term.role === 'number');
}

/** True when only the general noun of a longer name was spoken: "rau" for "Rau muống". */
export function isBareHead(match: NameMatch): boolean {
  return match.termIndexes.length === 1 && !isComplete(match) && !includesBrand(match);
}

/**
 * Decides whether the spoken part of a name identifies the product. Vietnamese puts the head noun first, so
 * "dâu" is "Dâu tây" and never "Sting dâu", while a brand identifies a product from any position.
 */
export function getMatchStrength(match: NameMatch): MatchStrength {
  const { name, termIndexes } = match;
  if (name.isAlias) {
    return termIndexes.length === name.terms.length ? 'strong' : 'none';
  }
  if (isComplete(match) || includesBrand(match)) {
    return 'strong';
  }
  if (match.modifiers.hasClassifier) {
    return 'none';
  }
  const [head, second] = name.terms;
  if (termIndexes[0] !== 0) {
    return hasAdjacentPair(match, term => term.role === 'word') ? 'weak' : 'none';
  }
  const splitsCompound =
    head !== undefined &&
    genericHeads.hasPhraseAt([head.token], 0) &&
    second?.role === 'word' &&
    !second.isForeign &&
    !second.isProperNoun &&
    !termIndexes.includes(1);
  if (!splitsCompound) {
    return 'strong';
  }
  const wordCount = termIndexes.filter(index => name.terms[index]?.role === 'word').length;
  return wordCount === 2 ? 'none' : 'weak';
}
