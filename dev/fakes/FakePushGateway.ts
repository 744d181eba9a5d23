import type { PushGateway, PushMessage } from '../../src/services/push/PushGateway';

/** Emits order and chat events on demand, while a token is registered. */
export class FakePushGateway implements PushGateway {
  token: string | undefined;
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private wrappedGateway: PushGateway | undefined;

  /** Also registers with `gateway` and forwards its messages. */
  wrapGateway(gateway: PushGateway): void {
    this.wrappedGateway = gateway;
    gateway.onMessage(message => this.emitMessage(message));
  }

  register(token: string): void {
    this.token = token;
    this.wrappedGateway?.register(token);
  }

  unregister(): void {
    this.token = undefined;
    this.wrappedGateway?.unregister();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitMessage(message: PushMessage): void {
    if (this.token !== undefined) {
      this.handlers.forEach(handler => handler(message));
    }
  }

  emitOrderEvent(): void {
    this.emitMessage({ type: 'changed', collections: ['purchaseOrders'] });
  }

  emitChatEvent(): void {
    this.emitMessage({ type: 'changed', collections: ['tickets', 'ticketMessages'] });
  }
}
