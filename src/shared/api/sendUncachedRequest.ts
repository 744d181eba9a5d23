import type { AxiosRequestConfig } from 'axios';
import type { AppThunk } from '../redux/AppThunk';

/**
 * For a response that must stay out of the endpoints' cache, which freezes every object and holds it for a minute.
 * Rejects with a RequestError, as the endpoints do.
 */
export function sendUncachedRequest<Body>(config: AxiosRequestConfig): AppThunk<Promise<Body>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const { data, error } = await apiClient.request(config);
    if (error) {
      throw Object.assign(new Error(error.message), error);
    }
    return data as Body;
  };
}
