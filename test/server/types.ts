import type { api } from '../../src/shared/api/generated';
import type { InMemoryServer } from './InMemoryServer';
import type { ShopData } from './ShopData';

type Endpoints = typeof api.endpoints;
export type EndpointName = keyof Endpoints;
export type EndpointArgs<Name extends EndpointName> = Endpoints[Name]['Types']['QueryArg'];
export type EndpointResult<Name extends EndpointName> = Endpoints[Name]['Types']['ResultType'];

export interface User {
  id: string;
  phone: string;
  signInCount: number;
  shop?: ShopData;
}

export interface RequestContext {
  server: InMemoryServer;
  /** Reading it throws 401 without a valid access token. */
  user: User;
  /** Reading it throws 403 when the user has no shop. */
  shop: ShopData;
}

/** Handlers receive the same arguments as the app's generated endpoints, and return the same results. A file is a Buffer. */
export type Handlers = {
  [Name in EndpointName]?: (
    args: EndpointArgs<Name>,
    context: RequestContext,
  ) => EndpointResult<Name> extends Blob ? Buffer : EndpointResult<Name> | Promise<EndpointResult<Name>>;
};

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details?: object,
  ) {
    super(`${status} ${code}`);
  }
}
