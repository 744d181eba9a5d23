import smpp, { type Pdu, type PduFields, type Session } from 'smpp';
import { sendSmppRequest } from './sendSmppRequest';
import type { SmsSender } from './SmsSender';

/** A bind and a submit together stay below the app's request timeout of 15 s. */
const DEFAULT_TIMEOUT_MS = 6000;
const KEEP_ALIVE_INTERVAL_MS = 30_000;
const SMPP_VERSION_3_4 = 0x34;

export interface SmppSettings {
  /** smpp://host:port, or ssmpp://host:port for TLS. */
  url: string;
  systemId: string;
  password: string;
  /** The brand name registered with the carriers. */
  senderName: string;
  timeoutMs?: number;
}

interface Connection {
  session: Session;
  bindResult: Promise<void>;
}

/** Keeps one bound session. It connects on the first message, and again on the first one after a failure. */
export class SmppSmsSender implements SmsSender {
  private connection: Connection | undefined;

  constructor(private readonly settings: SmppSettings) {}

  async send(phone: string, text: string): Promise<void> {
    const { session, bindResult } = (this.connection ??= this.connect());
    await bindResult;
    await this.sendRequest(session, 'submit_sm', {
      source_addr_ton: smpp.TON.ALPHANUMERIC,
      source_addr_npi: smpp.NPI.UNKNOWN,
      source_addr: this.settings.senderName,
      dest_addr_ton: smpp.TON.INTERNATIONAL,
      dest_addr_npi: smpp.NPI.ISDN,
      destination_addr: phone.replace('+', ''),
      short_message: text,
    });
  }

  async close(): Promise<void> {
    const session = this.connection?.session;
    if (session) {
      // The session ends whether or not the gateway confirms the unbind.
      await Promise.allSettled([this.sendRequest(session, 'unbind')]);
      this.disconnect(session);
    }
  }

  private connect(): Connection {
    const { url, systemId, password } = this.settings;
    const session = smpp.connect({ url, auto_enquire_link_period: KEEP_ALIVE_INTERVAL_MS });
    // Each request in progress adds its own error and close listeners.
    session.setMaxListeners(0);
    session.on('error', () => this.disconnect(session));
    session.on('close', () => this.disconnect(session));
    session.on('enquire_link', (request: Pdu) => session.send(request.response()));
    session.on('unbind', (request: Pdu) => {
      this.forgetSession(session);
      session.send(request.response());
      session.close();
    });
    const credentials = { system_id: systemId, password, interface_version: SMPP_VERSION_3_4 };
    const bindResult = this.sendRequest(session, 'bind_transmitter', credentials).catch((error: unknown) => {
      this.disconnect(session);
      throw error;
    });
    return { session, bindResult };
  }

  private sendRequest(session: Session, command: string, fields?: PduFields): Promise<void> {
    return sendSmppRequest(session, new smpp.PDU(command, fields), this.settings.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  }

  private forgetSession(session: Session): void {
    if (this.connection?.session === session) {
      this.connection = undefined;
    }
  }

  private disconnect(session: Session): void {
    this.forgetSession(session);
    session.destroy();
  }
}
