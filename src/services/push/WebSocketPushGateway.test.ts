import type { PushMessage } from './PushGateway';
import { WebSocketPushGateway } from './WebSocketPushGateway';

let sockets: FakeWebSocket[] = [];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function registerGateway(): { gateway: WebSocketPushGateway; messages: PushMessage[] } {
  const gateway = new WebSocketPushGateway('https://api.example');
  const messages: PushMessage[] = [];
  gateway.onMessage(message => messages.push(message));
  gateway.register('token-1');
  return { gateway, messages };
}

const receiveFrame = (frame: object): void => sockets.at(-1)?.onmessage?.({ data: JSON.stringify(frame) });
const receiveClose = (code = 1006): void => sockets.at(-1)?.onclose?.({ code });

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token in the first frame, and not in the URL', () => {
  registerGateway();

  sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe('wss://api.example/push');
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('emits changes and omits heartbeats', () => {
  const { messages } = registerGateway();

  receiveFrame({ type: 'heartbeat' });
  receiveFrame({ type: 'changed', collections: ['tickets'] });

  expect(messages).toEqual([{ type: 'changed', collections: ['tickets'] }]);
});

test('emits tokenRejected for close code 4401', () => {
  const { messages } = registerGateway();

  receiveClose(4401);

  expect(messages).toEqual([{ type: 'tokenRejected' }]);
});

test('doubles the reconnect delay after each failure', () => {
  registerGateway();

  const delaysMs = [1, 2, 3].map(() => {
    const closedAtMs = jest.now();
    receiveClose();
    jest.advanceTimersToNextTimer();
    return jest.now() - closedAtMs;
  });

  expect(delaysMs).toEqual([500, 1000, 2000]);
});

test('replaces a socket that is idle for 60 s', () => {
  registerGateway();

  jest.advanceTimersByTime(60_500);

  expect(sockets).toHaveLength(2);
});

test('keeps a socket that receives heartbeats', () => {
  registerGateway();

  jest.advanceTimersByTime(50_000);
  receiveFrame({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(sockets).toHaveLength(1);
});

test('keeps the socket when the same token is registered again', () => {
  registerGateway().gateway.register('token-1');

  expect(sockets).toHaveLength(1);
});

test('does not reconnect after unregister', () => {
  const { gateway } = registerGateway();
  receiveClose();

  gateway.unregister();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
