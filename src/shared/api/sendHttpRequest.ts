import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ErrorResponse } from './generated';
import { NETWORK_ERROR_CODE, type RequestError } from './RequestError';

export type RequestResult = { data: unknown; error?: undefined } | { error: RequestError; data?: undefined };

function createNetworkError(message: string): RequestResult {
  return { error: { status: null, code: NETWORK_ERROR_CODE, message } };
}

/**
 * A response that is not in our API's shape came from a proxy or a carrier's top-up page. It counts as
 * a network error, so that it can neither acknowledge nor reject an outbox entry.
 */
export async function sendHttpRequest(http: AxiosInstance, config: AxiosRequestConfig): Promise<RequestResult> {
  try {
    const { data } = await http.request<unknown>(config);
    return typeof data === 'object' && data !== null ? { data } : createNetworkError('The response body is not JSON');
  } catch (error) {
    if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
      throw error;
    }
    const { response } = error;
    return response?.data?.error?.code
      ? { error: { ...response.data.error, status: response.status } }
      : createNetworkError(error.message);
  }
}
