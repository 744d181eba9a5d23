import type { AxiosResponseTransformer } from 'axios';
import { Buffer } from 'buffer';
import type { FileContent } from '../../services/fileSharing/FileSharing';
import type { AppThunk } from '../redux/AppThunk';
import { sendUncachedRequest } from './sendUncachedRequest';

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

/** For routes that return a file, which the generated endpoints cannot read. */
export function downloadFile(
  name: string,
  url: string,
  params?: object,
  timeoutMs?: number,
): AppThunk<Promise<FileContent>> {
  return async dispatch => {
    const config = { url, params, timeout: timeoutMs, transformResponse: decodeBody };
    return {
      name,
      ...(await dispatch(sendUncachedRequest<DownloadedBody>({ ...config, responseType: 'arraybuffer' }))),
    };
  };
}
