import { forEachBetweenTicks } from '../../../forEachBetweenTicks';
import type { Catalog } from './catalog';
import { canContinueName, readMarkers, type Marker } from './markers';
import { isBareHead } from './matchStrength';
import { PhraseReader, type Phrase, type PhraseReading } from './PhraseReader';
import type { Token } from './tokenize';

export type Segment = Marker | Phrase;

/** What the preceding segments allow next. `afterParticle` is a name followed only by particles. */
type State = 'open' | 'afterName' | 'afterBareHead' | 'afterParticle' | 'afterFragment' | 'inSmallTalk';

interface Path {
  cost: number;
  segment?: Segment;
  previous?: Path;
}

const costs = {
  unitAfterName: 1,
  freeTextAfterName: 1,
  fragmentAfterName: 6,
  amountAfterFragment: 3,
  nameAfterFragment: 0.3,
  smallTalkWordDiscount: 0.15,
  skippedToken: 12,
};

export function isPhrase(segment: Segment | undefined): segment is Phrase {
  return typeof segment === 'object';
}

/**
 * A name ends only where a new quantity or clause begins. Otherwise "bia Huda" would split into
 * a known "bia" and an unknown "Huda", and sell the wrong beer.
 */
function getTransitionCost(state: State, { value, hasLeadingQuantity }: PhraseReading): number {
  if (state === 'open' || state === 'inSmallTalk') {
    return 0;
  }

  const isMatched = value.candidates.length > 0;
  const hasAmount = value.quantity?.amount !== undefined;
  if (state === 'afterFragment') {
    return hasAmount ? costs.amountAfterFragment : costs.nameAfterFragment;
  }
  if (value.nameTokens.length === 0) {
    return state === 'afterParticle' && (hasAmount || value.priceVnd !== undefined) ? 0 : costs.fragmentAfterName;
  }
  if (!hasLeadingQuantity) {
    return state === 'afterParticle' && isMatched ? costs.unitAfterName : Infinity;
  }
  if (!hasAmount) {
    return isMatched ? costs.unitAfterName : Infinity;
  }
  return isMatched || value.quantity?.unit ? 0 : costs.freeTextAfterName;
}

function getStateAfterPhrase({ value, endsWithName }: PhraseReading): State {
  if (value.nameTokens.length === 0 && value.priceVnd === undefined) {
    return 'afterFragment';
  }
  if (!endsWithName) {
    return 'open';
  }
  return value.candidates.some(({ match }) => isBareHead(match)) ? 'afterBareHead' : 'afterName';
}

function getStateAfterMarker(state: State, marker: Marker): State {
  if (marker === 'particle') {
    return state === 'afterName' || state === 'afterBareHead' ? 'afterParticle' : state;
  }
  return marker === 'smallTalk' ? 'inSmallTalk' : 'open';
}

/** Returns the cheapest sequence of phrases and markers that covers the tokens (Viterbi search). */
export async function splitSegments(tokens: Token[], catalog: Catalog): Promise<Segment[]> {
  const reader = new PhraseReader(tokens, catalog);
  const pathsByIndex = Array.from({ length: tokens.length + 1 }, () => new Map<State, Path>());
  pathsByIndex[0]?.set('open', { cost: 0 });

  function extendPath(previous: Path, segment: Segment, end: number, state: State, stepCost: number): void {
    const cost = previous.cost + stepCost;
    if (cost < (pathsByIndex[end]?.get(state)?.cost ?? Infinity)) {
      pathsByIndex[end]?.set(state, { cost, segment, previous });
    }
  }

  await forEachBetweenTicks(tokens.keys(), start => {
    const phrases = reader.read(start);
    const markers = readMarkers(tokens, start);
    for (const [state, path] of pathsByIndex[start] ?? []) {
      for (const phrase of phrases) {
        extendPath(
          path,
          phrase.value,
          phrase.end,
          getStateAfterPhrase(phrase),
          phrase.cost + getTransitionCost(state, phrase),
        );
      }
      const allowedMarkers =
        state === 'afterBareHead' ? markers.filter(marker => !canContinueName(tokens, start, marker)) : markers;
      for (const { value, end, cost } of allowedMarkers) {
        extendPath(path, value, end, getStateAfterMarker(state, value), cost);
      }
      const wordCost =
        state === 'inSmallTalk' ? reader.getWordCost(start) - costs.smallTalkWordDiscount : costs.skippedToken;
      extendPath(path, 'smallTalk', start + 1, 'inSmallTalk', wordCost);
    }
    // Frees the candidates of the paths that no later path extends.
    pathsByIndex[start]?.clear();
  });

  const segments: Segment[] = [];
  const [cheapestPath] = [...(pathsByIndex[tokens.length]?.values() ?? [])].sort((a, b) => a.cost - b.cost);
  for (let path = cheapestPath; path?.segment; path = path.previous) {
    segments.unshift(path.segment);
  }
  return segments;
}
