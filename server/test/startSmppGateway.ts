import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import smpp, { type Pdu, type Session } from 'smpp';
import { onTestFinished } from 'vitest';
import { productionEnvironment } from './productionEnvironment';

export const { SMPP_PASSWORD } = productionEnvironment;

export interface SmppGateway {
  url: string;
  sessions: Session[];
  /** Every request received, in order. */
  requests: Pdu[];
  /** Replace it to simulate a fault. */
  handleSubmit: (session: Session, request: Pdu) => void;
  stop: () => Promise<void>;
}

export function acceptRequest(session: Session, request: Pdu): void {
  session.send(request.response());
}

/** Starts the smpp package's own server on loopback, for the duration of the current test. */
export async function startSmppGateway(): Promise<SmppGateway> {
  const server = smpp.createServer(session => {
    session.on('error', () => session.destroy());
    session.on('pdu', (request: Pdu) => gateway.requests.push(request));
    session.on('bind_transmitter', (request: Pdu) =>
      session.send(
        request.response({ command_status: request.password === SMPP_PASSWORD ? 0 : smpp.errors.ESME_RINVPASWD }),
      ),
    );
    session.on('submit_sm', (request: Pdu) => gateway.handleSubmit(session, request));
    session.on('unbind', (request: Pdu) => acceptRequest(session, request));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway: SmppGateway = {
    url: `smpp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sessions: server.sessions,
    requests: [],
    handleSubmit: acceptRequest,
    stop: async () => {
      server.sessions.forEach(session => session.destroy());
      await once(server.close(), 'close');
    },
  };
  onTestFinished(gateway.stop);
  return gateway;
}
