import { pushProtocol } from '@tiemloc/domain';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import type { Dependencies } from '../../dependencies';
import type { UpgradeHandler } from '../../http/startHttpServer';
import { closeCodes, PushConnection } from './PushConnection';
import { listenToShopChanges, type ShopChange } from './shopChangeChannel';

const MAX_FRAME_BYTES = 2048;
const MAX_CONNECTIONS_PER_SHOP = 20;
const REGISTRATION_TIMEOUT_MS = 10_000;

export interface PushServer {
  handleUpgrade: UpgradeHandler;
  stop: () => Promise<void>;
}

/** Tells the devices that are connected to this instance when their shop has changed on any instance. */
export function startPushServer(dependencies: Dependencies): PushServer {
  const webSocketServer = new WebSocketServer({ noServer: true, path: pushProtocol.path, maxPayload: MAX_FRAME_BYTES });
  const connectionsByShopId = new Map<string, Set<PushConnection>>();
  const abortController = new AbortController();

  function listConnections(): PushConnection[] {
    return [...connectionsByShopId.values()].flatMap(connections => [...connections]);
  }

  async function registerConnection(connection: PushConnection, frame: RawData): Promise<void> {
    const shopId = await connection.register(frame);
    if (shopId === undefined || connection.socket.readyState !== WebSocket.OPEN) {
      return;
    }
    const connections = connectionsByShopId.get(shopId) ?? new Set();
    if (connections.size >= MAX_CONNECTIONS_PER_SHOP) {
      connection.socket.close(closeCodes.tryAgainLater, `The shop has ${MAX_CONNECTIONS_PER_SHOP} connections`);
      return;
    }
    connectionsByShopId.set(shopId, connections.add(connection));
    connection.socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByShopId.delete(shopId);
      }
    });
    connection.send({ type: 'registered' });
  }

  function acceptSocket(socket: WebSocket): void {
    const connection = new PushConnection(dependencies, socket);
    const registrationTimer = setTimeout(() => socket.terminate(), REGISTRATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(registrationTimer));
    socket.once('message', frame => {
      clearTimeout(registrationTimer);
      void registerConnection(connection, frame);
    });
  }

  function deliverChange({ shopId, collections }: ShopChange): void {
    connectionsByShopId.get(shopId)?.forEach(connection => void connection.sendChange(collections));
  }

  /** A device pulls when it has registered again, which covers the changes that this instance missed. */
  function restartConnections(): void {
    listConnections().forEach(({ socket }) => socket.close(closeCodes.serviceRestart));
  }

  const listening = listenToShopChanges(
    dependencies,
    { onChange: deliverChange, onListening: restartConnections },
    abortController.signal,
  );
  const heartbeatTimer = setInterval(
    () => listConnections().forEach(connection => connection.sendHeartbeat()),
    pushProtocol.heartbeatIntervalMs,
  );

  return {
    handleUpgrade: (request, socket, head) => webSocketServer.handleUpgrade(request, socket, head, acceptSocket),
    stop: async () => {
      clearInterval(heartbeatTimer);
      webSocketServer.close();
      webSocketServer.clients.forEach(socket => socket.terminate());
      abortController.abort();
      await listening;
    },
  };
}
