import { appendToGroup } from './Lexicon';
import type { Term } from './nameTerms';

/** Every other field follows from these and from the token's text. */
function hasSameContext(first: Term, second: Term): boolean {
  return (
    first.key === second.key &&
    first.role === second.role &&
    first.isProperNoun === second.isProperNoun &&
    first.isBrand === second.isBrand &&
    first.size?.unit === second.size?.unit &&
    first.token.prefix === second.token.prefix &&
    first.token.isToneless === second.token.isToneless
  );
}

/** Lets names share their equal terms, which would otherwise take most of a catalog's memory. */
export class TermPool {
  private readonly termsByText = new Map<string, Term[]>();

  internTerm(term: Term): Term {
    const pooledTerm = this.termsByText.get(term.token.text)?.find(other => hasSameContext(other, term));
    if (!pooledTerm) {
      appendToGroup(this.termsByText, term.token.text, term);
    }
    return pooledTerm ?? term;
  }
}
