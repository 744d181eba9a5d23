import { pushProtocol, type PushFrame } from '@tiemloc/domain';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../http/describeError';
import { findIdentity } from '../auth/authenticate';

export const closeCodes = { internalError: 1011, serviceRestart: 1012, tryAgainLater: 1013 } as const;

const registrationSchema = z.object({ token: z.string() });

/** Returns an empty string for a malformed frame. */
function readToken(frame: RawData): string {
  try {
    return registrationSchema.parse(JSON.parse((frame as Buffer).toString())).token;
  } catch {
    return '';
  }
}

/** One device's socket. */
export class PushConnection {
  private token = '';
  private hasAnsweredPing = true;

  constructor(
    private readonly dependencies: Dependencies,
    readonly socket: WebSocket,
  ) {
    socket.on('pong', () => (this.hasAnsweredPing = true));
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', error => dependencies.logger.debug({ reason: error.message }, 'Push socket failed'));
  }

  /** Resolves to the token's shop, or closes the socket and resolves to undefined. */
  register(frame: RawData): Promise<string | undefined> {
    this.token = readToken(frame);
    return this.authorize();
  }

  /** Checks the token again, so that a device that signed out or whose account is locked receives nothing. */
  async sendChange(collections: string[]): Promise<void> {
    if (await this.authorize()) {
      this.send({ type: 'changed', collections });
    }
  }

  /** The ping detects a dead client. The frame lets the client, which cannot observe pings, detect a dead server. */
  sendHeartbeat(): void {
    if (!this.hasAnsweredPing) {
      this.socket.terminate();
      return;
    }
    this.hasAnsweredPing = false;
    this.socket.ping();
    this.send({ type: 'heartbeat' });
  }

  send(frame: PushFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  private async authorize(): Promise<string | undefined> {
    try {
      const shopId = (await findIdentity(this.dependencies, this.token))?.shopId ?? undefined;
      if (shopId === undefined) {
        this.socket.close(pushProtocol.unauthorizedCloseCode, 'token must be a valid access token of a shop');
      }
      return shopId;
    } catch (error) {
      this.dependencies.logger.error({ error: describeError(error as Error) }, 'Push authorization failed');
      this.socket.close(closeCodes.internalError);
      return undefined;
    }
  }
}
