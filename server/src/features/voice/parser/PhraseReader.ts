import type { Catalog } from './catalog';
import { readMarkers } from './markers';
import { NameMatcher, type NameMatch } from './NameMatcher';
import { readPrices } from './prices';
import { isSize, readQuantities, type Quantity } from './quantities';
import { selectVariants, type Candidate } from './selectVariants';
import { isPunctuation, type Reading, type Token } from './tokenize';

/** What was said about one order line. A phrase without a name completes or corrects a neighbor. */
export interface Phrase {
  nameTokens: Token[];
  quantity?: Quantity;
  /** For a phrase without a name, the words of its quantity. They can turn out to be a size. */
  quantityTokens?: Token[];
  priceVnd?: number;
  candidates: Candidate[];
}

export interface PhraseReading extends Reading<Phrase> {
  hasLeadingQuantity: boolean;
  endsWithName: boolean;
}

interface NameSpan {
  start: number;
  end: number;
  matches: NameMatch[];
  freeTextCost: number;
}

const MAX_FREE_TEXT_LENGTH = 12;

const costs = {
  matchedName: 1,
  ambiguousName: 1.8,
  freeText: 2,
  freeTextWord: 0.6,
  numberInFreeText: 1.5,
  quantityInFreeText: 3,
  markerInFreeText: 0.3,
  unitInFreeText: 0.5,
  missingName: 1.6,
  missingQuantity: 0.6,
  trailingQuantity: 0.05,
  priceOfMatchedName: 0.5,
};

/** Reads the order phrases of one transcript: [quantity] name [quantity] [price], and their fragments. */
export class PhraseReader {
  private readonly quantities: Reading<Quantity>[][];
  private readonly prices: Reading<number>[][];
  private readonly wordCosts: number[];
  private readonly matcher: NameMatcher;
  private readonly nameSpansByStart = new Map<number, NameSpan[]>();

  constructor(
    private readonly tokens: Token[],
    catalog: Catalog,
  ) {
    this.quantities = tokens.map((_token, index) => readQuantities(tokens, index, catalog.units));
    this.prices = tokens.map((_token, index) => readPrices(tokens, index, catalog.units));
    this.wordCosts = tokens.map((_token, index) => this.calculateWordCost(index));
    this.matcher = new NameMatcher(tokens, catalog, this.listNameBoundaries());
  }

  /** The cost of leaving the token at `index` uninterpreted. */
  getWordCost(index: number): number {
    return this.wordCosts[index] ?? Infinity;
  }

  read(start: number): PhraseReading[] {
    // Phrases are read in spoken order, and the matches of a whole transcript would take too much memory.
    this.nameSpansByStart.delete(start - 1);
    const leadingQuantities = this.listOrderQuantities(start);
    const phrases = [undefined, ...leadingQuantities].flatMap(leading =>
      this.getNameSpans(leading?.end ?? start).flatMap(span => this.readNamedPhrases(span, leading)),
    );
    return [...phrases, ...this.readPurchasesByValue(start), ...this.readFragments(start, leadingQuantities)].flatMap(
      phrase => [phrase, ...this.appendPrices(phrase)],
    );
  }

  private listNameBoundaries(): Set<number> {
    const startIndexes = [...this.tokens.keys()].filter(index =>
      [this.quantities[index], this.prices[index], readMarkers(this.tokens, index)].some(readings => readings?.length),
    );
    return new Set([...startIndexes, this.tokens.length]);
  }

  private listOrderQuantities(start: number): Reading<Quantity>[] {
    return (this.quantities[start] ?? []).filter(({ value }) => value.unit?.kind !== 'rating');
  }

  private calculateWordCost(index: number): number {
    const counted = (this.quantities[index] ?? []).filter(
      ({ value, cost }) => value.amount !== undefined && cost === 0,
    );
    if (counted.length > 0) {
      const hasCountUnit = counted.some(({ value }) => value.unit && !isSize(value));
      return costs.freeTextWord + (hasCountUnit ? costs.quantityInFreeText : costs.numberInFreeText);
    }
    return costs.freeTextWord + (readMarkers(this.tokens, index).length > 0 ? costs.markerInFreeText : 0);
  }

  /** The unit after a number rarely begins a name, and that of a size almost never: "2 lít" is not two of "lít". */
  private calculateUnitAsNameCost(start: number): number {
    const quantity = this.quantities[start - 1]?.find(
      ({ value, end }) => value.amount !== undefined && value.unit && end === start + 1,
    );
    if (!quantity) {
      return 0;
    }
    return isSize(quantity.value) ? costs.quantityInFreeText : costs.unitInFreeText;
  }

