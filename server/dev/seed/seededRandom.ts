import { createHash } from 'node:crypto';

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Returns the same UUID for the same `name`, which makes a repeated seed a replay. */
export function createSeededId(name: string): string {
  return hashText(name)
    .toString('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}

/** Yields the same sequence for the same `seed`. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + (hashText(`${this.seed}/${this.counter++}`).readUIntBE(0, 6) % (max - min + 1));
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[this.getInteger(0, elements.length - 1)];
    if (element === undefined) {
      throw new Error('elements must not be empty');
    }
    return element;
  }
}
