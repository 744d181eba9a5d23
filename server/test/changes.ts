import type { ChangePage, ChangesQuery } from '../src/features/changes/schemas';
import { getSuccessBody, type ApiClient } from './ApiClient';

/** Pass the previous page to receive only what changed after it. */
export async function pullChanges(
  client: ApiClient,
  { cursor, saleCursor }: ChangesQuery = { cursor: 0, saleCursor: 0 },
): Promise<ChangePage> {
  return getSuccessBody(await client.get<ChangePage>(`/changes?cursor=${cursor}&saleCursor=${saleCursor}`));
}
