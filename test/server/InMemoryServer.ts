import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { CatalogProduct, Voucher } from '../../src/shared/api/generated';
import { handlers } from './handlers';
import { matchRoute } from './matchRoute';
import { HttpError, type EndpointName, type RequestContext, type User } from './types';

/** `dropRequest` fails before the handler runs, and `dropResponse` after it. */
export type Fault = 'dropRequest' | 'dropResponse' | HttpError;

/** A handler that returns a Buffer responds with a file. */
function encodeBody(request: InternalAxiosRequestConfig, body: unknown): Pick<AxiosResponse, 'headers' | 'data'> {
  if (Buffer.isBuffer(body)) {
    return { headers: { 'content-type': 'application/octet-stream' }, data: body };
  }
  const json = JSON.stringify(body);
  return {
    headers: { 'content-type': 'application/json' },
    data: request.responseType === 'arraybuffer' ? Buffer.from(json) : json,
  };
}

/** The API in memory, behind an axios adapter. e2e/contract holds it to the real server's behavior. */
export class InMemoryServer {
  readonly clock = new FakeClock();
  readonly catalogProducts = new Map<string, CatalogProduct>();
  readonly vouchersByCode = new Map<string, Voucher>();
  readonly codesByPhone = new Map<string, string>();
  readonly usersByPhone = new Map<string, User>();
  readonly usersByAccessToken = new Map<string, User>();
  readonly usersByRefreshToken = new Map<string, User>();
  /** Every request received, in order. */
  readonly requestLog: EndpointName[] = [];
  /** Decides whether a request fails. */
  findFault: (endpoint: EndpointName) => Fault | undefined = () => undefined;

  /** Fails the next request to `failingEndpoint`, and no other. */
  failOnce(failingEndpoint: EndpointName, fault: Fault): void {
    this.findFault = endpoint => {
      if (endpoint !== failingEndpoint) {
        return undefined;
      }
      this.findFault = () => undefined;
      return fault;
    };
  }

  readonly adapter: AxiosAdapter = async request => {
    // A real response never arrives in the tick of its request.
    await Promise.resolve();
    const createResponse = (status: number, body: unknown): AxiosResponse => ({
      status,
      statusText: '',
      config: request,
      ...encodeBody(request, body),
    });
    try {
      return createResponse(200, await this.handleRequest(request));
    } catch (error) {
      if (error instanceof HttpError) {
        const body = {
          error: { code: error.code, message: error.message, details: error.details },
          requestId: 'in-memory',
        };
        throw new AxiosError(error.message, undefined, request, undefined, createResponse(error.status, body));
      }
      throw error;
    }
  };

  private handleRequest(request: InternalAxiosRequestConfig): unknown {
    const { endpoint, requiresToken, args } = matchRoute(request);
    this.requestLog.push(endpoint);
    const fault = this.findFault(endpoint);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    if (fault === 'dropRequest' || fault instanceof HttpError) {
      throw fault === 'dropRequest' ? networkError : fault;
    }
    const handler = handlers[endpoint] as ((args: object, context: RequestContext) => unknown) | undefined;
    if (!handler) {
      throw new Error(`The in-memory server has no handler for ${endpoint}`);
    }
    const user = this.usersByAccessToken.get(String(request.headers.Authorization).replace('Bearer ', ''));
    if (requiresToken && !user) {
      throw new HttpError(401, 'unauthorized');
    }
    const result = handler(args, createRequestContext(this, user));
    if (fault === 'dropResponse') {
      throw networkError;
    }
    return result;
  }
}

function createRequestContext(server: InMemoryServer, user: User | undefined): RequestContext {
  return {
    server,
    get user() {
      if (!user) {
        throw new HttpError(401, 'unauthorized');
      }
      return user;
    },
    get shop() {
      if (!this.user.shop) {
        throw new HttpError(403, 'shop_required');
      }
      return this.user.shop;
    },
  };
}