  private getNameSpans(start: number): NameSpan[] {
    const spans = this.nameSpansByStart.get(start) ?? this.listNameSpans(start);
    this.nameSpansByStart.set(start, spans);
    return spans;
  }

  private listNameSpans(start: number): NameSpan[] {
    const matchesByEnd = this.matcher.findMatches(start);
    const spans: NameSpan[] = [];
    let freeTextCost = costs.freeText + this.calculateUnitAsNameCost(start);
    for (const [offset, token] of this.tokens.slice(start, start + MAX_FREE_TEXT_LENGTH).entries()) {
      if (isPunctuation(token)) {
        break;
      }
      const end = start + offset + 1;
      freeTextCost += this.getWordCost(end - 1);
      spans.push({ start, end, matches: matchesByEnd.get(end) ?? [], freeTextCost });
    }
    return spans;
  }

  private readNamedPhrases(span: NameSpan, leading: Reading<Quantity> | undefined): PhraseReading[] {
    const canTrail = leading?.value.amount === undefined;
    const trailingQuantities = canTrail
      ? this.listOrderQuantities(span.end).filter(
          ({ value, cost }) =>
            value.amount !== undefined &&
            (value.unit !== undefined || cost === 0) &&
            (!leading || value.unit?.id === leading.value.unit?.id),
        )
      : [];
    return [undefined, ...trailingQuantities].map(trailing => {
      const quantity = trailing ?? leading;
      const candidates = selectVariants(span.matches, quantity?.value);
      const [best] = candidates;
      const nameCost = best
        ? (candidates.length > 1 ? costs.ambiguousName : costs.matchedName) + best.cost + best.match.cost
        : span.freeTextCost;
      return {
        value: { nameTokens: this.tokens.slice(span.start, span.end), quantity: quantity?.value, candidates },
        end: trailing?.end ?? span.end,
        cost: nameCost + (quantity?.cost ?? costs.missingQuantity) + (trailing ? costs.trailingQuantity : 0),
        hasLeadingQuantity: leading !== undefined,
        endsWithName: !trailing,
      };
    });
  }

  /** "năm ngàn rau thơm" buys by value, so an item's own price does not apply and the line is free text. */
  private readPurchasesByValue(start: number): PhraseReading[] {
    return (this.prices[start] ?? [])
      .filter(price => price.cost === 0)
      .flatMap(price =>
        this.getNameSpans(price.end).map(span => ({
          value: { nameTokens: this.tokens.slice(span.start, span.end), priceVnd: price.value, candidates: [] },
          end: span.end,
          cost: span.freeTextCost,
          hasLeadingQuantity: false,
          endsWithName: true,
        })),
      );
  }

  /** A quantity, a price, or a container with its size ("túi 3 ký"), spoken apart from the name. */
  private readFragments(start: number, quantities: Reading<Quantity>[]): PhraseReading[] {
    const createFragment = (value: Partial<Phrase>, { end, cost }: Reading<unknown>): PhraseReading => ({
      value: { nameTokens: [], candidates: [], ...value },
      end,
      cost: costs.missingName + cost,
      hasLeadingQuantity: false,
      endsWithName: false,
    });
    const sizedContainers = quantities
      .filter(({ value }) => value.unit && !isSize(value))
      .flatMap(container =>
        (this.quantities[container.end] ?? [])
          .filter(({ value }) => isSize(value))
          .map(size =>
            createFragment(
              { quantity: container.value, nameTokens: this.tokens.slice(container.end, size.end) },
              { ...size, cost: costs.freeTextWord },
            ),
          ),
      );
    return [
      ...quantities.map(quantity =>
        createFragment({ quantity: quantity.value, quantityTokens: this.tokens.slice(start, quantity.end) }, quantity),
      ),
      ...(this.prices[start] ?? []).map(price => createFragment({ priceVnd: price.value }, price)),
      ...sizedContainers,
    ];
  }

  private appendPrices(phrase: PhraseReading): PhraseReading[] {
    if (phrase.value.priceVnd !== undefined) {
      return [];
    }
    const isMatched = phrase.value.candidates.length > 0;
    // After a known name, a bare number is more likely a size that the shop does not stock.
    const prices = (this.prices[phrase.end] ?? []).filter(price => !isMatched || price.cost < 1);
    return prices.map(price => ({
      ...phrase,
      value: { ...phrase.value, priceVnd: price.value },
      end: price.end,
      cost: phrase.cost + price.cost + (isMatched ? costs.priceOfMatchedName : 0),
      endsWithName: false,
    }));
  }
}
