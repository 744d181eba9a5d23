import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from './createApiClient';
import type { RequestError } from './RequestError';

/** The request description that generated.ts produces. */
interface EndpointRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, RequestError> = ({ body, ...request }, { extra }) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  return apiClient.request({ ...request, data: body });
};

export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
