import type { AxiosResponseTransformer } from 'axios';
import { Buffer } from 'buffer';
import type { FileContent } from '../../services/fileSharing/FileSharing';
import type { AppThunk } from '../redux/AppThunk';

type DownloadedBody = Omit<FileContent, 'name'>;

/** Error responses are JSON. An HTML page comes from a proxy, and null makes it a network error. */
const decodeBody: AxiosResponseTransformer = (data: ArrayBuffer, headers, status = 0): unknown => {
  const mimeType = String(headers['content-type']).split(';')[0] ?? '';
  const bytes = Buffer.from(data);
  if (status >= 400) {
    return mimeType === 'application/json' ? JSON.parse(bytes.toString()) : null;
  }
  return mimeType === 'text/html' ? null : ({ mimeType, base64: bytes.toString('base64') } satisfies DownloadedBody);
};

/** For routes that return a file, which the generated endpoints cannot read. Rejects with a RequestError, as they do. */
export function downloadFile(
  name: string,
  url: string,
  params?: object,
  timeoutMs?: number,
): AppThunk<Promise<FileContent>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const { data, error } = await apiClient.request({
      url,
      params,
      timeout: timeoutMs,
      responseType: 'arraybuffer',
      transformResponse: decodeBody,
    });
    if (error) {
      throw Object.assign(new Error(error.message), error);
    }
    return { name, ...(data as DownloadedBody) };
  };
}
