import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { App } from './createHttpApp';

/** Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface RunningServer {
  url: string;
  /** Stops accepting connections and waits for the requests in progress. */
  stop: () => Promise<void>;
}

export type UpgradeHandler = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

export async function startHttpServer(
  app: App,
  { host, port }: ListenAddress,
  handleUpgrade?: UpgradeHandler,
): Promise<RunningServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  if (handleUpgrade) {
    server.on('upgrade', handleUpgrade);
  }
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      // close() ends only the connections that are idle when it is called.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
