import type { Variant } from './catalog';
import { convertQuantity, type Conversion } from './convertQuantity';
import { getMatchStrength, isComplete } from './matchStrength';
import type { NameMatch } from './NameMatcher';
import type { Quantity } from './quantities';

export interface Candidate extends Conversion {
  variant: Variant;
  match: NameMatch;
  isStrong: boolean;
}

function createCandidate(match: NameMatch, variant: Variant, quantity: Quantity | undefined): Candidate | undefined {
  const hasConflictingUnits = match.modifiers.unit && quantity?.unit && match.modifiers.unit.id !== quantity.unit.id;
  const conversion = hasConflictingUnits ? undefined : convertQuantity(quantity, variant, match);
  if (!conversion) {
    return undefined;
  }
  const isStrong = getMatchStrength(match) === 'strong';
  const hasUnitEvidence = quantity?.unit ? quantity.unit.id === variant.unit.id : match.name.isMadeToOrder;
  return isStrong || hasUnitEvidence
    ? { qty: conversion.qty, cost: conversion.cost, variant, match, isStrong }
    : undefined;
}

/** A common word has hundreds of matches, for which `flatMap` is several times slower than a loop. */
function listCandidates(matches: NameMatch[], quantity: Quantity | undefined): Candidate[] {
  const candidates: Candidate[] = [];
  for (const match of matches) {
    for (const variant of match.name.variants) {
      const candidate = createCandidate(match, variant, quantity);
      if (candidate) {
        candidates.push(candidate);
      }
    }
  }
  return candidates;
}

function keepLowest(candidates: Candidate[], getRank: (candidate: Candidate) => number): Candidate[] {
  const lowestRank = candidates.reduce((lowest, candidate) => Math.min(lowest, getRank(candidate)), Infinity);
  return candidates.filter(candidate => getRank(candidate) === lowestRank);
}

function getSize({ match }: Candidate): number | undefined {
  return match.name.terms.find(term => term.size)?.size?.amount;
}

/** "Coca" is "Coca 320ml" rather than "Coca Zero 320ml". A longer name in another size stays a candidate. */
function preferCompleteNames(candidates: Candidate[]): Candidate[] {
  const completeSizes = new Set(candidates.filter(({ match }) => isComplete(match)).map(getSize));
  if (completeSizes.size === 0) {
    return candidates;
  }
  const hasOtherSize = (size: number | undefined): boolean =>
    size !== undefined && !completeSizes.has(size) && !completeSizes.has(undefined);
  return candidates.filter(candidate => isComplete(candidate.match) || hasOtherSize(getSize(candidate)));
}

/** Prices order the sizes even when the names state none. */
function applySizeRank(candidates: Candidate[]): Candidate[] {
  const sizeRank = candidates[0]?.match.modifiers.sizeRank;
  if (!sizeRank) {
    return candidates;
  }
  const productNames = new Set(
    candidates.map(({ match }) => match.name.terms.flatMap(term => (term.role === 'word' ? term.key : [])).join()),
  );
  if (productNames.size > 1) {
    return candidates;
  }
  return keepLowest(candidates, ({ variant }) => (sizeRank === 'largest' ? -variant.priceVnd : variant.priceVnd));
}

/** Narrows the names that fit a span to the best variants. One result is a match; several are an ambiguity. */
export function selectVariants(matches: NameMatch[], quantity: Quantity | undefined): Candidate[] {
  if (matches.length === 0) {
    return [];
  }
  let candidates = listCandidates(matches, quantity);
  candidates = keepLowest(candidates, ({ isStrong }) => (isStrong ? 0 : 1));
  candidates = keepLowest(candidates, ({ cost }) => cost);
  candidates = keepLowest(candidates, ({ match }) => (match.name.isAlias ? 0 : 1));
  candidates = keepLowest(candidates, ({ match }) => match.cost);
  candidates = [...new Map(candidates.map(candidate => [candidate.variant, candidate])).values()];
  return preferCompleteNames(applySizeRank(candidates));
}
