import type { ImportPreview } from '../src/features/itemImports/schemas';
import { getSuccessBody, type ApiClient, type ApiResponse } from './ApiClient';

type FileContent = string | Uint8Array;

export function sendImportFile(client: ApiClient, body: FileContent, query = ''): Promise<ApiResponse<ImportPreview>> {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return client.sendRequest(`/item-imports/preview?${query}`, { method: 'POST', headers, body });
}

export async function previewFile(client: ApiClient, content: FileContent, query?: string): Promise<ImportPreview> {
  return getSuccessBody(await sendImportFile(client, content, query));
}

/** Previews a file of at most one batch, applies it, and returns the preview. */
export async function importFile(client: ApiClient, content: FileContent): Promise<ImportPreview> {
  const preview = await previewFile(client, content);
  getSuccessBody(await client.post('/item-imports', { items: preview.items }));
  return preview;
}
