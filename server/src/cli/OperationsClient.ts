import { z } from 'zod';
import { parseEnvironment } from '../environment';
import { errorResponseSchema } from '../http/routeParts';

const REQUEST_TIMEOUT_MS = 60_000;

const clientEnvironmentSchema = z.object({
  OPERATIONS_URL: z.url({ protocol: /^https?$/, error: "Expected the server's http(s):// URL" }),
  OPERATIONS_TOKEN: z.string().regex(/^[\w.-]+$/, 'Expected the token that "agents create" printed'),
});

export interface RequestOptions {
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
}

function createResponseError(response: Response, body: unknown): Error {
  const { data } = errorResponseSchema.safeParse(body);
  return new Error(
    data
      ? `${data.error.message} (${response.status} ${data.error.code}, request ${data.requestId})`
      : `Unexpected ${response.status} response from ${response.url}; check OPERATIONS_URL`,
  );
}

/** Reads its settings at the first request, so that --help and the database commands need none. */
export class OperationsClient {
  constructor(private readonly environment: NodeJS.ProcessEnv) {}

  async request<Body>(method: string, path: string, { query = {}, headers, body }: RequestOptions = {}): Promise<Body> {
    const { OPERATIONS_URL, OPERATIONS_TOKEN } = parseEnvironment(clientEnvironmentSchema, this.environment);
    const url = new URL(OPERATIONS_URL.replace(/\/$/, '') + path);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        url.searchParams.set(name, String(value));
      }
    }
    const response = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${OPERATIONS_TOKEN}`, 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new Error(`No response from ${url.origin}; check OPERATIONS_URL and that the server is running`, { cause });
    });
    const responseBody: unknown = await response.json().catch(() => undefined);
    if (!response.ok || responseBody === undefined) {
      throw createResponseError(response, responseBody);
    }
    return responseBody as Body;
  }
}
