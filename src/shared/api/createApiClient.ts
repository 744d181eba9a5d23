import axios, { type AxiosRequestConfig } from 'axios';
import type { Dependencies } from '../../dependencies';
import type { Credentials } from '../../services/tokenStorage/TokenStorage';
import type { RefreshRequest, Tokens } from './generated';
import { sendHttpRequest, type RequestResult } from './sendHttpRequest';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient {
  /** Sends the request with the access token, and refreshes the token once if the server rejects it. */
  request(config: AxiosRequestConfig): Promise<RequestResult>;
  setCredentials(credentials: Credentials | null): void;
  getAccessToken(): string | undefined;
}

export function createApiClient(
  { apiUrl, httpAdapter, tokenStorage, crashReporter }: Dependencies,
  onSessionExpired: () => void,
): ApiClient {
  const http = axios.create({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
  let credentials: Credentials | null = null;
  let pendingRefresh: Promise<RequestResult> | null = null;

  function sendWithToken(config: AxiosRequestConfig): Promise<RequestResult> {
    const authorization = credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {};
    return sendHttpRequest(http, { ...config, headers: { ...config.headers, ...authorization } });
  }

  /** A failed keychain write must not stop uploads. The stored refresh token is valid until its successor is used. */
  async function storeTokens(expiredCredentials: Credentials, tokens: Tokens): Promise<Credentials> {
    const refreshedCredentials = { ...expiredCredentials, ...tokens };
    try {
      await tokenStorage.save(refreshedCredentials);
      return refreshedCredentials;
    } catch (error) {
      crashReporter.report(error);
      return { ...expiredCredentials, accessToken: tokens.accessToken };
    }
  }

  async function refreshTokens(expiredCredentials: Credentials): Promise<RequestResult> {
    const data: RefreshRequest = { refreshToken: expiredCredentials.refreshToken };
    const result = await sendHttpRequest(http, { method: 'POST', url: '/auth/refresh', data });
    const hasSessionChanged = credentials !== expiredCredentials;
    if (hasSessionChanged) {
      return result;
    }
    if (result.error?.status === 401) {
      onSessionExpired();
    } else if (!result.error) {
      const refreshedCredentials = await storeTokens(expiredCredentials, result.data as Tokens);
      // The owner may have signed out during the write.
      if (credentials === expiredCredentials) {
        credentials = refreshedCredentials;
      }
    }
    return result;
  }

  return {
    async request(config) {
      const usedCredentials = credentials;
      const result = await sendWithToken(config);
      if (result.error?.code !== 'unauthorized' || usedCredentials === null) {
        return result;
      }
      if (credentials === usedCredentials) {
        pendingRefresh ??= refreshTokens(usedCredentials).finally(() => {
          pendingRefresh = null;
        });
        const refreshResult = await pendingRefresh;
        if (refreshResult.error) {
          return refreshResult;
        }
      }
      // A request is never repeated with the token of another user.
      return credentials?.userId === usedCredentials.userId ? sendWithToken(config) : result;
    },

    setCredentials(nextCredentials) {
      credentials = nextCredentials;
    },

    getAccessToken: () => credentials?.accessToken,
  };
}
