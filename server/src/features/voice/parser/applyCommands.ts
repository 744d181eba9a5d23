import { forEachBetweenTicks } from '../../../forEachBetweenTicks';
import type { Catalog } from './catalog';
import type { Marker } from './markers';
import { attachFragments, mergePhrases } from './mergePhrases';
import type { Phrase } from './PhraseReader';
import { isPhrase, type Segment } from './splitSegments';

function hasSameItem(line: Phrase, reference: Phrase): boolean {
  return line.candidates.some(({ variant }) =>
    reference.candidates.some(candidate => candidate.variant.item === variant.item),
  );
}

function containsName(line: Phrase, { nameTokens }: Phrase): boolean {
  return nameTokens.length > 0 && nameTokens.every(({ word }) => line.nameTokens.some(token => token.word === word));
}

/** Returns -1 when no line fits. A reference without a name means the latest line. */
function findNamedLineIndex(lines: Phrase[], reference: Phrase): number {
  if (reference.nameTokens.length === 0) {
    return lines.length - 1;
  }
  const index = lines.map(line => hasSameItem(line, reference)).lastIndexOf(true);
  return index === -1 ? lines.map(line => containsName(line, reference)).lastIndexOf(true) : index;
}

/** The lines of an order while its corrections and cancellations are applied in spoken order. */
class Order {
  lines: Phrase[] = [];
  /** The line that a correction replaces unless it names another. */
  private latestIndex = -1;

  constructor(private readonly catalog: Catalog) {}

  add(phrase: Phrase): void {
    this.latestIndex = this.lines.push(phrase) - 1;
  }

  correct(correction: Phrase): void {
    const namedIndex =
      correction.candidates.length === 1 ? this.lines.map(line => hasSameItem(line, correction)).lastIndexOf(true) : -1;
    this.latestIndex = namedIndex === -1 ? this.latestIndex : namedIndex;
    const line = this.lines[this.latestIndex];
    if (line) {
      this.lines[this.latestIndex] = mergePhrases(line, correction, this.catalog);
    } else {
      this.add(correction);
    }
  }

  /** Removes the line when nothing remains of it. */
  changeAmount(reference: Phrase, difference: number): void {
    const index = findNamedLineIndex(this.lines, reference);
    const line = this.lines[index];
    if (!line) {
      return;
    }
    const quantity = { amount: (line.quantity?.amount ?? 1) + difference, unit: line.quantity?.unit };
    if (quantity.amount > 0) {
      this.lines[index] = mergePhrases(line, { nameTokens: [], candidates: [], quantity }, this.catalog);
    } else {
      this.lines.splice(index, 1);
      this.latestIndex = -1;
    }
  }

  /** "…, nến thì bỏ đi" repeats the name before the command, so both mentions go. */
  cancelLatest(): void {
    const line = this.lines.pop();
    if (line && line.quantity?.amount === undefined && line.nameTokens.length > 0) {
      this.changeAmount(line, -Infinity);
    }
    this.latestIndex = -1;
  }
}

function applyPhrase(order: Order, command: Marker | undefined, phrase: Phrase): void {
  const amount = phrase.quantity?.amount;
  // "à không lấy X" cancels X when it is in the order, and otherwise asks for X instead.
  const retractsLine =
    command === 'retraction' && amount === undefined && findNamedLineIndex(order.lines, phrase) !== -1;
  if (command === 'correction' || (command === 'retraction' && !retractsLine)) {
    order.correct(phrase);
  } else if (command === 'cancellation' || command === 'reduction' || retractsLine) {
    order.changeAmount(phrase, -(amount ?? Infinity));
  } else if (command === 'addition' && phrase.nameTokens.length === 0 && order.lines.length > 0 && phrase.quantity) {
    order.changeAmount(phrase, amount ?? 1);
  } else {
    order.add(phrase);
  }
}

/** Applies each command to the phrase that follows it, and returns the lines that remain. */
export async function applyCommands(segments: Segment[], catalog: Catalog): Promise<Phrase[]> {
  const order = new Order(catalog);
  let command: Marker | undefined;
  await forEachBetweenTicks(segments, segment => {
    if (isPhrase(segment)) {
      applyPhrase(order, command, segment);
      command = undefined;
    } else if (segment === 'reset') {
      order.lines = [];
    } else if (segment !== 'particle') {
      if (command === 'cancellation' && segment !== 'cancellation') {
        order.cancelLatest();
        command = undefined;
      }
      command = segment === 'request' || segment === 'separator' ? command : segment;
    }
  });
  if (command === 'cancellation' || command === 'retraction') {
    order.cancelLatest();
  }
  return attachFragments(order.lines, catalog);
}
