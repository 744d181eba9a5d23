import { itemImportLimits } from '@tiemloc/domain';
import type { AxiosRequestConfig } from 'axios';
import { Buffer } from 'buffer';
import type { PickedDocument } from '../../../services/documentPicker/DocumentPicker';
import type { ColumnMapping, ImportBatch, ImportItem, ImportPreview } from '../../api/generated';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';

/** A file of some megabytes takes longer than an ordinary request on a slow link. */
const IMPORT_TIMEOUT_MS = 3 * 60_000;

/** The generated endpoints have a fixed timeout. Rejects with a RequestError, as they do. */
function postImportRequest(config: AxiosRequestConfig): AppThunk<Promise<unknown>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const { data, error } = await apiClient.request({ ...config, method: 'POST', timeout: IMPORT_TIMEOUT_MS });
    if (error) {
      throw Object.assign(new Error(error.message), error);
    }
    return data;
  };
}

export function previewItemImport(document: PickedDocument, mapping?: ColumnMapping): AppThunk<Promise<ImportPreview>> {
  return async dispatch => {
    // The server can match only the items that it has received.
    await dispatch(synchronize());
    const preview = await dispatch(
      postImportRequest({
        url: '/item-imports/preview',
        params: mapping,
        headers: { 'Content-Type': 'application/octet-stream' },
        data: Buffer.from(document.base64, 'base64'),
      }),
    );
    return preview as ImportPreview;
  };
}

/** Reports the number of saved items after each batch. Sending an item again changes nothing. */
export function importItems(items: ImportItem[], onProgress: (savedCount: number) => void): AppThunk<Promise<void>> {
  return async dispatch => {
    for (let offset = 0; offset < items.length; offset += itemImportLimits.itemsPerBatch) {
      const batch: ImportBatch = { items: items.slice(offset, offset + itemImportLimits.itemsPerBatch) };
      await dispatch(postImportRequest({ url: '/item-imports', data: batch }));
      await dispatch(synchronize());
      onProgress(offset + batch.items.length);
    }
  };
}
