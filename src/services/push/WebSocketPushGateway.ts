import { pushProtocol, type PushFrame } from '@tiemloc/domain';
import { calculateRetryDelayMs } from '../../shared/sync/createRetryScheduler';
import type { PushGateway, PushMessage } from './PushGateway';

/** A mobile network can drop a connection without closing it. Two missed heartbeats count as a failure. */
const IDLE_TIMEOUT_MS = pushProtocol.heartbeatIntervalMs * 2 + 10_000;

/** The token travels in the first frame, because proxies log URLs. */
export class WebSocketPushGateway implements PushGateway {
  private readonly url: string;
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private token: string | undefined;
  private socket: WebSocket | undefined;
  /** The idle timeout while a socket exists, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(apiUrl: string) {
    this.url = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + pushProtocol.path;
  }

  register(token: string): void {
    if (token !== this.token) {
      this.unregister();
      this.token = token;
      this.openSocket();
    }
  }

  unregister(): void {
    this.token = undefined;
    this.failureCount = 0;
    this.closeSocket();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  private openSocket(): void {
    const socket = new WebSocket(this.url);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data as string) as PushFrame);
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === pushProtocol.unauthorizedCloseCode) {
        this.emitMessage({ type: 'tokenRejected' });
      }
    };
    this.socket = socket;
    this.restartIdleTimer();
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      // On Android, close() does not cancel a handshake. The server ends that socket, because it never sends a token.
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private handleFrame(frame: PushFrame): void {
    this.failureCount = 0;
    this.restartIdleTimer();
    if (frame.type !== 'heartbeat') {
      this.emitMessage(frame);
    }
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.failureCount += 1;
    this.timer = setTimeout(() => this.openSocket(), calculateRetryDelayMs(this.failureCount, Math.random()));
  }

  private emitMessage(message: PushMessage): void {
    this.handlers.forEach(handler => handler(message));
  }
}
