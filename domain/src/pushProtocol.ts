export const pushProtocol = {
  path: '/push',
  heartbeatIntervalMs: 25_000,
  /** The WebSocket close code for an access token that is invalid, expired or revoked. */
  unauthorizedCloseCode: 4401,
} as const;

/** What the server sends. The client sends one frame, `{ "token": "<access token>" }`. */
export type PushFrame = { type: 'registered' } | { type: 'heartbeat' } | { type: 'changed'; collections: string[] };
