import { ApiError } from '../../http/ApiError';

/** A search lists the products whose name starts with the query, then those that match it word by word. */
export type MatchKind = 'name' | 'words';

/** The last product of the previous page. */
export interface CatalogCursor {
  matchKind: MatchKind;
  popularity: number;
  id: string;
}

const CURSOR_PATTERN = /^(name|words)_(\d{1,10})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function formatCursor({ matchKind, popularity, id }: CatalogCursor): string {
  return `${matchKind}_${popularity}_${id}`;
}

export function parseCursor(text: string): CatalogCursor {
  const [, matchKind, popularity, id] = CURSOR_PATTERN.exec(text) ?? [];
  if (id === undefined) {
    throw new ApiError(400, 'invalid_cursor', 'cursor must be the nextCursor of a previous response');
  }
  return { matchKind: matchKind as MatchKind, popularity: Number(popularity), id };
}
