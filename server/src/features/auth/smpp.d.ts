/** The part of smpp 0.5 that this server uses. The package ships no types. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server } from 'node:net';

  export type PduFields = Record<string, unknown>;

  export interface Pdu extends PduFields {
    command: string;
    command_status: number;
    response(fields?: PduFields): Pdu;
  }

  export interface Session extends EventEmitter {
    /** Returns false, without calling `onResponse`, when the socket is not writable. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    close(onClose?: () => void): void;
    destroy(onClose?: () => void): void;
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu;
    TON: Record<'INTERNATIONAL' | 'ALPHANUMERIC', number>;
    NPI: Record<'UNKNOWN' | 'ISDN', number>;
    errors: Record<string, number>;
    connect(options: { url: string; auto_enquire_link_period?: number }): Session;
    createServer(onSession: (session: Session) => void): Server & { sessions: Session[] };
  };
  export default smpp;
}
