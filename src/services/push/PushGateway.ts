import type { PushFrame } from '@tiemloc/domain';

/** Every message is only a hint to pull the change feed. None carries records. */
export type PushMessage = Exclude<PushFrame, { type: 'heartbeat' }> | { type: 'tokenRejected' };

export interface PushGateway {
  /** Receives the messages of the access token's shop. Registering the current token again does nothing. */
  register(token: string): void;
  unregister(): void;
  /** Returns the function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
