import type { CatalogName } from './catalog';
import { appendToGroup } from './Lexicon';
import { listStandaloneTerms } from './matchStrength';
import type { Term } from './nameTerms';

/**
 * Finds names by their term keys, in the order in which they were added. A posting is the index of a name, so that
 * lists are intersected without reading their names.
 */
export class NameIndex {
  private readonly names: CatalogName[] = [];
  private readonly postingsByKey = new Map<string, number[]>();
  private readonly standalonePostingsByKey = new Map<string, number[]>();

  get keyCount(): number {
    return this.postingsByKey.size;
  }

  /** Returns the terms whose keys no earlier term had. */
  addName(name: CatalogName): Term[] {
    const posting = this.names.push(name) - 1;
    const newTerms: Term[] = [];
    for (const term of name.terms) {
      const postings = this.postingsByKey.get(term.key);
      if (!postings) {
        this.postingsByKey.set(term.key, [posting]);
        newTerms.push(term);
      } else if (postings.at(-1) !== posting) {
        postings.push(posting);
      }
    }
    listStandaloneTerms(name.terms).forEach(({ key }) => appendToGroup(this.standalonePostingsByKey, key, posting));
    return newTerms;
  }

  hasKey(key: string): boolean {
    return this.postingsByKey.has(key);
  }

  getName(posting: number): CatalogName {
    const name = this.names[posting];
    if (!name) {
      throw new RangeError(`No name has posting ${posting}`);
    }
    return name;
  }

  /** Returns the postings of the names that contain `key`. */
  getPostings(key: string): readonly number[] {
    return this.postingsByKey.get(key) ?? [];
  }

  /** Returns the postings of the names that `key` may identify without another term. */
  getStandalonePostings(key: string): readonly number[] {
    return this.standalonePostingsByKey.get(key) ?? [];
  }

  /** Returns the names that contain `key` and are in one of `postingLists`. */
  listNames(key: string, postingLists: (readonly number[])[]): CatalogName[] {
    const isListed = new Uint8Array(this.names.length);
    for (const postings of postingLists) {
      postings.forEach(posting => (isListed[posting] = 1));
    }
    return this.getPostings(key)
      .filter(posting => isListed[posting])
      .map(posting => this.getName(posting));
  }
}
