import type { AxiosInstance } from 'axios';
import { DEV_AGENT_TOKEN } from '../../dev/testLogin';
import { createHttpClient } from './apiClient';

/** Calls /operations/* as the agent that the dev server seeds. */
export function createAgentClient(): AxiosInstance {
  const http = createHttpClient();
  http.defaults.headers.common.Authorization = `Bearer ${DEV_AGENT_TOKEN}`;
  return http;
}
