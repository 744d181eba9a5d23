/** The app in process, or a running server. */
export interface RequestTarget {
  request(path: string, init: RequestInit, bindings: object): Response | Promise<Response>;
}

export interface ApiResponse<Body = unknown> {
  status: number;
  /** Parsed when the response is JSON, and a Buffer otherwise. */
  body: Body;
}

export interface ApiClientOptions {
  getToken?: () => string | Promise<string>;
  clientAddress?: string;
}

/** Calls the app through all of its middleware. */
export class ApiClient {
  constructor(
    private readonly target: RequestTarget,
    private readonly options: ApiClientOptions = {},
  ) {}

  get<Body>(path: string, headers?: Record<string, string>): Promise<ApiResponse<Body>> {
    return this.sendJson('GET', path, undefined, headers);
  }

  post<Body>(path: string, body?: unknown, headers?: Record<string, string>): Promise<ApiResponse<Body>> {
    return this.sendJson('POST', path, body, headers);
  }

  put<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.sendJson('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.sendJson('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.sendJson('DELETE', path);
  }

  sendJson<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<ApiResponse<Body>> {
    return this.sendRequest(path, {
      method,
      headers: { ...(body === undefined ? {} : { 'Content-Type': 'application/json' }), ...headers },
      body: JSON.stringify(body),
    });
  }

  /** For a body that is not JSON. */
  async sendRequest<Body>(path: string, init: RequestInit): Promise<ApiResponse<Body>> {
    const { getToken, clientAddress = '127.0.0.1' } = this.options;
    const headers = new Headers(init.headers);
    if (getToken) {
      headers.set('Authorization', `Bearer ${await getToken()}`);
    }
    const bindings = { incoming: { socket: { remoteAddress: clientAddress } } };
    const response = await this.target.request(path, { ...init, headers }, bindings);
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: body as Body };
  }
}

/** Returns the body of a request that prepares a test, and throws when that request failed. */
export function getSuccessBody<Body>({ status, body }: ApiResponse<Body>): Body {
  if (status !== 200) {
    throw new Error(`Expected status 200, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
